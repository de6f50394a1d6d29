import {Refusal} from '../../domain/errors/index.js';

export const isDirector = (caller) => caller.role === 'director';

export const allow = (isAllowed, code = 'forbidden') => {
    if (!isAllowed) throw new Refusal(code);
};

const requireStaff = (caller) =>
    allow(caller.status === 'active', caller.status === 'invited' ? 'not_admitted' : 'removed');

/** Who may call a route, by the name in its `access`. A `public` route has no caller. */
export const ACCESS = {
    /** Anyone with a token. */
    signedIn: () => {},
    /** Active or removed staff: for reading one's own contracts, records and statements. */
    everStaff: (caller) => allow(caller.joinedAt, 'not_admitted'),
    staff: requireStaff,
    director: (caller) => {
        requireStaff(caller);
        allow(isDirector(caller));
    },
};
