import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {reopenInput} from '@/domain/inputs/payroll';
import {useAppForm} from '@/helpers/useAppForm';
import {reopenRun} from '@/stores/payroll';

const ReopenSheet = ({runId, onClose}) => {
    const {t} = useTranslation();
    const form = useAppForm({
        defaults: {reason: ''},
        schema: reopenInput,
        onSubmit: (input, submission) => reopenRun(runId, input, submission),
        onDone: onClose,
    });
    return (
        <Sheet
            title={t('payroll.reopen')}
            form={form}
            onClose={onClose}
            footer={<SubmitButton form={form} label={t('payroll.reopenAsDraft')} />}
        >
            <FormField
                form={form}
                name="reason"
                kind="long"
                label={t('payroll.reason')}
                placeholder={t('payroll.reasonExample')}
                hint={t('payroll.reopenNote')}
            />
        </Sheet>
    );
};

ReopenSheet.propTypes = {runId: PropTypes.string.isRequired, onClose: PropTypes.func.isRequired};

export default ReopenSheet;
