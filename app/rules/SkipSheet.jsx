import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';
import PickerField from '@/components/PickerField';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {skipInput} from '@/domain/inputs/rules';
import {formatRepeat} from '@/helpers/format';
import {useAppForm} from '@/helpers/useAppForm';
import {skipDate} from '@/stores/rules';

/** For a date beyond those that are listed. */
const SkipSheet = ({rule, onClose}) => {
    const {t} = useTranslation();
    const form = useAppForm({
        defaults: {date: ''},
        schema: skipInput,
        onSubmit: ({date}, submission) => skipDate(rule.id, date, submission),
        onDone: onClose,
    });
    return (
        <Sheet
            title={t('rules.skipOther')}
            onClose={onClose}
            footer={<SubmitButton form={form} label={t('rules.skip')} />}
        >
            <FormField form={form} name="date" as={PickerField} label={t('rules.skipDate')} hint={formatRepeat(rule)} />
        </Sheet>
    );
};

SkipSheet.propTypes = {rule: PropTypes.object.isRequired, onClose: PropTypes.func.isRequired};

export default SkipSheet;
