import PropTypes from 'prop-types';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Fact from '@/components/Fact';
import FormField from '@/components/FormField';
import Notice from '@/components/Notice';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {payLineInput} from '@/domain/inputs/payroll';
import {afterDeductions} from '@/domain/pay';
import {formatError, formatWon} from '@/helpers/format';
import {useRecordForm} from '@/helpers/useRecordForm';
import {updatePayLine} from '@/stores/payroll';

const asTyped = (amount) => amount.toLocaleString('en-US');

const valuesOf = ({gross, deductions, deductionsTyped, note}) => ({
    gross: asTyped(gross),
    deductions: deductionsTyped ? asTyped(deductions) : '',
    note,
});

const LineSheet = ({line, onClose}) => {
    const {t} = useTranslation();
    const form = useRecordForm({
        record: line,
        valuesOf,
        editSchema: payLineInput,
        update: updatePayLine,
        onDone: onClose,
    });
    const {data: typed} = payLineInput.safeParse(useWatch({control: form.control}));
    const preview = typed && afterDeductions(typed.gross, typed.deductions);

    return (
        <Sheet title={line.displayName} form={form} onClose={onClose} footer={<SubmitButton form={form} />}>
            {line.payType ? (
                <FormField
                    form={form}
                    name="gross"
                    kind="number"
                    label={t('payroll.gross')}
                    hint={t('payroll.grossHint', {amount: formatWon(line.calculatedGross)})}
                />
            ) : (
                <Notice message={formatError({code: 'gross_needs_pay'})} />
            )}
            <FormField
                form={form}
                name="deductions"
                kind="number"
                label={t('payroll.deductions')}
                hint={t('payroll.deductionsHint')}
                placeholder={preview && asTyped(preview.deductions)}
            />
            <Fact isStrong label={t('payroll.net')} value={preview ? formatWon(preview.net) : '–'} />
            <FormField
                form={form}
                name="note"
                kind="long"
                label={t('payroll.note')}
                placeholder={t('payroll.noteExample')}
                hint={t('payroll.noteHint')}
            />
        </Sheet>
    );
};

LineSheet.propTypes = {line: PropTypes.object.isRequired, onClose: PropTypes.func.isRequired};

export default LineSheet;
