import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {phoneInput} from '@/domain/inputs/accounts';
import {formatPhone} from '@/domain/inputs/phone';
import {useRecordForm} from '@/helpers/useRecordForm';
import {updateMember} from '@/stores/members';
import PhoneField from './PhoneField';

const PhoneSheet = ({member, onClose}) => {
    const {t} = useTranslation();
    const form = useRecordForm({
        record: member,
        valuesOf: ({phone}) => ({phone: phone ? formatPhone(phone) : ''}),
        editSchema: phoneInput,
        update: updateMember,
        describe: {phone: (phone) => (phone ? formatPhone(phone) : t('roster.noPhone'))},
        onDone: onClose,
    });
    return (
        <Sheet
            title={t('roster.changePhone')}
            form={form}
            onClose={onClose}
            footer={<SubmitButton form={form} isDisabled={!form.isDirty} />}
        >
            <PhoneField
                form={form}
                hint={member.inviteCode ? t('roster.phoneOfInvite') : undefined}
                onSubmitEditing={form.submit}
            />
        </Sheet>
    );
};

PhoneSheet.propTypes = {member: PropTypes.object.isRequired, onClose: PropTypes.func.isRequired};

export default PhoneSheet;
