import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import PagedList from '@/components/PagedList';
import Screen from '@/components/Screen';
import {useMembers} from '@/stores/members';
import {standingOf} from './MemberBadge';
import RosterRow from './RosterRow';

const ORDER = ['waiting', 'active', 'invited', 'inactive'];

/** Withdrawn invites and declined requests leave no history, so they are left out. */
const inRosterOrder = (members) =>
    members
        ?.filter((member) => member.role === 'instructor' && (member.joinedAt || member.status === 'invited'))
        .sort(
            (a, b) =>
                ORDER.indexOf(standingOf(a)) - ORDER.indexOf(standingOf(b)) ||
                a.displayName.localeCompare(b.displayName),
        );

const renderMember = (member) => <RosterRow member={member} />;

const Roster = ({navigation}) => {
    const {t} = useTranslation();
    const members = useMembers();
    const invite = () => navigation.navigate('Invite');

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
