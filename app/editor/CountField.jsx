import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';
import Labelled, {makeInputStyles} from '@/components/Labelled';
import Row from '@/components/Row';
import {useStyles} from '@/context/theme';

/** A small number between a minus and a plus, shown in the words of `describe(value)`. */
const CountField = ({label, min, max, describe, value, error, onChange}) => {
    const {t} = useTranslation();
    const input = useStyles(makeInputStyles);
    const clamp = (number) => Math.min(max, Math.max(min, number));
    const shown = clamp(value);
    const drawButton = (icon, key, step) => (
        <IconButton isRepeatable icon={icon} label={t(key, {label})} onPress={() => onChange(clamp(shown + step))} />
    );
    return (
        <Labelled label={label} error={error}>
            <Row gap="none" style={[input.box, styles.box]}>
                {drawButton('remove', 'editor.less', -1)}
                <AppText aria-live="polite" style={styles.value}>
                    {describe(shown)}
                </AppText>
                {drawButton('add', 'editor.more', 1)}
            </Row>
        </Labelled>
    );
};

CountField.propTypes = {
    label: PropTypes.string.isRequired,
    min: PropTypes.number.isRequired,
    max: PropTypes.number.isRequired,
    describe: PropTypes.func.isRequired,
    value: PropTypes.number.isRequired,
    error: PropTypes.string,
    onChange: PropTypes.func.isRequired,
};

const styles = StyleSheet.create({
    box: {paddingHorizontal: 0, paddingVertical: 0},
    value: {flex: 1, textAlign: 'center'},
});

export default CountField;
