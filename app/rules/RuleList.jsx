import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import EmptyState from '@/components/EmptyState';
import PagedList from '@/components/PagedList';
import Row from '@/components/Row';
import SettingRow from '@/components/SettingRow';
import {formatRepeat} from '@/helpers/format';
import {useToday} from '@/stores/clock';
import {useNames} from '@/stores/members';
import {useClosures, useRules} from '@/stores/rules';
import {describeClosure} from './ClosureRow';
import RuleBadge from './RuleBadge';

const stripeOf = (rule) => (rule.needsReassignment ? 'warning' : rule.active ? 'accent' : 'outline');

/** The Recurring tab of Tasks. */
const RuleList = ({onCreate}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const nameOf = useNames();
    const nextClosure = useClosures().data?.find(({to}) => to >= today);

    const renderRule = useCallback(
        (rule) => (
            <Card stripe={stripeOf(rule)} onPress={() => navigation.navigate('RuleDetail', {ruleId: rule.id})}>
                <AppText variant="strong" numberOfLines={2}>
                    {rule.template.title}
                </AppText>
                <AppText variant="small" tone="muted">
                    {`${formatRepeat(rule)} · ${nameOf(rule.assigneeId)}`}
                </AppText>
                <Row>
                    <RuleBadge rule={rule} />
                </Row>
            </Card>
        ),
        [nameOf, navigation],
    );

    return (
        <PagedList
            query={useRules()}
            renderItem={renderRule}
            header={
                <SettingRow
                    icon="calendar-clear-outline"
                    label={t('closures.title')}
                    note={nextClosure && describeClosure(t, nextClosure, today)}
                    onPress={() => navigation.navigate('Closures')}
                />
            }
            empty={
                <EmptyState
                    icon="repeat"
                    message={t('rules.empty')}
                    actionLabel={t('rules.create')}
                    onAction={onCreate}
                />
            }
        />
    );
};

RuleList.propTypes = {onCreate: PropTypes.func.isRequired};

export default RuleList;
