import PropTypes from 'prop-types';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Labelled from '@/components/Labelled';
import Sheet from '@/components/Sheet';
import Stepper from '@/components/Stepper';
import SubmitButton from '@/components/SubmitButton';
import {memberPayInput} from '@/domain/inputs/pay';
import {addMonths} from '@/domain/time';
import {formatMonth, formatWon} from '@/helpers/format';
import {useRecordForm} from '@/helpers/useRecordForm';
import {useToday} from '@/stores/clock';
import {updateMember} from '@/stores/members';
import PayFields, {payValues} from './PayFields';

const PaySheet = ({title, member, onClose}) => {
    const {t} = useTranslation();
    const today = useToday();
    const form = useRecordForm({
        record: member,
        valuesOf: (seen) => ({...payValues(seen), payFrom: today.slice(0, 7)}),
        editSchema: memberPayInput,
        restsOn: ({payRates}) => ({payRates}),
        // The three fields make one entry, so all of them go.
        update: (id, {expected: {payRates}}, submission) =>
            updateMember(id, {...form.getValues(), expected: {payRates}}, submission),
        describe: {payRates: (rates) => rates.map((rate) => formatWon(rate.payAmount)).join(' → ')},
        fieldOf: (path) => (path === 'payRates' ? 'payAmount' : path),
        onDone: onClose,
    });
    const {field, fieldState} = useController({control: form.control, name: 'payFrom'});

    return (
        <Sheet title={title} form={form} onClose={onClose} footer={<SubmitButton form={form} />}>
            <PayFields form={form} />
            {member.payRates.length ? (
                <Labelled label={t('roster.payFrom')} hint={t('roster.payFromHint')} error={fieldState.error?.message}>
                    <Stepper
                        label={formatMonth(field.value)}
                        onStep={(step) => field.onChange(addMonths(field.value, step))}
                    />
                </Labelled>
            ) : (
                <AppText variant="small" tone="muted">
                    {t('roster.firstPayHint')}
                </AppText>
            )}
        </Sheet>
    );
};

PaySheet.propTypes = {
    title: PropTypes.string.isRequired,
    member: PropTypes.object.isRequired,
    onClose: PropTypes.func.isRequired,
};

export default PaySheet;
