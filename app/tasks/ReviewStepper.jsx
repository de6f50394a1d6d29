import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import AppText from '@/components/AppText';
import IconButton from '@/components/IconButton';
import Row from '@/components/Row';
import {SPACE} from '@/constants/tokens';
import {prefetchTask} from '@/stores/tasks';

/** Steps through the waiting reports without deciding. `place` is missing until the task's detail has come. */
const ReviewStepper = ({place}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {position, count, previousTaskId, nextTaskId} = place ?? {};
    useEffect(() => {
        for (const taskId of [nextTaskId, previousTaskId]) if (taskId) prefetchTask(taskId);
    }, [nextTaskId, previousTaskId]);

    const arrow = (icon, label, taskId) => (
        <IconButton
            isRepeatable
            icon={icon}
            label={t(label)}
            tone={taskId ? 'accent' : 'quiet'}
            disabled={!taskId}
            onPress={() => navigation.setParams({taskId})}
        />
    );

    return (
        <Row style={styles.row}>
            {arrow('arrow-back', 'review.previous', previousTaskId)}
            <AppText variant="label" tone="muted" aria-live="polite" style={styles.label}>
                {place ? t('review.place', {position, total: count}) : t('review.queue')}
            </AppText>
            {arrow('arrow-forward', 'review.next', nextTaskId)}
        </Row>
    );
};

ReviewStepper.propTypes = {place: PropTypes.object};

const styles = StyleSheet.create({row: {marginVertical: -SPACE.gap}, label: {flex: 1, textAlign: 'center'}});

export default ReviewStepper;
