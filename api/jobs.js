/**
 * Runs background jobs. A job is `{name, everyMs, create(services)}`, where `create` gives the
 * function to run; that gets an AbortSignal, raised at shutdown. A job never overlaps itself,
 * and one that keeps failing in the same way is logged once.
 */
export const createJobs = (jobs, services) => {
    const stopping = new AbortController();
    const entries = jobs.map((job) => ({...job, work: job.create(services), turn: Promise.resolve()}));

    const run = (entry) => {
        const result = entry.turn.then(() => (stopping.signal.aborted ? undefined : entry.work(stopping.signal)));
        entry.turn = result.catch(() => {});
        return result;
    };

    const repeat = async (entry) => {
        try {
            await run(entry);
            if (entry.failure) services.log.info({job: entry.name}, 'A background job works again');
            entry.failure = null;
        } catch (err) {
            if (entry.failure !== String(err)) services.log.error({err, job: entry.name}, 'A background job failed');
            entry.failure = String(err);
        }
        if (!stopping.signal.aborted) entry.timer = setTimeout(repeat, entry.everyMs, entry);
    };

    return {
        start: () => entries.forEach(repeat),
        runNow: (name) => run(entries.find((entry) => entry.name === name)),
        async stop() {
            stopping.abort();
            entries.forEach((entry) => clearTimeout(entry.timer));
            await Promise.all(entries.map((entry) => entry.turn));
        },
    };
};
