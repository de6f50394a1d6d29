import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import FieldPair from '@/components/FieldPair';
import LoadingScreen from '@/components/LoadingScreen';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import {useMember} from '@/stores/members';
import {useReadAlerts} from '@/stores/notifications';
import MemberContracts from '../contracts/MemberContracts';
import MemberDuties from '../rules/MemberDuties';
import RecentRecords from '../work/RecentRecords';
import AdmitButton from './AdmitButton';
import MemberBadge, {standingOf} from './MemberBadge';
import MemberFacts from './MemberFacts';
import MemberPay from './MemberPay';
import MemberTasks from './MemberTasks';
import OpenInvite from './OpenInvite';
import RemoveButton from './RemoveButton';

const InstructorDetail = ({route}) => {
    const {t} = useTranslation();
    const query = useMember(route.params.membershipId);
    useReadAlerts(route.params.membershipId);

    const draw = (member) => {
        const {id, userId, joinedAt} = member;
        const standing = standingOf(member);

        // A removal is made at the page's end, and its handover is offered at the top.
        return (
            <Screen
                topKey={standing}
                title={member.label}
                footer={
                    standing === 'waiting' && (
                        <FieldPair leastWidth={120}>
                            <RemoveButton member={member} />
                            <AdmitButton member={member} />
                        </FieldPair>
                    )
                }
            >
                {standing === 'inactive' && <MemberDuties member={member} />}
                {standing === 'waiting' && <Notice tone="warning" message={t('roster.waitingNote')} />}
                <Section title={t('roster.profile')} action={<MemberBadge member={member} />}>
                    <MemberFacts member={member} />
                </Section>
                {standing === 'invited' && <OpenInvite member={member} />}
                {standing === 'active' && <MemberDuties member={member} />}
                <MemberPay member={member} />
                {Boolean(joinedAt) && (
                    <>
                        <MemberContracts member={member} />
                        <RecentRecords membershipId={id} />
                        <MemberTasks userId={userId} />
                    </>
                )}
                {(standing === 'active' || standing === 'invited') && <RemoveButton member={member} />}
                {standing === 'inactive' && Boolean(joinedAt) && <Notice message={t('roster.removedNote')} />}
            </Screen>
        );
    };

    return (
        <LoadingScreen title={t('common.instructor')} query={query}>
            {draw}
        </LoadingScreen>
    );
};

InstructorDetail.propTypes = {route: PropTypes.object.isRequired};

export default InstructorDetail;
