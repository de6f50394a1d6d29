import {useNavigation} from '@react-navigation/native';
import PropTypes from 'prop-types';
import {Suspense} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import FormField from '@/components/FormField';
import {SubItemList} from '@/components/lazyParts';
import LoadingScreen from '@/components/LoadingScreen';
import Notice from '@/components/Notice';
import Screen from '@/components/Screen';
import Segmented from '@/components/Segmented';
import Spinner from '@/components/Spinner';
import SubmitButton from '@/components/SubmitButton';
import {ruleBatchInput, rulePatchInput} from '@/domain/inputs/rules';
import {taskInput, taskPatchInput} from '@/domain/inputs/tasks';
import {formatWeekday} from '@/helpers/format';
import {useRecordForm} from '@/helpers/useRecordForm';
import {useLeaveGuard} from '@/helpers/useLeaveGuard';
import {serverNow} from '@/stores/clock';
import {createRules, updateRule, useRule} from '@/stores/rules';
import {createTask, updateTask, useTask} from '@/stores/tasks';
import AssigneeField from './AssigneeField';
import DeadlineFields from '../tasks/DeadlineFields';
import {blankValues, fieldOf, ruleValues, subItemRow, taskValues, toInput} from './editorForm';
import RepeatFields from './RepeatFields';

const EditorForm = ({task, rule, assigneeId, repeat: firstRepeat}) => {
    const {t} = useTranslation();
    const navigation = useNavigation();

    const showSaved = (saved) => {
        if (task || rule) navigation.goBack();
        else if (saved.items) navigation.replace('RuleDetail', {ruleId: saved.items[0].id});
        else navigation.replace('TaskDetail', {taskId: saved.id});
    };
    const form = useRecordForm({
        record: task ?? rule,
        blank: blankValues({assigneeId, repeat: firstRepeat, now: serverNow()}),
        valuesOf: rule ? ruleValues : taskValues,
        schema: (values) => (values.repeat === 'none' ? taskInput : ruleBatchInput),
        editSchema: rule ? rulePatchInput : taskPatchInput,
        toInput,
        fieldOf,
        create: (input, submission) => (input.template ? createRules : createTask)(input, submission),
        update: rule ? updateRule : updateTask,
        describe: {
            frequency: (value) => t(`editor.repeats.${value}`),
            weekdays: (days) => days.map(formatWeekday).join(', '),
        },
        onDone: showSaved,
    });
    useLeaveGuard(form);

    const repeat = useWatch({control: form.control, name: 'repeat'});
    const repeats = [...(rule ? [] : ['none']), 'daily', 'weekly'].map((value) => ({
        value,
        label: t(`editor.repeats.${value}`),
    }));
    const handleRepeat = (value) => {
        form.setValue('repeat', value, {shouldDirty: true});
        if (value === 'none') form.setValue('assigneeIds', form.getValues('assigneeIds').slice(0, 1));
    };

    const fields = (
        <>
            {Boolean(task?.recurringRuleId || rule) && (
                <Notice message={t(rule ? 'editor.futureOnly' : 'editor.thisDayOnly')} />
            )}
            <FormField form={form} name="title" label={t('editor.title')} />
            <FormField form={form} name="description" kind="long" label={t('editor.description')} />
            {!task && <Segmented label={t('editor.repeat')} options={repeats} value={repeat} onChange={handleRepeat} />}
            <FormField form={form} name="assigneeIds" as={AssigneeField} isMultiple={repeat !== 'none' && !rule} />
            {repeat === 'none' ? <DeadlineFields form={form} /> : <RepeatFields form={form} rule={rule} />}
        </>
    );

    return (
        <Screen
            title={t(task ? 'editor.editTask' : rule ? 'editor.editRule' : 'tasks.new')}
            isScrolling={false}
            footer={<SubmitButton form={form} />}
        >
            <Suspense fallback={<Spinner />}>
                <FormField form={form} name="subItems" as={SubItemList} header={fields} newRow={subItemRow} />
            </Suspense>
        </Screen>
    );
};

EditorForm.propTypes = {
    task: PropTypes.object,
    rule: PropTypes.object,
    assigneeId: PropTypes.string,
    repeat: PropTypes.string,
};

const StoredEditor = ({kind, id}) => {
    const {t} = useTranslation();
    const useStored = kind === 'task' ? useTask : useRule;
    return (
        <LoadingScreen isEditor title={t('common.edit')} query={useStored(id)}>
            {(stored) => <EditorForm {...{[kind]: stored}} />}
        </LoadingScreen>
    );
};

StoredEditor.propTypes = {kind: PropTypes.oneOf(['task', 'rule']).isRequired, id: PropTypes.string.isRequired};

/** Edits `taskId` or `ruleId`. With neither it creates, and can start from `assigneeId` and `repeat`. */
const TaskEditor = ({route}) => {
    const {taskId, ruleId, assigneeId, repeat} = route.params ?? {};
    const id = taskId ?? ruleId;
    return id ? (
        <StoredEditor key={id} kind={taskId ? 'task' : 'rule'} id={id} />
    ) : (
        <EditorForm assigneeId={assigneeId} repeat={repeat} />
    );
};

TaskEditor.propTypes = {route: PropTypes.object.isRequired};

export default TaskEditor;
