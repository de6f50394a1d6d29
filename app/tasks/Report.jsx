import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import AttachButtons from '@/components/AttachButtons';
import Attachments from '@/components/Attachments';
import Button from '@/components/Button';
import Card from '@/components/Card';
import Chip from '@/components/Chip';
import Column from '@/components/Column';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import SubItemChecks from '@/components/SubItemChecks';
import TextField from '@/components/TextField';
import {LIMITS} from '@/domain/limits';
import {isOpen, uncheckedOf} from '@/domain/tasks';
import {formatError} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {attachFrom, checkDraft, removeFile, resumeDraft, setMemo, submitDraft, useDraft} from '@/stores/drafts';
import {confirm} from '@/stores/feedback';
import {useLiveTask} from '@/stores/outbox';
import RedoNotice from './RedoNotice';
import TaskLoader from './TaskLoader';
import {describeUnchecked} from './unchecked';

const ReportForm = ({task: stored}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const task = useLiveTask(stored);
    const {memo, files} = useDraft(task, 'report');
    const [error, setError] = useState(null);
    const [isPicking, setIsPicking] = useState(false);
    const [hasChecklist] = useState(uncheckedOf(task).length > 0);
    const [remove] = useAction((file) => removeFile(task, 'report', file));
    const isMemoWrong = Boolean(error?.details.fields.memo);
    const takesReport = isOpen(task);
    useEffect(() => {
        if (takesReport) resumeDraft(task.id);
    }, [task.id, takesReport]);

    const handleMemo = (text) => {
        setError(null);
        setMemo(task, 'report', text);
    };

    const handleAttach = (source) => {
        setError(null);
        return attachFrom(task, 'report', source);
    };

    const [submit, isSubmitting] = useAction(async () => {
        try {
            checkDraft(task, 'report');
        } catch (refusal) {
            return setError(refusal);
        }
        const unchecked = describeUnchecked(task);
        if (unchecked && !(await confirm({...unchecked, label: t('report.submitAnyway'), variant: 'primary'}))) return;
        await submitDraft(task, 'report').finally(navigation.goBack);
    });

    return (
        <Screen
            title={t('report.title')}
            footer={
                <>
                    {error && !isMemoWrong && <Notice tone="error" message={formatError(error)} />}
                    <Button label={t('report.submit')} isBusy={isSubmitting} isDisabled={isPicking} onPress={submit} />
                </>
            }
        >
            <AppText variant="heading">{task.title}</AppText>
            {task.status === 'redo' && <RedoNotice comment={task.redoComment} />}
            <Column gap="small">
                <TextField
                    kind="long"
                    label={t('report.memo')}
                    placeholder={t('report.memoExample')}
                    hint={t('report.draftHint')}
                    error={isMemoWrong ? formatError(error) : undefined}
                    value={memo}
                    onChange={handleMemo}
                />
                <Row wraps>
                    {t(task.status === 'redo' ? 'report.redoPhrases' : 'report.phrases', {returnObjects: true}).map(
                        (phrase) => (
                            <Chip
                                key={phrase}
                                icon="add"
                                label={phrase}
                                onPress={() => handleMemo([memo.trimEnd(), phrase].filter(Boolean).join('\n'))}
                            />
                        ),
                    )}
                </Row>
            </Column>
            <Section
                title={t('report.attachments')}
                action={<AppText tone="muted">{`${files.length}/${LIMITS.attachments}`}</AppText>}
            >
                {task.needs === 'photo' && (
                    <AppText variant="small" tone="muted">
                        {t('report.photoHint')}
                    </AppText>
                )}
                <AttachButtons
                    isFull={files.length >= LIMITS.attachments}
                    onAttach={handleAttach}
                    onBusy={setIsPicking}
                />
                <Attachments files={files} onRemove={remove} />
            </Section>
            {hasChecklist && (
                <Section title={t('tasks.subItems')}>
                    <Card>
                        <SubItemChecks task={task} isEditable={takesReport} />
                    </Card>
                </Section>
            )}
        </Screen>
    );
};

ReportForm.propTypes = {task: PropTypes.object.isRequired};

const Report = ({route}) => {
    const {t} = useTranslation();
    return (
        <TaskLoader title={t('report.title')} taskId={route.params.taskId}>
            {(task) => <ReportForm task={task} />}
        </TaskLoader>
    );
};

Report.propTypes = {route: PropTypes.object.isRequired};

export default Report;
