import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Column from './Column';
import IconButton from './IconButton';
import Labelled from './Labelled';
import PickerInput from './PickerInput';
import Row from './Row';

/** A Seoul date (`YYYY-MM-DD`) or time (`HH:mm`), or '' for none. */
const PickerField = ({mode = 'date', label, hint, error, isClearable = false, value, onChange}) => {
    const {t} = useTranslation();
    return (
        <Labelled label={label} hint={hint} error={error}>
            <Row gap="none">
                <Column fills>
                    <PickerInput mode={mode} label={label} value={value} isWrong={Boolean(error)} onChange={onChange} />
                </Column>
                {isClearable && value !== '' && (
                    <IconButton
                        icon="close-circle"
                        tone="muted"
                        label={t('common.clear', {label})}
                        onPress={() => onChange('')}
                    />
                )}
            </Row>
        </Labelled>
    );
};

PickerField.propTypes = {
    mode: PropTypes.oneOf(['date', 'time']),
    label: PropTypes.string.isRequired,
    hint: PropTypes.string,
    error: PropTypes.string,
    isClearable: PropTypes.bool,
    value: PropTypes.string.isRequired,
    onChange: PropTypes.func.isRequired,
};

export default PickerField;
