import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Badge from '@/components/Badge';
import Row from '@/components/Row';
import {formatDay} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {pausedIn, usePeopleText} from './describe';

/** What is out of the ordinary about a recurring task. One that simply runs has no badge. */
const RuleBadges = ({group: {rules, active, resumeOn, missedCount}, withMissed = false}) => {
    const {t} = useTranslation();
    const today = useToday();
    const namesOf = usePeopleText();
    const paused = pausedIn({rules});
    const badges = [
        withMissed &&
            missedCount > 0 && {
                tone: 'error',
                icon: 'alert-circle',
                label: t('rules.missedCount', {count: missedCount}),
            },
        rules.some((rule) => rule.needsReassignment) && {
            tone: 'warning',
            icon: 'person-remove',
            label: t('status.needsReassignment'),
        },
        !active && {
            icon: 'pause',
            label: resumeOn ? t('rules.resumesOn', {date: formatDay(resumeOn, today)}) : t('rules.paused'),
        },
        active && paused.length > 0 && {icon: 'pause', label: `${namesOf(paused)}: ${t('rules.paused')}`},
        rules.every((rule) => !rule.nextRunAt) && {icon: 'flag', label: t('rules.ended')},
    ].filter(Boolean);
    if (!badges.length) return null;
    return (
        <Row wraps gap="tiny">
            {badges.map((badge) => (
                <Badge key={badge.icon} {...badge} />
            ))}
        </Row>
    );
};

RuleBadges.propTypes = {group: PropTypes.object.isRequired, withMissed: PropTypes.bool};

export default RuleBadges;
