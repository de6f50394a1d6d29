import PropTypes from 'prop-types';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import Checkbox from '@/components/Checkbox';
import FormField from '@/components/FormField';
import Sheet from '@/components/Sheet';
import SubmitButton from '@/components/SubmitButton';
import {reviewInput} from '@/domain/inputs/tasks';
import {addDays} from '@/domain/time';
import {useAppForm} from '@/helpers/useAppForm';
import {useToday} from '@/stores/clock';
import DeadlineFields, {deadlineOf} from './DeadlineFields';

const RedoSheet = ({onSubmit, onClose}) => {
    const {t} = useTranslation();
    const today = useToday();
    const form = useAppForm({
        defaults: {comment: '', hasDeadline: false, dueDate: addDays(today, 1), dueTime: '18:00'},
        schema: reviewInput,
        toInput: (values) => ({
            result: 'redo',
            comment: values.comment,
            dueAt: values.hasDeadline ? deadlineOf(values) : undefined,
        }),
        fieldOf: (path) => (path === 'dueAt' ? 'dueDate' : path),
        onSubmit,
    });
    const hasDeadline = useWatch({control: form.control, name: 'hasDeadline'});

    return (
        <Sheet
            title={t('review.redo')}
            form={form}
            onClose={onClose}
            footer={<SubmitButton form={form} label={t('review.sendRedo')} />}
        >
            <FormField form={form} name="comment" kind="long" label={t('review.comment')} />
            <FormField form={form} name="hasDeadline" as={Checkbox} label={t('review.newDeadline')} />
            {hasDeadline && <DeadlineFields form={form} />}
        </Sheet>
    );
};

RedoSheet.propTypes = {onSubmit: PropTypes.func.isRequired, onClose: PropTypes.func.isRequired};

export default RedoSheet;
