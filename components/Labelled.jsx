import PropTypes from 'prop-types';
import {useContext, useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import {RADIUS, SPACE, TYPE} from '@/constants/tokens';
import {RevealContext} from '@/context/reveal';
import AppText from './AppText';
import Column from './Column';

/** An input with its label above, and its error or hint below. */
const Labelled = ({label, hint, error, children}) => {
    const view = useRef(null);
    const reveal = useContext(RevealContext);
    useEffect(() => {
        if (error) reveal(view.current);
    }, [error, reveal]);

    return (
        <Column ref={view} gap="tiny">
            {Boolean(label) && <AppText variant="label">{label}</AppText>}
            {children}
            {Boolean(error ?? hint) && (
                <AppText variant="small" tone={error ? 'error' : 'muted'} role={error ? 'alert' : undefined}>
                    {error ?? hint}
                </AppText>
            )}
        </Column>
    );
};

Labelled.propTypes = {
    label: PropTypes.string,
    hint: PropTypes.string,
    error: PropTypes.string,
    children: PropTypes.node,
};

/** The outlined box that every input is drawn in. */
export const makeInputStyles = (colors) =>
    StyleSheet.create({
        box: {
            minHeight: 48,
            paddingHorizontal: SPACE.gap,
            paddingVertical: 10,
            borderRadius: RADIUS.input,
            borderWidth: 1,
            borderColor: colors.outline,
            backgroundColor: colors.card,
            color: colors.text,
            fontSize: TYPE.body.fontSize,
        },
        tall: {minHeight: 104, textAlignVertical: 'top'},
        wrong: {borderColor: colors.error},
        opener: {flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.small},
    });

export default Labelled;
