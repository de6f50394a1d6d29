import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Icon from '@/components/Icon';
import Loaded from '@/components/Loaded';
import Section from '@/components/Section';
import Tap from '@/components/Tap';
import {useToday} from '@/stores/clock';
import {useRuleGroups} from '@/stores/rules';
import Absences from './Absences';
import ActionRow, {ActionRows} from './ActionRow';
import {describeSchedule, pausedIn} from './describe';
import HandoverNotice from './HandoverNotice';
import {involves} from './RuleCard';
import UnsentToday from './UnsentToday';

const ActiveDuties = ({member}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const query = useRuleGroups();
    const groups = query.data?.filter(involves(member.userId));
    const create = () => navigation.navigate('TaskEditor', {assigneeId: member.userId, repeat: 'daily'});

    const drawGroup = (group) => (
        <Tap key={group.id} onPress={() => navigation.navigate('RuleDetail', {ruleId: group.id})}>
            <ActionRow
                title={group.template.title}
                note={pausedIn(group).includes(member.userId) ? t('rules.paused') : describeSchedule(t, group, today)}
            >
                <Icon name="chevron-forward" size={18} tone="muted" />
            </ActionRow>
        </Tap>
    );
    const drawGroups = () =>
        groups.length ? (
            <ActionRows>{groups.map(drawGroup)}</ActionRows>
        ) : (
            <AppText tone="muted">{t('rules.noneOfTheirs')}</AppText>
        );

    return (
        <>
            <Absences member={member} />
            <UnsentToday groups={groups} />
            <Section
                title={t('rules.theirs')}
                action={
                    <Button
                        variant="plain"
                        isCompact
                        icon="add"
                        label={t('rules.add')}
                        spokenLabel={t('rules.create')}
                        onPress={create}
                    />
                }
            >
                <Loaded query={query}>{drawGroups}</Loaded>
            </Section>
        </>
    );
};

ActiveDuties.propTypes = {member: PropTypes.object.isRequired};

/** On an instructor's page: their absences and recurring tasks, or what they left behind. */
const MemberDuties = ({member}) =>
    member.status === 'active' ? <ActiveDuties member={member} /> : <HandoverNotice membershipId={member.id} />;

MemberDuties.propTypes = {member: PropTypes.object.isRequired};

export default MemberDuties;
