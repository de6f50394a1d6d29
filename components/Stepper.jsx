import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from './AppText';
import IconButton from './IconButton';
import Row from './Row';

/** A day, week or month between two arrows. `onStep` gets -1 or 1. */
const Stepper = ({label, onStep}) => {
    const {t} = useTranslation();
    return (
        <Row>
            <IconButton isRepeatable icon="chevron-back" label={t('common.previous')} onPress={() => onStep(-1)} />
            <AppText variant="strong" aria-live="polite" style={styles.label}>
                {label}
            </AppText>
            <IconButton isRepeatable icon="chevron-forward" label={t('common.next')} onPress={() => onStep(1)} />
        </Row>
    );
};

Stepper.propTypes = {label: PropTypes.string.isRequired, onStep: PropTypes.func.isRequired};

const styles = StyleSheet.create({label: {flex: 1, textAlign: 'center'}});

export default Stepper;
