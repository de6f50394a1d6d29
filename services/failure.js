/** Why something failed, by a code of the error catalogue or of `failures` in the locales. */
export class Failure extends Error {
    constructor(code, {status, details, cause} = {}) {
        super(code, {cause});
        this.code = code;
        this.status = status;
        this.details = details;
    }
}

export const isUnreachable = (error) => ['offline', 'timeout', 'bad_reply'].includes(error.code);

/** The server read the request and said no; sending it again would not help. */
export const isRefusal = (error) =>
    error.status >= 400 && error.status < 500 && ![401, 408, 429].includes(error.status) && error.code !== 'bad_reply';
