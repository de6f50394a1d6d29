import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import Badge from '@/components/Badge';
import {formatDay} from '@/helpers/format';
import {useToday} from '@/stores/clock';

/** When the rule runs next, or why it does not. */
const RuleBadge = ({rule}) => {
    const {t} = useTranslation();
    const today = useToday();
    if (rule.needsReassignment)
        return <Badge tone="warning" icon="person-remove" label={t('status.needsReassignment')} />;
    if (rule.active)
        return (
            <Badge tone="accent" icon="repeat" label={t('rules.next', {date: formatDay(rule.nextDates[0], today)})} />
        );
    return (
        <Badge
            icon="pause"
            label={rule.resumeOn ? t('rules.resumesOn', {date: formatDay(rule.resumeOn, today)}) : t('rules.paused')}
        />
    );
};

RuleBadge.propTypes = {rule: PropTypes.object.isRequired};

export default RuleBadge;
