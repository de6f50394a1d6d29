/** Our mail's Message-ID is its delivery's id at the sender's domain. */
const OWN_ID = /<([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})@/g;
const MOST_REFERENCES = 50;

const idsIn = (...headers) => [...headers.flat().join(' ').matchAll(OWN_ID)].map((match) => match[1]);

const bouncedId = (mail) => {
    const parts = (type) =>
        mail.attachments
            .filter((part) => type.test(part.contentType))
            .map((part) => part.content)
            .join('\n');
    if (!/^Action:\s*failed/im.test(parts(/delivery-status$/))) return undefined;
    const original = /^Message-ID:\s*(<[^>]+>)/im.exec(parts(/rfc822/));
    return idsIn(original?.[1], mail.inReplyTo)[0];
};

const isAutomatic = (mail) => !/^no\b/i.test(String(mail.headers.get('auto-submitted') ?? 'no'));

const textOf = (mail) => {
    const files = mail.attachments
        .filter((part) => !part.related)
        .map((part) => `[${part.filename ?? part.contentType}]`);
    return [mail.text?.trim(), ...files].filter(Boolean).join('\n') || (mail.subject ?? '');
};

/**
 * A raw mail as an inbox item: a reply `{key, from, text, answers}`, where `answers` are the deliveries
 * that it names, nearest first; a bounce `{key, bounced}`; or null for what no person wrote.
 */
export const readMail = async (source) => {
    const {simpleParser} = await import('mailparser');
    const mail = await simpleParser(source, {keepDeliveryStatus: true, skipTextToHtml: true, skipImageLinks: true});
    const from = mail.from?.value[0]?.address?.toLowerCase();
    const key = mail.messageId ? `${from} ${mail.messageId}` : source;

    if (mail.headers.get('content-type')?.value.toLowerCase() === 'multipart/report') {
        const bounced = bouncedId(mail);
        return bounced ? {key, bounced} : null;
    }
    if (!from || isAutomatic(mail)) return null;
    const answers = idsIn(mail.references, mail.inReplyTo).reverse().slice(0, MOST_REFERENCES);
    return {key, from, text: textOf(mail), answers};
};
