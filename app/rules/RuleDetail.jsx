import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Column from '@/components/Column';
import EmptyState from '@/components/EmptyState';
import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import LoadingScreen from '@/components/LoadingScreen';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import SettingRow from '@/components/SettingRow';
import {formatRepeat} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {confirm, showBanner} from '@/stores/feedback';
import {useNames} from '@/stores/members';
import {deleteRule, useRule} from '@/stores/rules';
import MissedNotice from './MissedNotice';
import NextDates from './NextDates';
import PauseButtons from './PauseButtons';
import RecentWeeks from './RecentWeeks';
import RuleBadge from './RuleBadge';
import SavedNotice from './SavedNotice';

const showTasks = (navigation, ruleId) => navigation.popTo('Tabs', {screen: 'Tasks', params: {ruleId}});

const RulePage = ({rule}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const name = useNames()(rule.assigneeId);
    const {title, description, subItems} = rule.template;
    const edit = () => navigation.navigate('TaskEditor', {ruleId: rule.id});

    const handleDeleted = () => {
        navigation.goBack();
        showBanner({title: t('rules.deleted'), message: title});
    };
    const [remove] = useAction((submission) => deleteRule(rule.id, handleDeleted, submission));
    const handleDelete = async () => {
        if (await confirm({title: t('rules.deleteTitle'), message: t('rules.deleteNote'), label: t('common.delete')}))
            await remove();
    };

    const actions = (
        <>
            <IconButton icon="create-outline" label={t('common.edit')} onPress={edit} />
            <IconButton icon="trash-outline" label={t('common.delete')} onPress={handleDelete} />
        </>
    );
    const footer = rule.needsReassignment ? (
        <Button label={t('rules.reassign')} onPress={edit} />
    ) : (
        <PauseButtons rule={rule} />
    );

    return (
        <Screen title={t('rules.detail')} actions={actions} footer={footer}>
            <SavedNotice ruleId={rule.id} />
            <Column gap="small">
                <AppText variant="title" selectable>
                    {title}
                </AppText>
                <AppText tone="muted">{`${formatRepeat(rule)} · ${name}`}</AppText>
                <Row>
                    <RuleBadge rule={rule} />
                </Row>
                {Boolean(description) && <AppText selectable>{description}</AppText>}
            </Column>
            {rule.needsReassignment && <Notice tone="warning" message={t('rules.needsAssigneeNote', {name})} />}
            {!rule.needsReassignment && !rule.active && <Notice icon="pause" message={t('rules.pausedNote')} />}
            {rule.missedCount > 0 && <MissedNotice rule={rule} />}
            {rule.days.length > 0 && (
                <Section title={t('rules.lastWeeks')}>
                    <RecentWeeks days={rule.days} />
                </Section>
            )}
            <NextDates rule={rule} />
            {subItems.length > 0 && (
                <Section title={t('editor.subItems')}>
                    <Card>
                        {subItems.map((text, index) => (
                            <Row key={index} gap="gap">
                                <Icon name="ellipse" size={6} tone="muted" />
                                <Column fills>
                                    <AppText>{text}</AppText>
                                </Column>
                            </Row>
                        ))}
                    </Card>
                </Section>
            )}
            {Boolean(rule.lastGeneratedDate) && (
                <SettingRow icon="list" label={t('rules.allTasks')} onPress={() => showTasks(navigation, rule.id)} />
            )}
        </Screen>
    );
};

RulePage.propTypes = {rule: PropTypes.object.isRequired};

const RuleDetail = ({navigation, route}) => {
    const {t} = useTranslation();
    const {ruleId} = route.params;
    const query = useRule(ruleId);

    // A deleted rule's tasks stay, and still link here.
    if (query.error?.status === 404)
        return (
            <Screen title={t('rules.detail')}>
                <EmptyState
                    icon="trash-outline"
                    message={t('rules.gone')}
                    actionLabel={t('rules.allTasks')}
                    onAction={() => showTasks(navigation, ruleId)}
                />
            </Screen>
        );
    return (
        <LoadingScreen title={t('rules.detail')} query={query}>
            {(rule) => <RulePage key={rule.id} rule={rule} />}
        </LoadingScreen>
    );
};

RuleDetail.propTypes = {navigation: PropTypes.object.isRequired, route: PropTypes.object.isRequired};

export default RuleDetail;
