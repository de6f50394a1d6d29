import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Column from '@/components/Column';
import EmptyState from '@/components/EmptyState';
import PagedList from '@/components/PagedList';
import Stepper from '@/components/Stepper';
import {addMonths} from '@/domain/time';
import {formatMonth} from '@/helpers/format';
import {useRecords} from '@/stores/work';
import ClockCard from './ClockCard';
import InstructorFilter from './InstructorFilter';
import RecordRow from './RecordRow';
import RecordSheet from './RecordSheet';
import {useWorkRole} from './useWorkRole';

const MonthRecords = ({month, membershipId, onMonth, onMember, onAdd}) => {
    const {t} = useTranslation();
    const {isDirector, isInstructor} = useWorkRole();
    const records = useRecords({month, membershipId});
    const [editing, setEditing] = useState(null);

    return (
        <>
            <PagedList
                query={records}
                renderItem={(record) => <RecordRow record={record} isNamed={isDirector} onEdit={setEditing} />}
                header={
                    <Column>
                        {isInstructor && <ClockCard onEdit={setEditing} />}
                        {isDirector && <InstructorFilter value={membershipId} onChange={onMember} />}
                        <Stepper label={formatMonth(month)} onStep={(step) => onMonth(addMonths(month, step))} />
                    </Column>
                }
                empty={
                    <EmptyState
                        icon="time-outline"
                        message={t('work.emptyMonth')}
                        actionLabel={t('work.addByHand')}
                        onAction={onAdd}
                    />
                }
            />
            {editing && <RecordSheet record={editing} onClose={() => setEditing(null)} />}
        </>
    );
};

MonthRecords.propTypes = {
    month: PropTypes.string.isRequired,
    membershipId: PropTypes.string,
    onMonth: PropTypes.func.isRequired,
    onMember: PropTypes.func.isRequired,
    onAdd: PropTypes.func,
};

export default MonthRecords;
