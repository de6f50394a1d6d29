import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Card from '@/components/Card';
import Fact from '@/components/Fact';
import FieldPair from '@/components/FieldPair';
import LoadingScreen from '@/components/LoadingScreen';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import {formatPhone} from '@/domain/inputs/phone';
import {dateOf} from '@/domain/time';
import {formatDate} from '@/helpers/format';
import {useMember} from '@/stores/members';
import MemberContracts from '../contracts/MemberContracts';
import HandoverNotice from '../rules/HandoverNotice';
import RecentRecords from '../work/RecentRecords';
import AdmitButton from './AdmitButton';
import MemberBadge, {standingOf} from './MemberBadge';
import MemberPay from './MemberPay';
import MemberTasks from './MemberTasks';
import OpenInvite from './OpenInvite';
import RemoveButton from './RemoveButton';

const InstructorDetail = ({route}) => {
    const {t} = useTranslation();
    const query = useMember(route.params.membershipId);

    const draw = (member) => {
        const {id, userId, email, phone, joinedAt} = member;
        const standing = standingOf(member);
        const facts = [
            [t('common.name'), member.displayName],
            [t('common.email'), email],
            [t('common.phone'), phone && formatPhone(phone)],
            [t('roster.joined'), joinedAt && formatDate(dateOf(joinedAt), 'fullDate')],
        ].filter(([, value]) => value);

        // A removal is made at the page's end, and its handover is offered at the top.
        return (
            <Screen
                topKey={standing}
                title={member.displayName}
                footer={
                    standing === 'waiting' && (
                        <FieldPair leastWidth={120}>
                            <RemoveButton member={member} />
                            <AdmitButton member={member} />
                        </FieldPair>
                    )
                }
            >
                <HandoverNotice membershipId={id} />
                {standing === 'waiting' && <Notice tone="warning" message={t('roster.waitingNote')} />}
                <Section title={t('roster.profile')} action={<MemberBadge member={member} />}>
                    <Card>
                        {facts.map(([label, value]) => (
                            <Fact key={label} label={label} value={value} />
                        ))}
                    </Card>
                </Section>
                {standing === 'invited' && <OpenInvite member={member} />}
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
