import {Refusal} from '../../../domain/errors/index.js';

const NOT_FOUND = ['EDNS', 'ENOTFOUND', 'EAI_AGAIN', 'UND_ERR_CONNECT_TIMEOUT'];

/** No connection was made, so nothing can have been sent. Node reports several addresses' errors as one. */
export const isUnreachable = (error) =>
    error.syscall === 'connect' || NOT_FOUND.includes(error.code) || Boolean(error.errors?.every(isUnreachable));

export const isTlsFault = (error) =>
    error.code === 'ETLS' || Boolean(error.tlsFailed) || /certificate|SSL routines/i.test(error.message);

/** A server's own words can quote an address or a text, so only its code is kept, for the log. */
export const channelFailure = (code, cause) => new Refusal(code, {cause});
