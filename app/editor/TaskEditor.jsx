import PropTypes from 'prop-types';
import {useTranslation} from 'react-i18next';
import LoadingScreen from '@/components/LoadingScreen';
import {agrees} from '@/domain/changes';
import {useRuleGroup} from '@/stores/rules';
import {useTask} from '@/stores/tasks';
import EditorForm from './EditorForm';

/** A list's copy of a task names its files, but does not describe them. The form waits for that. */
const useWholeTask = (id) => {
    const query = useTask(id);
    const described = query.data?.attachments?.map((file) => file.id) ?? [];
    return agrees(described, query.data?.attachmentIds) ? query : {...query, data: undefined};
};

/** `kind` is the prop under which the form gets the record. */
const StoredEditor = ({kind, id}) => {
    const {t} = useTranslation();
    const useStored = kind === 'group' ? useRuleGroup : useWholeTask;
    return (
        <LoadingScreen isEditor title={t(kind === 'original' ? 'tasks.new' : 'common.edit')} query={useStored(id)}>
            {(stored) => <EditorForm {...{[kind]: stored}} />}
        </LoadingScreen>
    );
};

StoredEditor.propTypes = {
    kind: PropTypes.oneOf(['task', 'group', 'original']).isRequired,
    id: PropTypes.string.isRequired,
};

/** Edits `taskId` or `ruleId`. Otherwise it creates, from the task `copyOf`, or from `assigneeId` and `repeat`. */
const TaskEditor = ({route}) => {
    const {taskId, ruleId, copyOf, assigneeId, repeat} = route.params ?? {};
    const [kind, id] = Object.entries({task: taskId, group: ruleId, original: copyOf}).find(([, given]) => given) ?? [];
    return id ? (
        <StoredEditor key={kind + id} kind={kind} id={id} />
    ) : (
        <EditorForm assigneeId={assigneeId} repeat={repeat} />
    );
};

TaskEditor.propTypes = {route: PropTypes.object.isRequired};

export default TaskEditor;
