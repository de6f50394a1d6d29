import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Column from '@/components/Column';
import EmptyState from '@/components/EmptyState';
import IconButton from '@/components/IconButton';
import LoadingScreen from '@/components/LoadingScreen';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import {useAction} from '@/helpers/useAction';
import {useToday} from '@/stores/clock';
import {showBanner} from '@/stores/feedback';
import {useRuleGroup} from '@/stores/rules';
import {askDeletion} from './deletion';
import {describeSchedule, usePeopleText} from './describe';
import MissedNotice, {ClearMissedButton} from './MissedNotice';
import MonthResults from './MonthResults';
import NextDates from './NextDates';
import PauseButtons from './PauseButtons';
import RuleBadges from './RuleBadges';
import RuleContent from './RuleContent';
import UnsentToday from './UnsentToday';

const RulePage = ({group}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const today = useToday();
    const namesOf = usePeopleText();
    const {title} = group.template;
    const leavers = group.rules.filter((rule) => rule.needsReassignment).map((rule) => rule.assigneeId);
    const lastDate = group.rules
        .flatMap((rule) => rule.lastGeneratedDate ?? [])
        .sort()
        .at(-1);
    const edit = () => navigation.navigate('TaskEditor', {ruleId: group.id});

    const handleDeleted = () => {
        navigation.goBack();
        showBanner({title: t('rules.deleted'), message: title});
    };
    const [remove] = useAction((deletion, submission) => deletion(group.id, handleDeleted, submission));
    const handleDelete = async () => {
        const deletion = await askDeletion(t, group);
        if (deletion) await remove(deletion);
    };

    const actions = (
        <>
            <IconButton icon="create-outline" label={t('common.edit')} onPress={edit} />
            <IconButton icon="trash-outline" label={t('common.delete')} onPress={handleDelete} />
        </>
    );
    const footer = group.assigneeIds.length ? (
        <PauseButtons group={group} />
    ) : (
        <Button label={t('rules.reassign')} onPress={edit} />
    );

    return (
        <Screen title={t('rules.detail')} actions={actions} footer={footer}>
            <Column gap="tiny">
                <AppText variant="title" selectable>
                    {title}
                </AppText>
                <AppText>{describeSchedule(t, group, today)}</AppText>
                <AppText tone="muted">{namesOf(group.assigneeIds)}</AppText>
                <RuleBadges group={group} />
            </Column>
            {leavers.length > 0 && (
                <Notice tone="warning" message={t('rules.needsAssigneeNote', {name: namesOf(leavers)})} />
            )}
            <UnsentToday groups={[group]} />
            {group.overdueCount > 0 && <MissedNotice group={group} />}
            <NextDates group={group} />
            <MonthResults group={group} firstMonth={(lastDate ?? today).slice(0, 7)} />
            <RuleContent group={group} />
        </Screen>
    );
};

RulePage.propTypes = {group: PropTypes.object.isRequired};

const RuleDetail = ({navigation, route}) => {
    const {t} = useTranslation();
    const {ruleId} = route.params;

    // A deleted recurring task's days stay, and still link here.
    const gone = (
        <>
            <EmptyState
                icon="trash-outline"
                message={t('rules.gone')}
                actionLabel={t('rules.allTasks')}
                onAction={() => navigation.popTo('Tabs', {screen: 'Tasks', params: {ruleId}})}
            />
            <ClearMissedButton id={ruleId} />
        </>
    );
    return (
        <LoadingScreen title={t('rules.detail')} query={useRuleGroup(ruleId)} gone={gone}>
            {(group) => <RulePage key={group.id} group={group} />}
        </LoadingScreen>
    );
};

RuleDetail.propTypes = {navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired};

export default RuleDetail;
