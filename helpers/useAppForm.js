import {useRef} from 'react';
import {useForm} from 'react-hook-form';
import {checkInput} from '@/domain/inputs/check';
import {withRetryPrompt} from '@/stores/feedback';
import {formatError} from './format';

const asIs = (values) => values;

/**
 * A form whose rules are a schema of domain/inputs, the same one that the server checks.
 * - `toInput(values)` shapes the fields into the request, and `fieldOf(path)` names the field for a
 *   path of the request, where the two differ;
 * - `schema` may be a function of the values;
 * - `onSubmit(input, values)` gets the clean request; `onDone(result)` runs once it has succeeded.
 * A refusal shows at its field, or else above the submit button, and nothing typed is lost.
 */
export const useAppForm = ({defaults, schema, toInput = asIs, fieldOf = asIs, onSubmit, onDone}) => {
    const form = useForm({defaultValues: defaults});
    const {isDirty, isSubmitting, errors} = form.formState;
    const progress = useRef('editing');

    const showError = (error) => {
        const problems = Object.entries(error.details?.fields ?? {}).map(([path, problem]) => [fieldOf(path), problem]);
        const placed = problems.filter(([name]) => form.getValues(name) !== undefined);
        placed.forEach(([name, problem]) =>
            form.setError(name, {message: formatError({code: problem.code, details: problem})}),
        );
        form.setError('root', {message: formatError(placed.length ? {code: 'see_fields'} : error)});
    };

    const send = async (values) => {
        progress.current = 'sending';
        try {
            const input = checkInput(typeof schema === 'function' ? schema(values) : schema, toInput(values));
            const result = await withRetryPrompt(() => onSubmit(input, values));
            progress.current = 'saved';
            await onDone?.(result);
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
        isDirty,
        isSubmitting,
        error: errors.root?.message,
        /** Whether leaving now would lose something. */
        hasUnsaved: () => isDirty && progress.current !== 'saved',
    };
};
