import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useColors, useStyles} from '@/context/theme';
import {dateOf, instantAt, timeOf} from '@/domain/time';
import {formatDate} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import {makeInputStyles} from './Labelled';
import Sheet from './Sheet';
import Tap from './Tap';

/** The system's date or time picker, set to Seoul. */
const PickerInput = ({mode, label, value, isWrong, onChange}) => {
    const {t, i18n} = useTranslation();
    const styles = useStyles(makeInputStyles);
    const colors = useColors();
    const today = useToday();
    const [isOpen, setIsOpen] = useState(false);

    const isDate = mode === 'date';
    const shown = value || (isDate ? today : '09:00');
    const options = {
        mode,
        value: new Date(isDate ? instantAt(shown, '12:00') : instantAt(today, shown)),
        timeZoneName: 'Asia/Seoul',
        onValueChange: (_event, picked) => onChange((isDate ? dateOf : timeOf)(picked.getTime())),
    };
    const handleOpen = () =>
        Platform.OS === 'android' ? DateTimePickerAndroid.open({...options, is24Hour: true}) : setIsOpen(true);
    const handleDone = () => {
        onChange(shown);
        setIsOpen(false);
    };
    const text = value && isDate ? formatDate(value, 'fullDate') : value;

    return (
        <>
            <Tap
                aria-label={label}
                aria-valuetext={text}
                onPress={handleOpen}
                style={[styles.box, styles.opener, isWrong && styles.wrong]}
            >
                <AppText tone={value ? 'text' : 'muted'}>{text || t('common.choose')}</AppText>
                <Icon name={isDate ? 'calendar-outline' : 'time-outline'} size={20} tone="muted" />
            </Tap>
            {isOpen && (
                <Sheet
                    title={label}
                    onClose={() => setIsOpen(false)}
                    footer={<Button label={t('common.done')} onPress={handleDone} />}
                >
                    <DateTimePicker {...options} display="spinner" locale={i18n.language} textColor={colors.text} />
                </Sheet>
            )}
        </>
    );
};

PickerInput.propTypes = {
    mode: PropTypes.string.isRequired,
    label: PropTypes.string.isRequired,
    value: PropTypes.string.isRequired,
    isWrong: PropTypes.bool,
    onChange: PropTypes.func.isRequired,
};

export default PickerInput;
