import {useEffect, useEffectEvent, useRef} from 'react';
import {agrees, changesOf, clashesOf, valuesUnder} from '@/domain/changes';
import {Refusal} from '@/domain/errors';
import {savedBefore} from '@/stores/queries';
import {useAppForm} from './useAppForm';
import {useValueText} from './useValueText';

const asIs = (values) => values;
const isEmpty = (values) => Object.keys(values).length === 0;
const where = (values, test) => Object.fromEntries(Object.entries(values).filter(([key, value]) => test(value, key)));

/**
 * `useAppForm` for a form that edits `record`, or without one creates from the values `blank`.
 * - `create(input, submission)` gets what `schema` gives. A field that is corrected after a lost reply becomes an
 *   edit of the record that the earlier try made, where `canCorrect(record)` and `editSchema` has the field.
 * - `update(id, changes, submission)` gets only what the user changed, checked by `editSchema`, with `expected`.
 *   `restsOn(record, changes)` gives other values that must still hold, such as the figures of an approval.
 * - `valuesOf(record)` gives the fields, and `toInput` must not throw. Until it is touched, the form follows `record`.
 * What someone else changed meanwhile shows at its field, in the words of `describe[path](value)` if there is one.
 */
export const useRecordForm = ({
    record,
    blank,
    valuesOf,
    schema,
    editSchema,
    toInput = asIs,
    create,
    update,
    canCorrect = () => true,
    restsOn,
    describe = {},
    ...options
}) => {
    const textOf = useValueText();
    const seen = useRef(record);
    // Edits that may have been saved, each `{values, changes}`.
    const tries = useRef([]);

    /** Fields that the user has not touched take the present values. */
    const rebase = (present) => {
        const before = valuesOf(seen.current);
        seen.current = {...seen.current, ...present};
        const typed = changesOf(form.getValues(), before, ...tries.current.map(({values}) => values));
        for (const earlier of tries.current)
            earlier.values = {...valuesOf(seen.current), ...changesOf(earlier.values, before)};
        form.reset(valuesOf(seen.current));
        form.reset({...valuesOf(seen.current), ...typed}, {keepDefaultValues: true});
    };

    const edit = async (changes, submission) => {
        if (isEmpty(changes)) return seen.current;
        const expected = {...valuesUnder(changes, seen.current), ...restsOn?.(seen.current, changes)};
        try {
            return await update(seen.current.id, {...changes, expected}, submission);
        } catch (error) {
            if (error.code !== 'changed') throw error;
            const present = error.details;
            const asked = [changes, ...tries.current.map((earlier) => earlier.changes)];
            const clashes = clashesOf(editSchema, {
                expected: where(expected, (_, field) => field in present),
                present,
                tries: asked,
            });
            if (!clashes.length) {
                const rest = where(changes, (value, field) => !agrees(value, present[field]));
                return update(seen.current.id, {...rest, expected: present}, submission);
            }
            rebase(present);
            const fields = clashes.map(([path, value]) => [
                path,
                {code: 'changed_to', value: (describe[path] ?? textOf)(value)},
            ]);
            throw new Refusal('changed', {fields: Object.fromEntries(fields)});
        }
    };

    const save = async (changes, submission, values) => {
        tries.current.push({values, changes});
        const saved = await edit(changes, submission).catch((error) => {
            if (error.status < 500) tries.current.pop();
            throw error;
        });
        [seen.current, tries.current] = [{...seen.current, ...saved}, []];
        return saved;
    };

    const corrections = useRef([]);

    const createOrCorrect = async (input, submission) => {
        const made = await create(input, submission).then(
            (saved) => ({record: saved, input}),
            (error) => (error.code === 'saved_before' && error.details) || Promise.reject(error),
        );
        const changes = changesOf(input, made.input, ...corrections.current);
        if (isEmpty(changes)) return made.record;
        if (!canCorrect(made.record) || !Object.keys(changes).every((field) => field in editSchema.shape))
            throw savedBefore(made);
        corrections.current.push(input);
        return update(made.record.id, {...changes, expected: valuesUnder(changes, made.record)}, submission);
    };

    const toChanges = (values) =>
        changesOf(
            toInput(values),
            toInput(valuesOf(seen.current)),
            ...tries.current.map((earlier) => toInput(earlier.values)),
        );

    const form = useAppForm({
        ...options,
        ...(record
            ? {defaults: valuesOf(record), schema: editSchema, toInput: toChanges, onSubmit: save}
            : {defaults: blank, schema, toInput, onSubmit: createOrCorrect}),
    });

    const follow = useEffectEvent(() => {
        if (form.isDirty || tries.current.length) return;
        if (!agrees(valuesOf(record), valuesOf(seen.current))) form.reset(valuesOf(record));
        seen.current = record;
    });
    useEffect(() => {
        if (record) follow();
    }, [record]);

    return form;
};
