import {setImmediate as endOfTurn} from 'node:timers/promises';

// A read waits for those ahead of it on its connection.
const READS_PER_CONNECTION = 8;

/**
 * Gives a `query` for short reads, over a pool in pipeline mode. The reads of one event-loop turn share a connection
 * and are sent without waiting for each other, so that neither side has to be woken for each.
 */
export const sharedReads = (pool) => {
    let open = null;

    const borrow = () => {
        const loan = {client: pool.connect(), reads: []};
        const giveBack = async (client) => {
            await endOfTurn();
            if (open === loan) open = null;
            const outcomes = await Promise.allSettled(loan.reads);
            client.release(outcomes.some(({status}) => status === 'rejected'));
        };
        // Where there is no connection to be had, each read fails with that.
        loan.client.then(giveBack, () => open === loan && (open = null));
        return loan;
    };

    return (config, values) => {
        if (!open || open.reads.length === READS_PER_CONNECTION) open = borrow();
        const read = open.client.then((client) => client.query(config, values));
        open.reads.push(read);
        return read;
    };
};
