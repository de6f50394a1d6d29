/** A route's pattern, since a path or a query can hold what a user typed. */
export const routeOf = (req) =>
    `${req.method} ${/^\/app\b/.test(req.originalUrl) ? '/app' : (req.route?.path ?? '(no route)')}`;

/** Logs one line a request, which names no person. A request that its sender gave up has no status. */
export const logRequests = (log) => (req, res, next) => {
    const started = performance.now();
    res.on('close', () =>
        log.info(
            {
                route: routeOf(req),
                status: res.headersSent ? res.statusCode : undefined,
                code: res.writableFinished ? res.locals.code : 'abandoned',
                ms: Math.round(performance.now() - started),
                academyId: res.locals.academyId,
            },
            'Request',
        ),
    );
    next();
};
