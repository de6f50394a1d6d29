import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import FormField from '@/components/FormField';
import Labelled from '@/components/Labelled';
import Sheet from '@/components/Sheet';
import Stepper from '@/components/Stepper';
import SubmitButton from '@/components/SubmitButton';
import {rateInput, ratePatchInput} from '@/domain/inputs/pay';
import {FROM_THE_START} from '@/domain/members';
import {addMonths} from '@/domain/time';
import {formatMonth} from '@/helpers/format';
import {useRecordForm} from '@/helpers/useRecordForm';
import {useToday} from '@/stores/clock';
import {createRate, removeRate, updateRate} from '@/stores/payroll';
import SheetDelete from '../work/SheetDelete';
import PayFields, {payValues} from './PayFields';

const MonthField = ({value, onChange, ...labels}) => (
    <Labelled {...labels}>
        <Stepper label={formatMonth(value)} onStep={(step) => onChange(addMonths(value, step))} />
    </Labelled>
);

MonthField.propTypes = {value: PropTypes.string.isRequired, onChange: PropTypes.func.isRequired};

/** A pay that holds from the start has no month to choose. */
const valuesOf = ({fromMonth, ...rate}) => ({...payValues(rate), ...(fromMonth !== FROM_THE_START && {fromMonth})});

/** Corrects the pay entry `rate`, or adds one. */
const PaySheet = ({title, member, rate, onClose}) => {
    const {t} = useTranslation();
    const thisMonth = useToday().slice(0, 7);
    const form = useRecordForm({
        record: rate,
        blank: valuesOf({payType: member.payType, fromMonth: member.payRates.length ? thisMonth : FROM_THE_START}),
        valuesOf,
        schema: rateInput,
        editSchema: ratePatchInput,
        toInput: (values) => ({...values, membershipId: member.id}),
        create: createRate,
        update: updateRate,
        describe: {payType: (type) => t(`pay.types.${type}`), fromMonth: formatMonth},
        onDone: onClose,
    });

    return (
        <Sheet title={title} form={form} onClose={onClose} footer={<SubmitButton form={form} />}>
            <PayFields form={form} />
            {form.getValues('fromMonth') ? (
                <FormField
                    form={form}
                    name="fromMonth"
                    as={MonthField}
                    label={t('pay.from')}
                    hint={t('pay.fromHint')}
                />
            ) : (
                <AppText variant="small" tone="muted">
                    {t('pay.firstHint')}
                </AppText>
            )}
            {rate && (
                <SheetDelete
                    question={t('pay.deleteTitle')}
                    message={t(rate.id === member.payRates[0]?.id ? 'pay.deleteFirstNote' : 'pay.deleteNote')}
                    onDelete={(submission) => removeRate(rate.id, onClose, submission)}
                />
            )}
        </Sheet>
    );
};

PaySheet.propTypes = {
    title: PropTypes.string.isRequired,
    member: PropTypes.object.isRequired,
    rate: PropTypes.object,
    onClose: PropTypes.func.isRequired,
};

export default PaySheet;
