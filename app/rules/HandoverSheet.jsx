import PropTypes from 'prop-types';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import AppText from '@/components/AppText';
import Checkbox from '@/components/Checkbox';
import ChoiceField from '@/components/ChoiceField';
import FormField from '@/components/FormField';
import Labelled from '@/components/Labelled';
import Loaded from '@/components/Loaded';
import Notice from '@/components/Notice';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {handoverInput} from '@/domain/inputs/rules';
import {addDays, dateOf} from '@/domain/time';
import {formatDay} from '@/helpers/format';
import {useAppForm} from '@/helpers/useAppForm';
import {useToday} from '@/stores/clock';
import {showBanner} from '@/stores/feedback';
import {useNames} from '@/stores/members';
import {handOver, useHandover} from '@/stores/rules';
import DeadlineFields, {deadlineOf} from '../tasks/DeadlineFields';
import {useInstructorOptions} from './describe';

export const describeWork = (t, work) =>
    ['tasks', 'rules', 'events']
        .filter((kind) => work[kind] > 0)
        .map((kind) => t(`handover.${kind}`, {count: work[kind]}))
        .join(' · ');

const HandoverSheet = ({handover: {membershipId, userId}, onClose}) => {
    const {t} = useTranslation();
    const today = useToday();
    const nameOf = useNames();
    const options = useInstructorOptions([userId]);
    const query = useHandover(membershipId);
    const hasOverdue = (exceptIds) => query.data?.tasks.some(({id, overdue}) => overdue && !exceptIds.includes(id));
    const form = useAppForm({
        defaults: {
            assigneeId: options.length === 1 ? options[0].value : '',
            exceptIds: [],
            withEvents: true,
            dueDate: addDays(today, 1),
            dueTime: '22:00',
        },
        schema: handoverInput,
        toInput: (values) => ({...values, dueAt: hasOverdue(values.exceptIds) ? deadlineOf(values) : undefined}),
        fieldOf: (path) => (path === 'dueAt' ? 'dueDate' : path),
        async onSubmit(input, submission) {
            const moved = await handOver(membershipId, input, submission);
            showBanner({title: t('handover.done', {name: nameOf(input.assigneeId)}), message: describeWork(t, moved)});
        },
        onDone: onClose,
    });
    const [assigneeId, exceptIds] = useWatch({control: form.control, name: ['assigneeId', 'exceptIds']});

    const drawItems = (kind, items, noteOf) =>
        items.length > 0 && (
            <Labelled label={t(`handover.${kind}`, {count: items.length})}>
                {items.map((item) => (
                    <Checkbox
                        key={item.id}
                        label={[item.title, noteOf(item)].filter(Boolean).join(' · ')}
                        value={!exceptIds.includes(item.id)}
                        onChange={(isOn) =>
                            form.setValue(
                                'exceptIds',
                                isOn ? exceptIds.filter((id) => id !== item.id) : [...exceptIds, item.id],
                            )
                        }
                    />
                ))}
            </Labelled>
        );

    const drawWork = ({rules, tasks, events, missed}) => (
        <>
            {drawItems('rules', rules, (rule) => rule.sharedWith.includes(assigneeId) && t('handover.hasIt'))}
            {drawItems('tasks', tasks, (task) =>
                task.overdue ? t('handover.overdue') : formatDay(dateOf(task.dueAt), today),
            )}
            {hasOverdue(exceptIds) && (
                <Labelled hint={t('handover.newDeadline')}>
                    <DeadlineFields form={form} />
                </Labelled>
            )}
            {events > 0 && (
                <FormField form={form} name="withEvents" as={Checkbox} label={t('handover.events', {count: events})} />
            )}
            {missed > 0 && <Notice message={t('handover.missed', {count: missed, name: nameOf(userId)})} />}
        </>
    );

    return (
        <Sheet
            title={t('handover.actionNamed', {name: nameOf(userId)})}
            onClose={onClose}
            footer={
                options.length > 0 && <SubmitButton form={form} label={t('handover.action')} isDisabled={!query.data} />
            }
        >
            {options.length > 0 ? (
                <FormField
                    form={form}
                    name="assigneeId"
                    as={ChoiceField}
                    label={t('handover.to')}
                    hint={t('handover.hint')}
                    options={options}
                />
            ) : (
                <AppText tone="muted">{t('handover.nobody')}</AppText>
            )}
            <Loaded query={query}>{drawWork}</Loaded>
        </Sheet>
    );
};

HandoverSheet.propTypes = {handover: PropTypes.object.isRequired, onClose: PropTypes.func.isRequired};

export default HandoverSheet;
