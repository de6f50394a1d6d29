import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {Suspense, useEffect, useEffectEvent, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';
import {SubItemList} from '@/components/lazyParts';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import Segmented from '@/components/Segmented';
import Spinner from '@/components/Spinner';
import SubmitButton from '@/components/SubmitButton';
import {FREQUENCIES, groupPatchInput, ruleBatchInput} from '@/domain/inputs/rules';
import {taskBatchInput, taskPatchInput} from '@/domain/inputs/tasks';
import {formatInstant, formatWeekday} from '@/helpers/format';
import {useLeaveGuard} from '@/helpers/useLeaveGuard';
import {useRecordForm} from '@/helpers/useRecordForm';
import {serverNow, useNow, useToday} from '@/stores/clock';
import {confirm, showBanner} from '@/stores/feedback';
import {createRuleGroup, updateRuleGroup} from '@/stores/rules';
import DeadlineFields, {deadlineOf} from '../tasks/DeadlineFields';
import AssigneeField from './AssigneeField';
import {assignTasks, reviseTask} from './assignTasks';
import {blankValues, fieldOf, groupValues, subItemRow, taskValues, toInput} from './editorValues';
import MoreOptions from './MoreOptions';
import Preview from './Preview';
import RepeatFields from './RepeatFields';

const TASK = {
    valuesOf: taskValues,
    schema: taskBatchInput,
    editSchema: taskPatchInput,
    create: assignTasks,
    update: reviseTask,
};
const RECURRING = {
    valuesOf: groupValues,
    schema: ruleBatchInput,
    editSchema: groupPatchInput,
    create: createRuleGroup,
    update: updateRuleGroup,
};
// What a leaver had cannot be saved as it is.
const UNSTAFFED = {editSchema: groupPatchInput.required({assigneeIds: true})};

const EditorForm = ({task, group, original, assigneeId, repeat: firstRepeat}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();
    const [isUploading, setIsUploading] = useState(false);
    const today = useToday();
    const blank = blankValues({original, assigneeId, repeat: firstRepeat, now: useNow()});
    const [isRecurring, setIsRecurring] = useState(Boolean(group) || blank.repeat !== 'none');

    const showSaved = (saved) => {
        if (task || group) return navigation.goBack();
        if (!Array.isArray(saved)) return navigation.replace('RuleDetail', {ruleId: saved.id});
        if (saved.length > 1) showBanner({title: t('editor.assignedSeveral', {people: saved.length})});
        navigation.replace('TaskDetail', {taskId: saved[0].id});
    };
    const describeNeeds = (value) => t(`editor.needsOptions.${value}`);
    const describeFiles = (ids) => t('editor.fileCount', {count: ids.length});
    const form = useRecordForm({
        ...(isRecurring ? RECURRING : TASK),
        ...(group?.assigneeIds.length === 0 && UNSTAFFED),
        record: task ?? group,
        blank,
        toInput,
        fieldOf,
        describe: {
            frequency: (value) => t(`editor.repeats.${value}`),
            weekdays: (days) => days.map(formatWeekday).join(', '),
            needs: describeNeeds,
            'template.needs': describeNeeds,
            attachmentIds: describeFiles,
            'template.attachmentIds': describeFiles,
        },
        onDone: showSaved,
    });
    useLeaveGuard(form);

    // The form may open before the first reply has corrected the device's clock.
    const proposeDate = useEffectEvent(() => {
        const typed = form.getValues();
        const isUntouched = typed.dueDate === form.formState.defaultValues.dueDate;
        if (task || group || !isUntouched || typed.dueDate === blank.dueDate) return;
        form.reset(blank);
        form.reset({...typed, dueDate: blank.dueDate}, {keepDefaultValues: true});
    });
    useEffect(() => proposeDate(), [today]);

    const [repeat, assigneeIds, inTurns] = useWatch({
        control: form.control,
        name: ['repeat', 'assigneeIds', 'inTurns'],
    });
    if (isRecurring === (repeat === 'none')) setIsRecurring(!isRecurring);

    const handleSave = async () => {
        const deadline = deadlineOf(form.getValues());
        const isSet = !isRecurring && (!task || deadline !== deadlineOf(taskValues(task)));
        const hasPassed = isSet && Date.parse(deadline) < serverNow();
        const askFirst = () =>
            confirm({
                title: t('editor.pastTitle'),
                message: t('editor.pastNote', {deadline: formatInstant(deadline, today)}),
                label: t('editor.saveAnyway'),
                cancelLabel: t('common.keepEditing'),
                variant: 'secondary',
            });
        if (!hasPassed || (await askFirst())) await form.submit();
    };

    const repeats = [...(group ? [] : ['none']), ...FREQUENCIES].map((value) => ({
        value,
        label: t(`editor.repeats.${value}`),
    }));
    const severalHint = t(isRecurring && inTurns ? 'editor.turnsHint' : 'editor.severalHint');

    const what = (
        <>
            {Boolean(task?.recurringRuleId || group) && (
                <Notice message={t(group ? 'editor.futureOnly' : 'editor.thisDayOnly')} />
            )}
            <FormField form={form} name="title" label={t('editor.title')} placeholder={t('editor.examples.title')} />
            <FormField
                form={form}
                name="description"
                kind="long"
                label={t('editor.description')}
                placeholder={t('editor.examples.description')}
            />
        </>
    );
    const whoAndWhen = (
        <>
            <FormField
                form={form}
                name="assigneeIds"
                as={AssigneeField}
                isMultiple={!task}
                hint={assigneeIds.length > 1 ? severalHint : undefined}
            />
            {!task && (
                <FormField form={form} name="repeat" as={Segmented} label={t('editor.repeat')} options={repeats} />
            )}
            {isRecurring ? <RepeatFields form={form} /> : <DeadlineFields form={form} />}
            <MoreOptions form={form} onUploading={setIsUploading} />
            {isRecurring && <Preview form={form} group={group} />}
        </>
    );

    return (
        <Screen
            title={t(task ? 'editor.editTask' : group ? 'editor.editRule' : 'tasks.new')}
            isScrolling={false}
            footer={<SubmitButton form={form} isDisabled={isUploading} onPress={handleSave} />}
        >
            <Suspense fallback={<Spinner />}>
                <FormField
                    form={form}
                    name="subItems"
                    as={SubItemList}
                    header={what}
                    footer={whoAndWhen}
                    newRow={subItemRow}
                />
            </Suspense>
        </Screen>
    );
};

EditorForm.propTypes = {
    task: PropTypes.object,
    group: PropTypes.object,
    original: PropTypes.object,
    assigneeId: PropTypes.string,
    repeat: PropTypes.string,
};

export default EditorForm;
