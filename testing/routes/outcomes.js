/**
 * What each caller should get from a route: a refusal's status, `OK`, or `EMPTY` for a list that
 * answers without the record in question.
 *
 * - `owner`: the instructor whose record it is; `removed`: the same person after removal
 * - `colleague`: another instructor; `waiting`: someone not yet admitted
 * - `stranger`: another academy's director; `nobody`: no token
 */
export const OK = 'ok';
export const EMPTY = 'empty';

const OUTSIDE = {nobody: 401, waiting: 403, removed: 403};

export const ANYONE = {nobody: OK, waiting: OK, stranger: OK, colleague: OK, director: OK, owner: OK, removed: OK};
export const SIGNED_IN = {...ANYONE, nobody: 401};

/** Routes that name no record, which a stranger uses in their own academy. */
export const STAFF = {...ANYONE, ...OUTSIDE};
export const DIRECTORS = {...STAFF, colleague: 403, owner: 403};

export const SHARED_RECORD = {...STAFF, stranger: 404};
export const OWN_RECORD = {...SHARED_RECORD, colleague: 403};
export const DIRECTORS_RECORD = {...OWN_RECORD, owner: 403};
export const OWNERS_STEP = {...OWN_RECORD, director: 403};
/** The body names an instructor, whom a stranger cannot assign. */
export const ASSIGNING = {...DIRECTORS, stranger: 400};

export const SHARED_LIST = {...STAFF, stranger: EMPTY};
export const OWN_LIST = {...SHARED_LIST, colleague: EMPTY};
export const DIRECTORS_LIST = {...DIRECTORS, stranger: EMPTY};
export const PERSONAL_LIST = {...OWN_LIST, director: EMPTY};

/** Contracts, work records and statements stay readable after removal. */
export const kept = (outcomes) => ({...outcomes, removed: OK});
