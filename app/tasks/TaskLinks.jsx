import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import Chip from '@/components/Chip';
import Row from '@/components/Row';
import {useIsDirector} from '@/stores/session';

/** Where a task leads: to a copy of it, to its recurring task, or to that one's other days. */
const TaskLinks = ({task: {id, recurringRuleId: ruleId}}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    if (useIsDirector())
        return (
            <Row wraps>
                <Chip
                    icon="copy-outline"
                    label={t('tasks.duplicate')}
                    onPress={() => navigation.navigate('TaskEditor', {copyOf: id})}
                />
                {ruleId && (
                    <Chip
                        icon="repeat"
                        label={t('tasks.openRule')}
                        onPress={() => navigation.navigate('RuleDetail', {ruleId})}
                    />
                )}
            </Row>
        );
    return (
        ruleId && (
            <Row>
                <Chip
                    icon="repeat"
                    label={t('tasks.otherDays')}
                    onPress={() => navigation.popTo('Tabs', {screen: 'Tasks', params: {ruleId}})}
                />
            </Row>
        )
    );
};

TaskLinks.propTypes = {task: PropTypes.object.isRequired};

export default memo(TaskLinks);
