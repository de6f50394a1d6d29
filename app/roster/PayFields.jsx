import PropTypes from 'prop-types';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';
import Segmented from '@/components/Segmented';
import {PAY_TYPES} from '@/domain/members';

const EXAMPLES = {hourly: '15,000', monthly: '2,500,000'};

/** What the fields start with, for a pay entry or a contract. */
export const payValues = ({payType, payAmount} = {}) => ({
    payType: payType ?? 'hourly',
    payAmount: payAmount?.toLocaleString('en-US') ?? '',
});

const PayFields = ({form}) => {
    const {t} = useTranslation();
    const options = PAY_TYPES.map((value) => ({value, label: t(`pay.types.${value}`)}));
    const example = t('pay.example', {amount: EXAMPLES[useWatch({control: form.control, name: 'payType'})]});
    return (
        <>
            <FormField form={form} name="payType" as={Segmented} label={t('pay.type')} options={options} />
            <FormField form={form} name="payAmount" kind="number" label={t('pay.amount')} placeholder={example} />
        </>
    );
};

PayFields.propTypes = {form: PropTypes.object.isRequired};

export default PayFields;
