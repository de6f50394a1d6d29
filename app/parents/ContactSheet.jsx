import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import FormField from '@/components/FormField';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {contactChanges, contactInput} from '@/domain/inputs/parents';
import {useAction} from '@/helpers/useAction';
import {useRecordForm} from '@/helpers/useRecordForm';
import {confirm} from '@/stores/feedback';
import {createContact, deleteContact, updateContact} from '@/stores/parents';
import {useAccount, useIsDirector} from '@/stores/session';
import {addressesOf} from './addresses';

const valuesOf = ({name = '', studentName = '', ...addresses}) => ({name, studentName, ...addressesOf(addresses)});

/** Adds a parent, or edits `contact`. */
const ContactSheet = ({contact, onSaved, onDeleted, onClose}) => {
    const {t} = useTranslation();
    const userId = useAccount()?.user.id;
    const mayDelete = useIsDirector() || contact?.createdBy === userId;
    const form = useRecordForm({
        record: contact,
        blank: valuesOf({}),
        valuesOf,
        schema: contactInput,
        editSchema: contactChanges,
        create: createContact,
        update: updateContact,
        describe: {phone: (phone) => addressesOf({phone}).phone || t('common.nothing')},
        onDone: (saved) => {
            onClose();
            onSaved?.(saved);
        },
    });
    const [remove, isRemoving] = useAction((submission) => deleteContact(contact.id, onDeleted, submission));
    const handleDelete = async () => {
        const title = t('parents.deleteTitle', {name: contact.name});
        if (await confirm({title, message: t('parents.deleteNote'), label: t('common.delete')})) await remove();
    };

    return (
        <Sheet
            title={t(contact ? 'parents.edit' : 'parents.add')}
            form={form}
            footer={<SubmitButton form={form} />}
            onClose={onClose}
        >
            <FormField form={form} name="name" label={t('parents.name')} placeholder={t('parents.examples.name')} />
            <FormField
                form={form}
                name="studentName"
                label={t('parents.studentName')}
                placeholder={t('parents.examples.studentName')}
            />
            <FormField form={form} name="phone" kind="phone" label={t('common.phone')} placeholder="010-1234-5678" />
            <FormField
                form={form}
                name="email"
                kind="email"
                autoComplete="off"
                label={t('common.email')}
                placeholder="name@example.com"
                hint={t('parents.addressHint')}
            />
            {contact && mayDelete && (
                <Button
                    variant="danger"
                    isCompact
                    label={t('parents.delete')}
                    isBusy={isRemoving}
                    onPress={handleDelete}
                />
            )}
        </Sheet>
    );
};

ContactSheet.propTypes = {
    contact: PropTypes.object,
    onSaved: PropTypes.func,
    onDeleted: PropTypes.func,
    onClose: PropTypes.func.isRequired,
};

export default ContactSheet;
