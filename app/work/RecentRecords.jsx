import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Button from '@/components/Button';
import EmptyState from '@/components/EmptyState';
import Loaded from '@/components/Loaded';
import Section from '@/components/Section';
import {useLatestRecords} from '@/stores/work';
import RecordRow from './RecordRow';
import RecordSheet from './RecordSheet';

const SHOWN = 3;

const RecentRecords = ({membershipId}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const query = useLatestRecords({membershipId, limit: SHOWN});
    const [editing, setEditing] = useState(null);

    const showAll = () => navigation.navigate('Work', {view: 'records', membershipId});
    const drawRecords = (records) =>
        records.length ? (
            records.map((record) => <RecordRow key={record.id} record={record} onEdit={setEditing} />)
        ) : (
            <EmptyState icon="time-outline" message={t('work.empty')} />
        );

    return (
        <Section
            title={t('work.title')}
            action={<Button isCompact variant="plain" label={t('work.allRecords')} onPress={showAll} />}
        >
            <Loaded query={query}>{drawRecords}</Loaded>
            {editing && <RecordSheet record={editing} onClose={() => setEditing(null)} />}
        </Section>
    );
};

RecentRecords.propTypes = {membershipId: PropTypes.string.isRequired};

export default RecentRecords;
