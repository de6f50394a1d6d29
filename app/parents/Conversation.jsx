import PropTypes from 'prop-types';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Column from '@/components/Column';
import IconButton from '@/components/IconButton';
import LoadingScreen from '@/components/LoadingScreen';
import Screen from '@/components/Screen';
import {useReadAlerts} from '@/stores/notifications';
import {useContact, useThread} from '@/stores/parents';
import Composer from './Composer';
import ContactSheet from './ContactSheet';
import Thread from './Thread';
import {useParentsBehind} from './useParentsBehind';

const Conversation = ({navigation, route}) => {
    const {t} = useTranslation();
    const query = useContact(route.params.contactId);
    const messages = useThread(route.params.contactId);
    const [isEditing, setIsEditing] = useState(false);
    const edit = () => setIsEditing(true);
    // It leaves once the composer is gone, which would otherwise ask about its draft.
    const [isDeleted, setIsDeleted] = useState(false);
    useEffect(() => {
        if (isDeleted) navigation.goBack();
    }, [isDeleted, navigation]);
    useParentsBehind();
    useReadAlerts(route.params.contactId);

    const draw = (contact) => (
        <Screen
            isScrolling={false}
            heading={
                <Column fills gap="none">
                    <AppText role="heading" aria-level={1} variant="heading" numberOfLines={1}>
                        {contact.name}
                    </AppText>
                    <AppText variant="small" tone="muted" numberOfLines={1}>
                        {t('parents.parentOf', {student: contact.studentName})}
                    </AppText>
                </Column>
            }
            actions={<IconButton icon="create-outline" label={t('parents.edit')} onPress={edit} />}
            footer={<Composer key={contact.id} contact={contact} onAddAddress={edit} />}
        >
            <Thread messages={messages} />
            {isEditing && (
                <ContactSheet
                    contact={contact}
                    onDeleted={() => setIsDeleted(true)}
                    onClose={() => setIsEditing(false)}
                />
            )}
        </Screen>
    );

    return (
        <LoadingScreen title={t('parents.title')} query={query}>
            {(contact) => !isDeleted && draw(contact)}
        </LoadingScreen>
    );
};

Conversation.propTypes = {navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired};

export default Conversation;
