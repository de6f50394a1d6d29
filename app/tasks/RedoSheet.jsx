import PropTypes from 'prop-types';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Checkbox from '@/components/Checkbox';
import FormField from '@/components/FormField';
import Labelled from '@/components/Labelled';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {reviewInput} from '@/domain/inputs/tasks';
import {deadlineForRedo} from '@/domain/tasks';
import {dateOf, timeOf, toMillis} from '@/domain/time';
import {formatInstant} from '@/helpers/format';
import {useAppForm} from '@/helpers/useAppForm';
import {useNow} from '@/stores/clock';
import {confirm} from '@/stores/feedback';
import DeadlineFields, {deadlineOf} from './DeadlineFields';

const RedoSheet = ({task, comment, onSubmit, onClose}) => {
    const {t} = useTranslation();
    const now = useNow();
    const proposed = deadlineForRedo(task, now);
    const first = proposed ?? task.dueAt;
    const mayBeDue = (dueAt) =>
        toMillis(dueAt) > now ||
        confirm({title: t('review.pastDeadline'), label: t('review.sendAnyway'), variant: 'primary'});

    const form = useAppForm({
        defaults: {comment, hasDeadline: Boolean(proposed), dueDate: dateOf(first), dueTime: timeOf(first)},
        schema: reviewInput,
        toInput: (values) => ({
            result: 'redo',
            comment: values.comment,
            dueAt: values.hasDeadline ? deadlineOf(values) : undefined,
        }),
        fieldOf: (path) => (path === 'dueAt' ? 'dueDate' : path),
        onSubmit: async (input, submission) => {
            if (!input.dueAt || (await mayBeDue(input.dueAt))) await onSubmit(input, submission);
        },
    });
    const hasDeadline = useWatch({control: form.control, name: 'hasDeadline'});

    return (
        <Sheet
            title={t('review.redo')}
            form={form}
            onClose={onClose}
            footer={<SubmitButton form={form} label={t('review.sendRedo')} />}
        >
            <FormField
                form={form}
                name="comment"
                kind="long"
                label={t('review.comment')}
                placeholder={t('review.commentExample')}
            />
            <Labelled hint={t('review.deadlineNow', {when: formatInstant(task.dueAt, dateOf(now))})}>
                <FormField form={form} name="hasDeadline" as={Checkbox} label={t('review.newDeadline')} />
            </Labelled>
            {hasDeadline && <DeadlineFields form={form} />}
        </Sheet>
    );
};

RedoSheet.propTypes = {
    task: PropTypes.object.isRequired,
    comment: PropTypes.string.isRequired,
    onSubmit: PropTypes.func.isRequired,
    onClose: PropTypes.func.isRequired,
};

export default RedoSheet;
