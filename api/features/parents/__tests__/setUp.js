import {createAcademy} from '../../../../testing/academy.js';
import {backendFor} from '../../../../testing/backend.js';
import {connectChannels, exchangeMessages, startLocalChannels} from '../../../../testing/channels/index.js';
import {addParent, threadOf} from '../../../../testing/parents.js';

export const stall = () => new Promise(() => {});

/** An academy with one parent, connected to local mail servers and the SMS stand-in. */
export const setUp = async (t, options) => {
    const backend = await backendFor(t, options);
    const academy = await createAcademy(backend.url);
    let clockError = 0;
    const trueTime = () => backend.services.clock() - clockError;
    const local = await startLocalChannels(academy.director.academy.id, {clock: trueTime});
    t.after(local.close);
    const connect = (changes, settings) => connectChannels(backend, {...local.env, ...changes}, settings);
    connect();
    const parent = await addParent(academy.instructor);
    const thread = (contact = parent) => threadOf(academy.director, contact);

    return {
        ...academy,
        ...local,
        backend,
        parent,
        connect,
        thread,
        exchange: () => exchangeMessages(backend),
        pass: (ms) => backend.setTime(backend.services.clock() + ms),
        /** Sets the server's clock this far from the true time, which the phone and the mailbox keep. */
        misset(ms) {
            backend.jumpClock(trueTime() + ms);
            clockError = ms;
        },
        rowsOf: (table) => backend.services.database.read.selectFrom(table).selectAll().execute(),
        /** Each message's failure, or else its status. */
        states: async (contact) => (await thread(contact)).map(({status, failure}) => failure ?? status),
        replies: async (contact) =>
            (await thread(contact)).filter(({direction}) => direction === 'in').map(({body}) => body),
    };
};
