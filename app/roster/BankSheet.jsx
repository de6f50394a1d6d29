import PropTypes from 'prop-types';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {memberPayInput} from '@/domain/inputs/pay';
import {useRecordForm} from '@/helpers/useRecordForm';
import {updateMember} from '@/stores/members';

/** The field starts with the masked account, which cannot be saved again; emptying it removes the account. */
const BankSheet = ({title, member, onClose}) => {
    const {t} = useTranslation();
    const form = useRecordForm({
        record: useMemo(() => ({id: member.id, bankAccount: member.bankMasked}), [member]),
        valuesOf: ({bankAccount}) => ({bankAccount: bankAccount ?? ''}),
        editSchema: memberPayInput,
        update: updateMember,
        onDone: onClose,
    });
    return (
        <Sheet
            title={title}
            form={form}
            onClose={onClose}
            footer={<SubmitButton form={form} isDisabled={!form.isDirty} />}
        >
            <FormField
                form={form}
                name="bankAccount"
                label={t('pay.bankField')}
                placeholder={t('pay.bankExample')}
                hint={t('pay.bankHint')}
                autoComplete="off"
                autoCorrect={false}
                selectTextOnFocus
            />
        </Sheet>
    );
};

BankSheet.propTypes = {
    title: PropTypes.string.isRequired,
    member: PropTypes.object.isRequired,
    onClose: PropTypes.func.isRequired,
};

export default BankSheet;
