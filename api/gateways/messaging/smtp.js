import {channelFailure, isTlsFault, isUnreachable} from './failures.js';

const reasonFor = (error, otherwise) => {
    if (error.code === 'EAUTH' || error.responseCode === 530) return 'channel_login';
    if (error.responseCode && error.command === 'RCPT TO')
        return error.responseCode >= 500 ? 'send_refused' : 'channel_error';
    if (isTlsFault(error)) return 'channel_insecure';
    if (error.responseCode) return 'channel_error';
    if (isUnreachable(error) || /^(Connection timeout|Greeting never received)/.test(error.message))
        return 'channel_unreachable';
    return otherwise;
};

export const openSmtp = ({host, port, encryption, auth, from, timeoutMs}) => {
    const withTransport = async (work, otherwise) => {
        const {default: nodemailer} = await import('nodemailer');
        const transport = nodemailer.createTransport({
            host,
            port,
            auth,
            secure: encryption === 'tls',
            requireTLS: encryption === 'starttls',
            ignoreTLS: encryption === 'none',
            dnsTimeout: timeoutMs,
            connectionTimeout: timeoutMs,
            greetingTimeout: timeoutMs,
            socketTimeout: 3 * timeoutMs,
        });
        try {
            await work(transport);
        } catch (error) {
            throw channelFailure(reasonFor(error, otherwise), error.responseCode ?? error.code);
        }
    };

    return {
        check: () => withTransport((transport) => transport.verify(), 'channel_timeout'),
        async send({id, to, fromName, subject, text}) {
            const mail = {
                messageId: `<${id}@${from.split('@').pop()}>`,
                from: {name: fromName, address: from},
                to: {name: '', address: to},
                subject,
                text,
            };
            await withTransport((transport) => transport.sendMail(mail), 'send_unconfirmed');
            return 'sent';
        },
    };
};
