import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Attachments from '@/components/Attachments';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import {formatError} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {discardUnsent, reopenAsDraft, retryUpload} from '@/stores/drafts';
import {confirm, showBanner} from '@/stores/feedback';
import {copyText} from '@/stores/files';
import {useHold} from '@/stores/outbox';

/** Where each type of draft is written. */
export const DRAFT_SCREENS = {report: 'Report', comment: 'TaskDetail'};

// After these the task takes nothing from this person, so editing would lead nowhere.
const FINAL_CODES = ['not_found', 'not_assignee', 'task_accepted', 'removed'];

/** A report or a comment that is still on this device: waiting, put off by the server, stuck on an upload, or refused. */
const UnsentItem = ({item, isOnTask = false}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {type, state, taskId, title, memo, files, error} = item;
    const isWaiting = state === 'waiting';
    const hold = useHold(taskId);

    const [retry] = useAction(() => retryUpload(item));
    const [copy] = useAction(async () => (await copyText(memo)) && showBanner({title: t('common.copied')}));
    const [edit] = useAction(async () => {
        await reopenAsDraft(item);
        navigation.navigate(DRAFT_SCREENS[type], {taskId});
    });
    const [discard] = useAction(async () => {
        const question = {title: t(`unsent.${type}.discard`), message: t('unsent.discardNote')};
        if (await confirm({...question, label: t('common.discard')})) await discardUnsent(item);
    });

    return (
        <Card role="group" aria-label={t(`unsent.${type}.name`, {title})} stripe={isWaiting ? 'warning' : 'error'}>
            {!isOnTask && <AppText variant="strong">{title}</AppText>}
            {isWaiting && !hold && <AppText variant="strong">{t('unsent.waiting')}</AppText>}
            {isWaiting && hold && (
                <Notice tone="warning" message={`${formatError({code: hold})} ${t('unsent.held')}`} />
            )}
            {error && (
                <Notice
                    tone="error"
                    title={error.details?.fileName}
                    message={error.code === 'not_found' ? t('tasks.gone.deleted') : formatError(error)}
                />
            )}
            {Boolean(memo) && <AppText selectable>{memo}</AppText>}
            <Attachments files={files} isQueued={state !== 'refused'} />
            {state === 'upload_failed' && (
                <Button isCompact icon="refresh" label={t('status.uploadFailed')} onPress={retry} />
            )}
            {(!isWaiting || hold) && (
                <Row wraps>
                    {!FINAL_CODES.includes(error?.code) && (
                        <Button isCompact variant="secondary" label={t('unsent.edit')} onPress={edit} />
                    )}
                    {Boolean(memo) && (
                        <Button isCompact variant="secondary" label={t(`unsent.${type}.copy`)} onPress={copy} />
                    )}
                    <Button isCompact variant="plain" label={t('common.discard')} onPress={discard} />
                </Row>
            )}
        </Card>
    );
};

UnsentItem.propTypes = {item: PropTypes.object.isRequired, isOnTask: PropTypes.bool};

export default UnsentItem;
