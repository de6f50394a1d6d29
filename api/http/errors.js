import {Refusal} from '../../domain/errors/index.js';
import {LIMITS} from '../../domain/limits.js';
import {isDatabaseAway, isDiskFull} from '../db/faults.js';
import {routeOf} from './requestLog.js';

const refusalFor = (error) => {
    if (error instanceof Refusal) return error;
    if (error.type === 'entity.too.large') return new Refusal('body_too_large', {max: LIMITS.jsonBytes / 1024});
    if (error.status >= 400 && error.status < 500)
        return new Refusal(error.status === 404 ? 'not_found' : 'malformed_request');
    if (isDiskFull(error)) return new Refusal('disk_full');
    if (isDatabaseAway(error)) return new Refusal('database_unavailable');
    return new Refusal('internal');
};

export const answerErrors = (log) => (error, req, res, _next) => {
    const {status, code, message, details} = refusalFor(error);
    res.locals.code = code;
    if (status >= 500) log.error({err: error, route: routeOf(req)}, 'A request failed');
    if (res.headersSent) return res.destroy();
    if (status === 429) res.setHeader('Retry-After', details.minutes * 60);
    res.status(status).type('json').json({error: {code, message, details}});
};
