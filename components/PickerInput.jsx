import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useColors} from '@/context/theme';
import {dateOf, instantAt, timeOf} from '@/domain/time';
import {formatDate} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import Button from './Button';
import PickerFace from './PickerFace';
import Sheet from './Sheet';
import Tap from './Tap';

// iOS has no 24-hour option, and takes its hours from the locale.
const LOCALE_WITH_24_HOURS = 'en-GB';

/** The system's date or time picker, set to Seoul. */
const PickerInput = ({mode, label, value, isWrong, onChange}) => {
    const {t, i18n} = useTranslation();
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
            <Tap aria-label={label} aria-valuetext={text} onPress={handleOpen}>
                <PickerFace mode={mode} value={value} isWrong={isWrong} />
            </Tap>
            {isOpen && (
                <Sheet
                    title={label}
                    onClose={() => setIsOpen(false)}
                    footer={<Button label={t('common.done')} onPress={handleDone} />}
                >
                    <DateTimePicker
                        {...options}
                        display="spinner"
                        locale={isDate ? i18n.language : LOCALE_WITH_24_HOURS}
                        textColor={colors.text}
                    />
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
