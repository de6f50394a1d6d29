import {DAY} from '../../../domain/time.js';
import {purge} from '../../purge.js';
import {TOKEN_IDLE_MS} from './sessions.js';

const forgetPushTokens = (_sessionIds, {transact}) =>
    transact([], ({db}) =>
        db
            .deleteFrom('push_tokens')
            .where(({not, exists, selectFrom}) =>
                not(exists(selectFrom('sessions').select('id').whereRef('id', '=', 'push_tokens.sessionId'))),
            )
            .execute(),
    );

export default [
    purge({
        name: 'idle tokens',
        table: 'sessions',
        column: 'usedAt',
        age: TOKEN_IDLE_MS,
        after: forgetPushTokens,
    }),
    purge({name: 'old reset codes', table: 'reset_codes', key: 'userId', column: 'createdAt', age: DAY}),
];
