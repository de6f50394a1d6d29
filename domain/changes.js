/** How forms and the server compare what a user saw, what they want, and what is there. */
const isRecord = (value) => typeof value === 'object' && value !== null && !Array.isArray(value);

const mapValues = (record, change) =>
    Object.fromEntries(Object.entries(record).map(([key, value]) => [key, change(value, key)]));

/** Whether `present` has all that `seen` names. Null, a missing value and empty text are alike. */
export const agrees = (seen, present) => {
    if (Array.isArray(seen))
        return (
            Array.isArray(present) &&
            seen.length === present.length &&
            seen.every((item, i) => agrees(item, present[i]))
        );
    if (isRecord(seen))
        return (
            isRecord(present) &&
            Object.entries(seen).every(([key, value]) => value === undefined || agrees(value, present[key]))
        );
    return (seen ?? '') === (present ?? '');
};

/** The fields of `after` that differ from any of `befores`. A nested record gives only its changed fields, a list all of itself. */
export const changesOf = (after, ...befores) =>
    Object.fromEntries(
        Object.entries(after).flatMap(([key, value]) => {
            const earlier = befores.map((before) => before?.[key]);
            if (earlier.every((other) => agrees(value, other) && agrees(other, value))) return [];
            return [[key, isRecord(value) ? changesOf(value, ...earlier) : value]];
        }),
    );

/** What `record` holds in the fields that `changes` names. */
export const valuesUnder = (changes, record) =>
    mapValues(changes, (value, key) => (isRecord(value) ? valuesUnder(value, record?.[key]) : (record?.[key] ?? null)));

/**
 * Each value as `schema` reads its field, where it can. An instant's zone then makes no difference, and
 * neither does a sub-item's check.
 */
export const readAs = (schema, values) =>
    mapValues(values, (value, field) => {
        const result = schema?.shape[field]?.safeParse(value);
        return result?.success ? result.data : value;
    });

const leavesOf = (values, prefix = '') =>
    Object.entries(values).flatMap(([key, value]) =>
        isRecord(value) ? leavesOf(value, `${prefix}${key}.`) : [[prefix + key, value]],
    );

/** `[path, present value]` where someone else changed an `expected` value: it is none that the sender's `tries` asked for. */
export const clashesOf = (schema, {expected, present, tries}) => {
    const [now, ...known] = [present, expected, ...tries].map((values) => new Map(leavesOf(readAs(schema, values))));
    return [...known[0].keys()]
        .filter((path) => !known.some((values) => values.has(path) && agrees(values.get(path), now.get(path))))
        .map((path) => [path, now.get(path)]);
};
