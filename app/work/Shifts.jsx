import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import AppText from '@/components/AppText';
import EmptyState from '@/components/EmptyState';
import Loaded from '@/components/Loaded';
import PagedList from '@/components/PagedList';
import {SIZE, SPACE} from '@/constants/tokens';
import {activeInstructors, useMembers} from '@/stores/members';
import {useAccount, useIsDirector} from '@/stores/session';
import {useShifts} from '@/stores/work';
import ShiftSheet from './ShiftSheet';
import ShiftWeek from './ShiftWeek';

const Shifts = () => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const isDirector = useIsDirector();
    const ownId = useAccount()?.membership.id;
    const members = useMembers();
    const [editing, setEditing] = useState(null);
    // On a narrow phone the gutter gives way, so that seven days stay wide enough for a thumb.
    const gutter = Math.min(SPACE.gutter, (useWindowDimensions().width - 7 * SIZE.touch) / 2);
    const shown = members.data && activeInstructors(members.data).filter(({id}) => isDirector || id === ownId);

    const drawWeeks = (shifts) => (
        <PagedList
            query={{...members, data: shown}}
            tabIndex={0}
            contentContainerStyle={{paddingHorizontal: gutter, paddingVertical: SPACE.gutter}}
            header={
                <AppText variant="small" tone="muted">
                    {t(isDirector ? 'work.shifts.directorNote' : 'work.shifts.instructorNote')}
                </AppText>
            }
            renderItem={(member) => (
                <ShiftWeek
                    member={member}
                    shifts={shifts.filter((shift) => shift.membershipId === member.id)}
                    onEdit={isDirector ? setEditing : undefined}
                />
            )}
            empty={
                <EmptyState
                    icon="people-outline"
                    message={t('home.noInstructors')}
                    actionLabel={t('roster.invite')}
                    onAction={() => navigation.navigate('Invite')}
                />
            }
        />
    );

    return (
        <>
            <Loaded query={useShifts()}>{drawWeeks}</Loaded>
            {editing && <ShiftSheet shift={editing} onClose={() => setEditing(null)} />}
        </>
    );
};

export default Shifts;
