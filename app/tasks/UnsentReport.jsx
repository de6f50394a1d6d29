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
import {discardReport, reopenAsDraft, retryUpload} from '@/stores/drafts';
import {confirm, showBanner} from '@/stores/feedback';
import {copyText} from '@/stores/files';

// After these the task cannot take a report from this person, so editing would lead nowhere.
const FINAL_CODES = ['not_found', 'not_assignee', 'task_accepted', 'removed'];

/** A report that is still on this device: waiting, stuck on an upload, or refused. */
const UnsentReport = ({item}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const {state, title, memo, files, error} = item;
    const isWaiting = state === 'waiting';

    const [retry] = useAction(() => retryUpload(item));
    const [copy] = useAction(async () => (await copyText(memo)) && showBanner({title: t('common.copied')}));
    const [edit] = useAction(async () => {
        await reopenAsDraft(item);
        navigation.navigate('Report', {taskId: item.taskId});
    });
    const [discard] = useAction(async () => {
        if (
            await confirm({
                title: t('unsent.discardTitle'),
                message: t('unsent.discardNote'),
                label: t('common.discard'),
            })
        )
            await discardReport(item);
    });

    return (
        <Card role="group" aria-label={t('unsent.report', {title})} stripe={isWaiting ? 'warning' : 'error'}>
            <AppText variant="strong">{isWaiting ? t('unsent.waiting') : title}</AppText>
            {state === 'refused' && (
                <Notice tone="error" title={error.details?.fileName} message={formatError(error)} />
            )}
            {Boolean(memo) && <AppText selectable>{memo}</AppText>}
            <Attachments files={files} isQueued={state !== 'refused'} />
            {state === 'upload_failed' && (
                <Button isCompact icon="refresh" label={t('status.uploadFailed')} onPress={retry} />
            )}
            {!isWaiting && (
                <Row wraps>
                    {!FINAL_CODES.includes(error?.code) && (
                        <Button isCompact variant="secondary" label={t('unsent.edit')} onPress={edit} />
                    )}
                    {Boolean(memo) && (
                        <Button isCompact variant="secondary" label={t('unsent.copyMemo')} onPress={copy} />
                    )}
                    <Button isCompact variant="danger" label={t('common.discard')} onPress={discard} />
                </Row>
            )}
        </Card>
    );
};

UnsentReport.propTypes = {item: PropTypes.object.isRequired};

export default UnsentReport;
