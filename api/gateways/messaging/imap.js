import {channelFailure, isTlsFault, isUnreachable} from './failures.js';
import {readMail} from './readMail.js';

// Words can follow a photo, so a mail is read whole. Few providers take a larger one than this.
const MOST_BYTES = 50 * 1024 * 1024;
const MAILS_PER_READ = 200;

const reasonFor = (error) => {
    if (error.authenticationFailed) return 'channel_login';
    if (isTlsFault(error)) return 'channel_insecure';
    if (isUnreachable(error)) return 'channel_unreachable';
    return /TIMEOUT/.test(error.code) ? 'channel_timeout' : 'channel_error';
};

const explained = (step) =>
    step.catch((error) => {
        throw channelFailure(reasonFor(error), error.serverResponseCode ?? error.code);
    });

/** Reads INBOX without changing it, so people can use the same mailbox. */
export const openImap = ({host, port, encryption, auth, timeoutMs}) => {
    const withInbox = async (work) => {
        const {ImapFlow} = await import('imapflow');
        const client = new ImapFlow({
            host,
            port,
            auth,
            secure: encryption === 'tls',
            doSTARTTLS: encryption === 'starttls',
            logger: false,
            disableAutoIdle: true,
            connectionTimeout: timeoutMs,
            greetingTimeout: timeoutMs,
            socketTimeout: 3 * timeoutMs,
        });
        // A broken connection also fails its command; an unheard `error` event would end the process.
        client.on('error', () => {});
        try {
            await explained(client.connect());
            const result = await work(client, await explained(client.mailboxOpen('INBOX', {readOnly: true})));
            await client.logout().catch(() => {});
            return result;
        } finally {
            client.close();
        }
    };

    const read = ({since, cursor}, take) =>
        withInbox(async (client, {uidValidity, uidNext}) => {
            // UIDs count only within one mailbox and UIDVALIDITY. Elsewhere, the date says where to start.
            const mailbox = `${auth.user} ${host} ${uidValidity}`;
            const after = cursor?.mailbox === mailbox ? cursor.uid : undefined;
            const query = after === undefined ? {since: new Date(since)} : {uid: `${after + 1}:*`};
            const found = await explained(client.search(query, {uid: true}));
            if (!found) throw channelFailure('channel_error', 'SEARCH');

            // `n:*` also matches the newest mail when that is below n.
            const uids = found
                .filter((uid) => uid > (after ?? 0))
                .sort((a, b) => a - b)
                .slice(0, MAILS_PER_READ);
            for (const uid of uids) {
                const mail = await explained(
                    client.fetchOne(
                        String(uid),
                        {internalDate: true, size: true, source: {maxLength: MOST_BYTES}},
                        {uid: true},
                    ),
                );
                // One mail that cannot be parsed must not hold up those behind it.
                const item =
                    mail?.source && (await readMail(mail.source, {isCut: mail.size > MOST_BYTES}).catch(() => null));
                if (!mail && !client.usable) throw channelFailure('channel_error', 'FETCH');
                if (item) await take([{...item, at: Number(mail.internalDate) || Date.parse(since)}]);
            }
            return {mailbox, uid: uids.at(-1) ?? after ?? (uidNext ? uidNext - 1 : undefined)};
        });

    return {check: () => withInbox(() => {}), read};
};
