import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import Column from '@/components/Column';
import {formatDay} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {describeSchedule, usePeopleText} from './describe';
import RuleBadges from './RuleBadges';

export const involves = (userId) => (group) => group.rules.some((rule) => rule.assigneeIds.includes(userId));

const RuleCard = ({group}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const namesOf = usePeopleText();
    const [next] = group.rules.flatMap((rule) => rule.nextDates).sort();
    const facts = [namesOf(group.assigneeIds), next && group.active && t('rules.next', {date: formatDay(next, today)})];
    return (
        <Card
            stripe={group.missedCount ? 'error' : 'quiet'}
            onPress={() => navigation.navigate('RuleDetail', {ruleId: group.id})}
        >
            <Column gap="none">
                <AppText variant="strong" numberOfLines={2}>
                    {group.template.title}
                </AppText>
                <AppText variant="small">{describeSchedule(t, group, today)}</AppText>
                <AppText variant="small" tone="muted">
                    {facts.filter(Boolean).join(' · ')}
                </AppText>
            </Column>
            <RuleBadges withMissed group={group} />
        </Card>
    );
};

RuleCard.propTypes = {group: PropTypes.object.isRequired};

export default RuleCard;
