import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Button from './Button';
import Column from './Column';
import Notice from './Notice';

const SubmitButton = ({form, label, ...rest}) => {
    const {t} = useTranslation();
    return (
        <Column gap="small">
            {Boolean(form.error) && <Notice tone="error" message={form.error} />}
            <Button label={label ?? t('common.save')} isBusy={form.isSubmitting} onPress={form.submit} {...rest} />
        </Column>
    );
};

SubmitButton.propTypes = {form: PropTypes.object.isRequired, label: PropTypes.string};

export default SubmitButton;
