import PropTypes from 'prop-types';
import {useController} from 'react-hook-form';
import TextField from './TextField';

/** Ties an input, any component with `value`, `onChange` and `error`, to a field of `useAppForm`. */
const FormField = ({form, name, as: Input = TextField, ...rest}) => {
    const {field, fieldState} = useController({control: form.control, name});
    const handleChange = (value) => {
        field.onChange(value);
        if (fieldState.error) form.clearErrors([name, 'root']);
    };
    return <Input value={field.value} onChange={handleChange} error={fieldState.error?.message} {...rest} />;
};

FormField.propTypes = {form: PropTypes.object.isRequired, name: PropTypes.string.isRequired, as: PropTypes.elementType};

export default FormField;
