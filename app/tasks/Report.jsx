import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Attachments from '@/components/Attachments';
import Button from '@/components/Button';
import Chip from '@/components/Chip';
import Column from '@/components/Column';
import FieldPair from '@/components/FieldPair';
import Notice from '@/components/Notice';
import Row from '@/components/Row';
import Screen from '@/components/Screen';
import Section from '@/components/Section';
import TextField from '@/components/TextField';
import {LIMITS} from '@/domain/limits';
import {isOpen} from '@/domain/tasks';
import {formatError} from '@/helpers/format';
import {useAction} from '@/helpers/useAction';
import {attachFrom, openDeviceSettings, removeFile, resumeDraft, setMemo, submitDraft, useDraft} from '@/stores/drafts';
import {useLiveTask} from '@/stores/outbox';
import TaskLoader from './TaskLoader';

const SOURCES = {camera: 'camera-outline', library: 'images-outline', files: 'attach-outline'};

const ReportForm = ({task: stored}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const task = useLiveTask(stored);
    const {memo, files} = useDraft(task);
    const [memoError, setMemoError] = useState(null);
    const [fileError, setFileError] = useState(null);
    const [busySource, setBusySource] = useState(null);
    const [remove] = useAction((file) => removeFile(task, file));
    const takesReport = isOpen(task);
    useEffect(() => {
        if (takesReport) resumeDraft(task.id);
    }, [task.id, takesReport]);

    const handleMemo = (text) => {
        setMemoError(null);
        setMemo(task, text);
    };

    const attach = async (source) => {
        setFileError(null);
        setMemoError(null);
        setBusySource(source);
        await attachFrom(task, source).catch(setFileError);
        setBusySource(null);
    };

    const [submit, isSubmitting] = useAction(async () => {
        try {
            await submitDraft(task);
        } catch (error) {
            if (error.code === 'invalid_input') return setMemoError(error);
            navigation.goBack();
            throw error;
        }
        navigation.goBack();
    });

    return (
        <Screen
            title={t('report.title')}
            footer={
                <Button
                    label={t('report.submit')}
                    isBusy={isSubmitting}
                    isDisabled={Boolean(busySource)}
                    onPress={submit}
                />
            }
        >
            <AppText variant="heading">{task.title}</AppText>
            {task.status === 'redo' && (
                <Notice tone="warning" icon="pin" title={t('report.redoComment')} message={task.redoComment} />
            )}
            <Column gap="small">
                <TextField
                    kind="long"
                    label={t('report.memo')}
                    hint={t('report.draftHint')}
                    error={memoError ? formatError(memoError) : undefined}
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
                <FieldPair leastWidth={90}>
                    {Object.entries(SOURCES).map(([source, icon]) => (
                        <Button
                            key={source}
                            isCompact
                            variant="secondary"
                            icon={icon}
                            label={t(`report.${source}`)}
                            isBusy={busySource === source}
                            isDisabled={Boolean(busySource) || files.length >= LIMITS.attachments}
                            onPress={() => attach(source)}
                        />
                    ))}
                </FieldPair>
                {fileError && (
                    <Notice tone="error" message={formatError(fileError)}>
                        {fileError.code === 'permission_denied' && (
                            <Row wraps>
                                <Button
                                    variant="plain"
                                    isCompact
                                    label={t('report.pickFile')}
                                    onPress={() => attach('files')}
                                />
                                <Button
                                    variant="plain"
                                    isCompact
                                    label={t('report.openSettings')}
                                    onPress={openDeviceSettings}
                                />
                            </Row>
                        )}
                    </Notice>
                )}
                <Attachments files={files} onRemove={remove} />
            </Section>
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
