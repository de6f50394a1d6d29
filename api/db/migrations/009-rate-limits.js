// rate-limiter-flexible's own columns, in its order. Only PostgreSQL servers count here.
export const up = ({table}) => table('rate_limits', {key: 'text', points: 'int', expire: 'int?'}, {key: ['key']});
