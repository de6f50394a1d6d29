import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startMailServers} from '../../../../testing/channels/mailServers.js';
import {openImap} from '../imap.js';
import {readChannelSettings} from '../settings.js';
import {openSmtp} from '../smtp.js';

const CHANNEL_ACADEMY_ID = '01900000-0000-7000-8000-000000000000';
const MAIL = {CHANNEL_ACADEMY_ID, MAIL_FROM: 'a@example.com', MAIL_USER: 'a', MAIL_PASSWORD: 'secret'};
const SMS = {CHANNEL_ACADEMY_ID, SMS_GATEWAY_USER: 'a', SMS_GATEWAY_PASSWORD: 'secret'};

test('should encrypt mail unless its server is on this machine', () => {
    const cases = {
        'smtps://smtp.example.com': '465 tls',
        'smtp://smtp.example.com': '587 starttls',
        'smtp://192.168.0.2:25': '25 starttls',
        'smtp://127.0.0.1.example.com': '587 starttls',
        'smtp://localhost:2525': '2525 none',
        'smtp://[::1]:25': '25 none',
    };
    for (const [SMTP_URL, expected] of Object.entries(cases)) {
        const {port, encryption} = readChannelSettings({...MAIL, SMTP_URL}).smtp;
        assert.equal(`${port} ${encryption}`, expected, SMTP_URL);
    }
    assert.equal(readChannelSettings({...MAIL, IMAP_URL: 'imaps://imap.example.com'}).imap.port, 993);
});

test('should give no password to a mail server that will not encrypt', async (t) => {
    const mail = await startMailServers();
    t.after(mail.close);
    const {smtp, imap} = readChannelSettings({CHANNEL_ACADEMY_ID, ...mail.env});
    for (const encryption of ['starttls', 'tls']) {
        const options = {encryption, timeoutMs: 10_000};
        await assert.rejects(openSmtp({...smtp, ...options}).check(), {code: 'channel_insecure'});
        await assert.rejects(openImap({...imap, ...options}).check(), {code: 'channel_insecure'});
    }
    assert.deepEqual(mail.logins, []);
});

test('should name a bad or missing setting, and never its value', () => {
    const cases = [
        [
            {...MAIL, CHANNEL_ACADEMY_ID: '', SMTP_URL: 'smtps://example.com'},
            'CHANNEL_ACADEMY_ID: is needed with SMTP_URL',
        ],
        [{CHANNEL_ACADEMY_ID: 'Sample Academy'}, 'CHANNEL_ACADEMY_ID: must be the ID that Academy settings shows'],
        [{...MAIL, SMTP_URL: 'smtp.example.com:465'}, 'SMTP_URL: must be an address like smtps://smtp.example.com'],
        [
            {...MAIL, IMAP_URL: 'imaps://a:secret@example.com'},
            'IMAP_URL: must hold no user or password; those have their own settings',
        ],
        [{...MAIL, MAIL_FROM: 'academy'}, 'MAIL_FROM: must be an e-mail address'],
        [{...MAIL, MAIL_PASSWORD: ''}, 'MAIL_PASSWORD: is needed with MAIL_USER'],
        [
            {...SMS, SMS_GATEWAY_URL: 'http://sms.example.com'},
            'SMS_GATEWAY_URL: must use https:// unless the phone is on a private network',
        ],
        [
            {...SMS, SMS_GATEWAY_URL: '192.168.0.20:8080'},
            'SMS_GATEWAY_URL: must be an address like http://192.168.0.20:8080',
        ],
    ];
    for (const [env, message] of cases) assert.throws(() => readChannelSettings(env), {message});
    for (const url of ['http://192.168.0.20:8080', 'http://100.101.1.2:8080', 'https://example.com/phone'])
        assert.equal(readChannelSettings({...SMS, SMS_GATEWAY_URL: `${url}/`}).sms.url, url);
});
