import PropTypes from 'prop-types';
import {optionsShape} from '@/helpers/shapes';
import Chip from './Chip';
import Labelled from './Labelled';
import Row from './Row';

/** Chips to choose from. With an array as its value, several can be on. */
const ChoiceField = ({label, hint, error, options, value, onChange}) => {
    const isMultiple = Array.isArray(value);
    const isOn = (option) => (isMultiple ? value.includes(option) : value === option);
    const toggled = (option) => (isOn(option) ? value.filter((other) => other !== option) : [...value, option]);
    return (
        <Labelled label={label} hint={hint} error={error}>
            <Row wraps role={isMultiple ? 'group' : 'radiogroup'} aria-label={label}>
                {options.map((option) => (
                    <Chip
                        key={String(option.value)}
                        role={isMultiple ? 'checkbox' : 'radio'}
                        label={option.label}
                        isOn={isOn(option.value)}
                        onPress={() => onChange(isMultiple ? toggled(option.value) : option.value)}
                    />
                ))}
            </Row>
        </Labelled>
    );
};

ChoiceField.propTypes = {
    label: PropTypes.string.isRequired,
    hint: PropTypes.string,
    error: PropTypes.string,
    options: optionsShape.isRequired,
    value: PropTypes.any,
    onChange: PropTypes.func.isRequired,
};

export default ChoiceField;
