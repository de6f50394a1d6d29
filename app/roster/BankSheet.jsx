import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {memberInput} from '@/domain/inputs/accounts';
import {useAppForm} from '@/helpers/useAppForm';
import {updateMember} from '@/stores/members';

/** The field starts with the masked account, which cannot be saved again; emptying it removes the account. */
const BankSheet = ({title, member, onClose}) => {
    const {t} = useTranslation();
    const form = useAppForm({
        defaults: {bankAccount: member.bankMasked ?? ''},
        schema: memberInput,
        onSubmit: (input) => updateMember(member.id, input),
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
                label={t('roster.bankField')}
                placeholder={t('roster.bankExample')}
                hint={t('roster.bankHint')}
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
