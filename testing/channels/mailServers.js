import {once} from 'node:events';
import hoodiecrow from 'hoodiecrow-imap';
import {simpleParser} from 'mailparser';
import MailComposer from 'nodemailer/lib/mail-composer';
import {SMTPServer} from 'smtp-server';

const ADDRESS = 'academy@example.com';
const PASSWORD = 'sample p@ss/word';

const listenOn = async (server) => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    return server.address().port;
};

export const smtpError = (responseCode) => Object.assign(new Error('Refused'), {responseCode});

/** A raw mail to the academy, from nodemailer's message fields. */
export const composeMail = (fields) => new MailComposer({to: ADDRESS, ...fields}).compile().build();

/**
 * An SMTP and an IMAP server on loopback. With `tls`, a key and a certificate, SMTP is encrypted.
 * `sent` collects what SMTP took, parsed, and nothing is passed on.
 * `hooks.onRecipient(address)` and `hooks.onMail(mail)` can throw or stall.
 */
export const startMailServers = async ({clock = Date.now, tls} = {}) => {
    const sent = [];
    const logins = [];
    const hooks = {};
    const answer = (work, done) => work().then(() => done(), done);

    const smtp = new SMTPServer({
        ...(tls && {secure: true, ...tls}),
        disabledCommands: ['STARTTLS'],
        allowInsecureAuth: true,
        disableReverseLookup: true,
        closeTimeout: 1,
        onAuth({username, password}, _session, done) {
            logins.push(username);
            if (username === ADDRESS && password === PASSWORD) done(null, {user: username});
            else done(smtpError(535));
        },
        onRcptTo: ({address}, _session, done) => answer(async () => hooks.onRecipient?.(address), done),
        onData: (stream, {envelope}, done) =>
            answer(async () => {
                const mail = {...(await simpleParser(stream)), recipients: envelope.rcptTo.map(({address}) => address)};
                sent.push(mail);
                await hooks.onMail?.(mail);
            }, done),
    }).on('error', () => {});
    const imap = hoodiecrow({users: {[ADDRESS]: {password: PASSWORD}}});
    const inbox = imap.getMailbox('INBOX');

    /** Puts a raw mail, a Buffer or a string, in the academy's inbox. */
    const deliver = (raw, at = clock()) =>
        imap.appendMessage(inbox, [], new Date(at), Buffer.from(raw).toString('binary'));

    return {
        env: {
            SMTP_URL: `${tls ? 'smtps' : 'smtp'}://127.0.0.1:${await listenOn(smtp.server)}`,
            IMAP_URL: `imap://127.0.0.1:${await listenOn(imap.server)}`,
            MAIL_FROM: ADDRESS,
            MAIL_USER: ADDRESS,
            MAIL_PASSWORD: PASSWORD,
        },
        sent,
        logins,
        hooks,
        inbox,
        deliver,
        receive: async (fields) => deliver(await composeMail(fields)),
        /** What a server does when it rebuilds a mailbox: new UIDs under a new UIDVALIDITY. */
        renumber() {
            inbox.messages.forEach((message, index) => (message.uid = index + 1));
            Object.assign(inbox, {uidvalidity: inbox.uidvalidity + 1, uidnext: inbox.messages.length + 1});
        },
        close: () => Promise.all([smtp, imap].map((server) => new Promise((resolve) => server.close(resolve)))),
    };
};
