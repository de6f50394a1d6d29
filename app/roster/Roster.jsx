import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Avatar from '@/components/Avatar';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Column from '@/components/Column';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import PagedList from '@/components/PagedList';
import Row from '@/components/Row';
import Screen from '@/components/Screen';
import {useAction} from '@/helpers/useAction';
import {admitMember, useMembers} from '@/stores/members';
import MemberBadge, {standingOf} from './MemberBadge';

const ORDER = ['waiting', 'active', 'invited', 'inactive'];

const inRosterOrder = (members) =>
    members
        ?.filter((member) => member.role === 'instructor' && (member.userId || member.status === 'invited'))
        .sort(
            (a, b) =>
                ORDER.indexOf(standingOf(a)) - ORDER.indexOf(standingOf(b)) ||
                a.displayName.localeCompare(b.displayName),
        );

const Roster = ({navigation}) => {
    const {t} = useTranslation();
    const members = useMembers();
    const [admit] = useAction(admitMember);
    const invite = () => navigation.navigate('Invite');

    const renderMember = (member) => (
        <Card role="group" aria-label={member.displayName}>
            <Row gap="gap">
                <Avatar name={member.displayName} />
                <Column fills gap="none">
                    <AppText variant="strong">{member.displayName}</AppText>
                    <AppText variant="small" tone="muted" numberOfLines={1}>
                        {member.inviteCode ?? member.email}
                    </AppText>
                </Column>
                <MemberBadge member={member} />
            </Row>
            {standingOf(member) === 'waiting' && (
                <Button isCompact label={t('roster.admit')} onPress={() => admit(member.id)} />
            )}
        </Card>
    );

    return (
        <Screen
            isRoot
            isScrolling={false}
            title={t('roster.title')}
            actions={<IconButton isFilled icon="add" label={t('roster.invite')} onPress={invite} />}
        >
            <PagedList
                query={{...members, data: inRosterOrder(members.data)}}
                renderItem={renderMember}
                empty={
                    <EmptyState
                        icon="people-outline"
                        message={t('home.noInstructors')}
                        actionLabel={t('roster.invite')}
                        onAction={invite}
                    />
                }
            />
        </Screen>
    );
};

Roster.propTypes = {navigation: PropTypes.object.isRequired};

export default Roster;
