import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Button from '@/components/Button';
import FieldPair from '@/components/FieldPair';
import {useAction} from '@/helpers/useAction';
import {useIsOnline} from '@/stores/connection';
import {clearDraft, useDraft} from '@/stores/drafts';
import {decideOn} from '@/stores/tasks';
import RedoSheet from './RedoSheet';

/** Accept and Request redo. What stands in the comment box goes with either. */
const ReviewActions = ({task, report}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const isOnline = useIsOnline();
    const draft = useDraft(task, 'comment');
    const comment = draft.memo.trim();
    const [isAskingRedo, setIsAskingRedo] = useState(false);
    const hasUnsentFiles = draft.files.length > 0 || Boolean(task.failedUpload);
    const obstacle = isOnline ? hasUnsentFiles && 'commentFirst' : 'needsConnection';

    const decide = async (decision, submission) => {
        const taskId = await decideOn(report, decision, submission);
        clearDraft(task, 'comment');
        const isStillShown = navigation.isFocused() && navigation.getState().routes.at(-1).params.taskId === task.id;
        if (!isStillShown) return;
        if (taskId) navigation.setParams({taskId});
        else navigation.goBack();
    };
    const [accept, isAccepting] = useAction((submission) => decide({result: 'accepted', comment}, submission));

    return (
        <>
            {obstacle && (
                <AppText variant="small" tone="warning">
                    {t(`review.${obstacle}`)}
                </AppText>
            )}
            <FieldPair leastWidth={120}>
                <Button
                    variant="secondary"
                    label={t('review.redo')}
                    isDisabled={Boolean(obstacle) || isAccepting}
                    onPress={() => setIsAskingRedo(true)}
                />
                <Button
                    label={t(comment ? 'review.acceptWithComment' : 'review.accept')}
                    // An accepted task would refuse a comment that is still on its way.
                    isDisabled={Boolean(obstacle || task.queuedComments)}
                    isBusy={isAccepting}
                    onPress={accept}
                />
            </FieldPair>
            {isAskingRedo && (
                <RedoSheet task={task} comment={comment} onSubmit={decide} onClose={() => setIsAskingRedo(false)} />
            )}
        </>
    );
};

ReviewActions.propTypes = {task: PropTypes.object.isRequired, report: PropTypes.object.isRequired};

export default ReviewActions;
