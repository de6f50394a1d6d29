/** Tells a person's mail from a machine's. Many mail servers follow no standard in this, so several signs count. */
const MOST_REPORT_BYTES = 256 * 1024;

const MAIL_SYSTEM = [
    /^content-type:\s*multipart\/report/im,
    /^from:.*\b(mailer.?daemon|post.?master)\b/im,
    /^x-failed-recipients:/im,
];
const NO_RETURN_PATH = /^(return-path|from):\s*<(mailer-daemon)?>/im;
const AUTOMATIC = [
    NO_RETURN_PATH,
    /^auto-submitted:(?!\s*no\b)/im,
    /^(x-autoreply|x-autorespond|x-auto-response-suppress):/im,
    /^precedence:\s*auto.?reply/im,
];
const AUTOMATIC_SUBJECT =
    /^[[(]?(auto(matic)?[ -]?(reply|response)|out of office|(부재중 ?)?자동 ?(회신|응답|답장)) ?[:\])]/i;

const QUOTES_HEADERS = /^\W{0,8}message-id:/im;
const RECEIPT_OR_COMPLAINT = /report-type="?(disposition-notification|feedback-report)/i;
const DELAY_SUBJECT = /\b(delay|warning)|지연/i;

/** A report in the standard form says what happened. Of any other, only a delay is no failure. */
const isFailure = (subject, report) => {
    const actions = report.match(/^action: *\w+/gim);
    return actions ? actions.some((action) => /fail|expired/i.test(action)) : !DELAY_SUBJECT.test(subject);
};

/** The body as it came, too, since a bounce's MIME is often broken. */
const reportOf = ({text, attachments}, source) => {
    const enclosed = attachments.filter(({contentType}) => /^(message|text)\//.test(contentType));
    const [raw, ...parts] = [source, ...enclosed.map(({content}) => content)].map((bytes) =>
        bytes.toString('latin1', 0, MOST_REPORT_BYTES),
    );
    return [text, ...parts, raw.slice(raw.search(/\n\r?\n/))].join('\n');
};

/** `origin` is 'person', 'bounce' or 'machine'. `report` is the text in which a bounce names the mail that failed. */
export const originOf = (mail, source) => {
    const {headerLines, from, subject = ''} = mail;
    const headers = headerLines.map(({line}) => line.replace(/\s+/g, ' ')).join('\n');
    const has = (...signs) => signs.some((sign) => sign.test(headers));
    if (AUTOMATIC_SUBJECT.test(subject) || has(RECEIPT_OR_COMPLAINT)) return {origin: 'machine'};

    const report = reportOf(mail, source);
    // An out-of-office reply has no return path either, but it quotes no headers.
    if (has(...MAIL_SYSTEM) || (has(NO_RETURN_PATH) && QUOTES_HEADERS.test(report)))
        return {origin: isFailure(subject, report) ? 'bounce' : 'machine', report};
    return {origin: has(...AUTOMATIC) || !from?.value[0]?.address ? 'machine' : 'person'};
};
