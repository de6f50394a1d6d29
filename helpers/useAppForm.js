import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {checkInput} from '@/domain/inputs/check';
import {showFailure, withRetryPrompt} from '@/stores/feedback';
import {newSubmission} from '@/stores/queries';
import {formatError} from './format';

const asIs = (values) => values;

/** An earlier try, whose reply was lost, stands in place of this one. */
const settleForEarlierTry = (error) => {
    if (error.code !== 'saved_before' || !error.details) throw error;
    return {result: error.details.record, warning: error};
};

/**
 * A form whose rules are a schema of domain/inputs, the same one that the server checks.
 * - `toInput(values)` shapes the fields into the request, and `fieldOf(path)` names the field for a
 *   path of the request, where the two differ;
 * - `schema` may be a function of the values;
 * - `onSubmit(input, submission, values)` gets the clean request; `onDone(result)` runs once it has succeeded.
 * A refusal shows at its field, or else above the submit button, and nothing typed is lost.
 * A form that edits a record takes `useRecordForm` instead.
 */
export const useAppForm = ({defaults, schema, toInput = asIs, fieldOf = asIs, onSubmit, onDone}) => {
    const form = useForm({defaultValues: defaults});
    const {isDirty, isSubmitting, errors} = form.formState;
    const progress = useRef('editing');
    const submission = useRef(null);
    const startOver = () => (submission.current = null);

    const showError = (error) => {
        const problems = Object.entries(error.details?.fields ?? {}).map(([path, problem]) => [fieldOf(path), problem]);
        const placed = problems.filter(([name]) => form.getValues(name) !== undefined);
        placed.forEach(([name, problem]) =>
            form.setError(name, {message: formatError({code: problem.code, details: problem})}),
        );
        form.setError('root', {
            message: formatError(placed.length && error.code !== 'changed' ? {code: 'see_fields'} : error),
        });
    };

    const send = async (values) => {
        progress.current = 'sending';
        try {
            const input = checkInput(typeof schema === 'function' ? schema(values) : schema, toInput(values));
            submission.current ??= newSubmission();
            const {current} = submission;
            const sent = withRetryPrompt(() => onSubmit(input, current, values));
            const {result, warning} = await sent.then((reply) => ({result: reply}), settleForEarlierTry);
            startOver();
            progress.current = 'saved';
            await onDone?.(result);
            // Last, or the "Saved" of `onDone` would take its place.
            if (warning) showFailure(warning);
        } catch (error) {
            showError(error);
        } finally {
            progress.current = 'editing';
        }
    };

    const submit = () => {
        if (progress.current !== 'editing') return undefined;
        form.clearErrors();
        return form.handleSubmit(send)();
    };

    return {
        ...form,
        submit,
        /** What is submitted next is a new thing, and no retry. */
        startOver,
        isDirty,
        isSubmitting,
        error: errors.root?.message,
        /** Whether leaving now would lose something. */
        hasUnsaved: () => isDirty && progress.current !== 'saved',
    };
};
