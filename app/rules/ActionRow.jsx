import PropTypes from 'prop-types';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Column from '@/components/Column';
import Row from '@/components/Row';
import {useAction} from '@/helpers/useAction';

/** A date or a range, with the one thing that can be done to it. */
const ActionRow = ({title, note, isStruck = false, label, spokenLabel, action}) => {
    const [run, isBusy] = useAction(action);
    return (
        <Row>
            <Column fills gap="none">
                <AppText tone={isStruck ? 'muted' : 'text'} style={isStruck && styles.struck}>
                    {title}
                </AppText>
                {Boolean(note) && (
                    <AppText variant="small" tone="muted">
                        {note}
                    </AppText>
                )}
            </Column>
            <Button variant="plain" isCompact label={label} spokenLabel={spokenLabel} isBusy={isBusy} onPress={run} />
        </Row>
    );
};

ActionRow.propTypes = {
    title: PropTypes.string.isRequired,
    note: PropTypes.string,
    isStruck: PropTypes.bool,
    label: PropTypes.string.isRequired,
    spokenLabel: PropTypes.string.isRequired,
    action: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({struck: {textDecorationLine: 'line-through'}});

export default ActionRow;
