import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import IconButton from '@/components/IconButton';
import Screen from '@/components/Screen';
import Segmented from '@/components/Segmented';
import {useToday} from '@/stores/clock';
import Approvals from './Approvals';
import MonthRecords from './MonthRecords';
import RecordSheet from './RecordSheet';
import Shifts from './Shifts';
import {useWorkRole} from './useWorkRole';

const Work = ({navigation, route}) => {
    const {t} = useTranslation();
    const today = useToday();
    const {isDirector, isInstructor} = useWorkRole();
    const [chosenMonth, setMonth] = useState(null);
    const [isAdding, setIsAdding] = useState(false);

    const {membershipId, view: chosenView} = route.params ?? {};
    const views = [...(isDirector ? ['approve'] : []), 'records', ...(isDirector || isInstructor ? ['shifts'] : [])];
    const view = views.includes(chosenView) ? chosenView : views[0];
    const mayWrite = isDirector || isInstructor;

    return (
        <Screen
            isRoot={isInstructor}
            isScrolling={false}
            title={t(isInstructor ? 'work.tab' : 'work.title')}
            actions={
                mayWrite &&
                view !== 'shifts' && (
                    <IconButton isFilled icon="add" label={t('work.add')} onPress={() => setIsAdding(true)} />
                )
            }
            band={
                mayWrite && (
                    <Segmented
                        isLabelHidden
                        label={t('work.view')}
                        options={views.map((value) => ({value, label: t(`work.views.${value}`)}))}
                        value={view}
                        onChange={(value) => navigation.setParams({view: value})}
                    />
                )
            }
        >
            {view === 'approve' && <Approvals />}
            {view === 'records' && (
                <MonthRecords
                    month={chosenMonth ?? today.slice(0, 7)}
                    membershipId={membershipId}
                    onMonth={setMonth}
                    onMember={(id) => navigation.setParams({membershipId: id})}
                    onAdd={mayWrite ? () => setIsAdding(true) : undefined}
                />
            )}
            {view === 'shifts' && <Shifts />}
            {isAdding && (
                <RecordSheet
                    membershipId={membershipId}
                    onSaved={(record) => setMonth(record.date.slice(0, 7))}
                    onClose={() => setIsAdding(false)}
                />
            )}
        </Screen>
    );
};

Work.propTypes = {navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired};

export default Work;
