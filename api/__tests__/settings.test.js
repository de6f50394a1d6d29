import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {backendFor} from '../../testing/backend.js';
import {linkTo} from '../http/links.js';
import {readSettings} from '../settings.js';

/** Uses up one caller's guesses through a proxy on loopback, then gives the status for other forwarded addresses. */
const statusesBehind = async (t, TRUST_PROXY, ...others) => {
    const {anonymous} = await backendFor(t, {env: {TRUST_PROXY}});
    const guess = async (from) =>
        (
            await anonymous.send(
                'POST',
                '/auth/login',
                {email: 'kim@example.com', password: 'a guess'},
                {'x-forwarded-for': from},
            )
        ).status;
    for (let i = 0; i < 10; i += 1) await guess('203.0.113.1');
    return Promise.all(others.map(guess));
};

describe('TRUST_PROXY', () => {
    for (const value of ['1', 'loopback', ' Localhost ', '127.0.0.1', '10.0.0.0/8, 127.0.0.1 ::1']) {
        it(`should count by the address that the proxy saw, given "${value}"`, async (t) => {
            assert.deepEqual(await statusesBehind(t, value, '203.0.113.2', '198.51.100.9, 203.0.113.1'), [401, 429]);
        });
    }

    for (const value of ['', '0', 'false', '10.0.0.5']) {
        it(`should ignore the header of a caller that is no proxy, given "${value}"`, async (t) => {
            assert.deepEqual(await statusesBehind(t, value, '203.0.113.2'), [429]);
        });
    }

    it('should refuse values that trust everyone, and ones that mean nothing', () => {
        const unsafe = [
            'true',
            '*',
            '0.0.0.0/0',
            '::/0',
            '0.0.0.0/1,128.0.0.0/1',
            '::ffff:0:0/96',
            '0:0:0:0:0:ffff:0:0/96',
            '2000::/3',
            '99',
        ];
        for (const TRUST_PROXY of [...unsafe, '-1', 'nginx', '10.0.0.0/33', '10.0.0', '10.0.0.1/8/8'])
            assert.throws(() => readSettings({TRUST_PROXY}), /TRUST_PROXY: must name your own proxies/, TRUST_PROXY);
    });
});

describe('PUBLIC_URL', () => {
    const linkWith = (PUBLIC_URL) => linkTo({settings: readSettings({PUBLIC_URL})}, '/app/');

    it('should give the same link however the address is pasted, and none without one', () => {
        for (const pasted of [
            'https://staff.example.com',
            ' HTTPS://Staff.example.com:443/ ',
            'https://staff.example.com/app/',
        ])
            assert.equal(linkWith(pasted), 'https://staff.example.com/app/');
        assert.equal(linkWith('http://192.168.0.7:4000'), 'http://192.168.0.7:4000/app/');
        assert.equal(linkWith(''), null);
    });

    it('should refuse an address at which the app cannot be', () => {
        for (const wrong of [
            'staff.example.com',
            'example.com:4000',
            'https://example.com/staff',
            'https://me:pw@example.com',
        ])
            assert.throws(() => linkWith(wrong), /PUBLIC_URL: must be like/, wrong);
    });
});

describe('an academy’s limits', () => {
    it('should name a setting that is wrong', () => {
        for (const [name, value] of Object.entries({
            UPLOAD_MB_PER_DAY: '1GB',
            DISK_RESERVE_MB: '-1',
            NEW_ACADEMIES: 'no',
        }))
            assert.throws(() => readSettings({[name]: value}), new RegExp(`${name}: `));
    });
});
