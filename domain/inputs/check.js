import {describeError, Refusal} from '../errors/index.js';

const MOST_REPORTED = 20;

const problemOf = (issue) => {
    switch (issue.code) {
        case 'custom':
            return issue.params ?? {code: 'invalid'};
        case 'too_big':
            return {code: {string: 'too_long', array: 'too_many'}[issue.origin] ?? 'too_big', max: issue.maximum};
        case 'too_small':
            if (issue.origin === 'array') return {code: 'choose_one'};
            if (issue.origin !== 'string') return {code: 'too_small', min: issue.minimum};
            return issue.minimum === 1 ? {code: 'required'} : {code: 'too_short', min: issue.minimum};
        case 'unrecognized_keys':
            return {code: 'unknown_field'};
        default:
            return {code: (issue.input ?? '') === '' ? 'required' : 'invalid'};
    }
};

const fieldOf = (issue) => [...issue.path, ...(issue.keys?.slice(0, 1) ?? [])].join('.') || 'body';

/** Returns the clean value, or throws a Refusal with the first problem of each field. */
export const checkInput = (schema, value) => {
    const result = schema.safeParse(value, {reportInput: true});
    if (result.success) return result.data;

    const problems = new Map();
    for (const issue of result.error.issues.slice(0, MOST_REPORTED)) {
        if (!problems.has(fieldOf(issue))) problems.set(fieldOf(issue), problemOf(issue));
    }
    const summary = [...problems]
        .map(([field, problem]) => `${field}: ${describeError(problem.code, problem)}`)
        .join(' ');
    throw new Refusal('invalid_input', {summary, fields: Object.fromEntries(problems)});
};
