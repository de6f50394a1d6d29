import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '@/context/theme';
import {formatDate} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import AppText from './AppText';
import Icon from './Icon';
import {makeInputStyles} from './Labelled';

/** How a date or time field looks while it is closed: in the app's language, with a 24-hour time. */
const PickerFace = ({mode, value, isWrong}) => {
    const {t} = useTranslation();
    const input = useStyles(makeInputStyles);
    const isThisYear = value.startsWith(useToday().slice(0, 4));
    const isDate = mode === 'date';
    const text = value && isDate ? formatDate(value, isThisYear ? 'date' : 'yearDate') : value;
    return (
        <View style={[input.box, input.opener, isWrong && input.wrong]}>
            <AppText tone={value ? 'text' : 'muted'} style={styles.text}>
                {text || t('common.choose')}
            </AppText>
            <Icon name={isDate ? 'calendar-outline' : 'time-outline'} size={20} tone="muted" />
        </View>
    );
};

PickerFace.propTypes = {mode: PropTypes.string.isRequired, value: PropTypes.string.isRequired, isWrong: PropTypes.bool};

const styles = StyleSheet.create({text: {flexShrink: 1}});

export default PickerFace;
