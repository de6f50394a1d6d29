import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import TextField from '@/components/TextField';
import {LIMITS} from '@/domain/limits';
import {useContacts} from '@/stores/parents';
import ContactRow from './ContactRow';
import ContactSheet from './ContactSheet';

const Parents = ({navigation}) => {
    const {t} = useTranslation();
    const [search, setSearch] = useState('');
    const [isAdding, setIsAdding] = useState(false);
    const contacts = useContacts(search.trim());
    const add = () => setIsAdding(true);
    const open = (contact) => navigation.navigate('Conversation', {contactId: contact.id});

    return (
        <Screen
            isRoot
            isScrolling={false}
            title={t('parents.title')}
            actions={<IconButton isFilled icon="add" label={t('parents.add')} onPress={add} />}
            band={
                <TextField
                    isLabelHidden
                    label={t('parents.search')}
                    placeholder={t('parents.search')}
                    kind="search"
                    maxLength={LIMITS.name}
                    value={search}
                    onChange={setSearch}
                />
            }
        >
            <PagedList
                query={contacts}
                renderItem={(contact) => <ContactRow contact={contact} onPress={() => open(contact)} />}
                empty={
                    <EmptyState
                        icon="chatbubbles-outline"
                        message={t(search.trim() ? 'parents.noMatch' : 'parents.empty')}
                        actionLabel={t('parents.add')}
                        onAction={add}
                    />
                }
            />
            {isAdding && <ContactSheet onSaved={open} onClose={() => setIsAdding(false)} />}
        </Screen>
    );
};

Parents.propTypes = {navigation: PropTypes.object.isRequired};

export default Parents;
