import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';
import Segmented from '@/components/Segmented';
import {PAY_TYPES} from '@/domain/members';

/** What the fields start with, for a member or a contract. */
export const payValues = ({payType, payAmount} = {}) => ({
    payType: payType ?? 'hourly',
    payAmount: payAmount?.toLocaleString('en-US') ?? '',
});

const PayFields = ({form}) => {
    const {t} = useTranslation();
    const options = PAY_TYPES.map((value) => ({value, label: t(`roster.payTypes.${value}`)}));
    return (
        <>
            <FormField form={form} name="payType" as={Segmented} label={t('roster.payType')} options={options} />
            <FormField form={form} name="payAmount" kind="number" label={t('roster.payAmount')} />
        </>
    );
};

PayFields.propTypes = {form: PropTypes.object.isRequired};

export default PayFields;
