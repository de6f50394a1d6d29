/** Runs the mail tests against Dovecot over TLS. Node reads its extra authorities at start, so they get a process of their own. */
import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const folder = mkdtempSync(path.join(tmpdir(), 'academy-certificate-'));
const [certificate, key] = ['certificate.pem', 'key.pem'].map((name) => path.join(folder, name));
try {
    const request = 'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
    execFileSync('openssl', [...request.split(' '), '-out', certificate, '-keyout', key], {stdio: 'pipe'});
    const {status} = spawnSync(process.execPath, ['--test', 'api/features/parents/__tests__/dovecot.check.js'], {
        stdio: 'inherit',
        env: {...process.env, NODE_EXTRA_CA_CERTS: certificate, TEST_TLS_KEY: key},
    });
    process.exitCode = status ?? 1;
} finally {
    rmSync(folder, {recursive: true});
}
