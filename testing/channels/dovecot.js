import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {chown, mkdtemp, readFile, rm, writeFile} from 'node:fs/promises';
import {createServer} from 'node:net';
import {tmpdir, userInfo} from 'node:os';
import path from 'node:path';
import {ImapFlow} from 'imapflow';
import {eventually} from '../eventually.js';

const freePorts = async (count) => {
    const servers = Array.from({length: count}, () => createServer().listen(0, '127.0.0.1'));
    await Promise.all(servers.map((server) => once(server, 'listening')));
    const ports = servers.map((server) => server.address().port);
    await Promise.all(servers.map((server) => once(server.close(), 'close')));
    return ports;
};

/** Dovecot serves no mail as root. */
const systemUser = () => {
    const name = process.getuid() === 0 ? 'nobody' : userInfo().username;
    const [uid, gid, group] = ['-u', '-g', '-gn'].map((flag) => String(execFileSync('id', [flag, name])).trim());
    return {name, group, uid: Number(uid), gid: Number(gid)};
};

const configOf = ({folder, user, ports, auth}) => `
base_dir = ${folder}/run
state_dir = ${folder}/state
log_path = ${folder}/log
mail_location = maildir:${folder}/mail
default_internal_user = ${user.name}
default_internal_group = ${user.group}
default_login_user = ${user.name}
protocols = imap
listen = 127.0.0.1
ssl = required
ssl_cert = <${folder}/cert
ssl_key = <${folder}/key
auth_failure_delay = 0
passdb {
  driver = passwd-file
  args = ${folder}/passwords
}
userdb {
  driver = static
  args = uid=${user.uid} gid=${user.gid} home=${folder}/${auth.user}
}
service anvil {
  chroot =
}
service imap-login {
  chroot =
  inet_listener imap {
    port = ${ports.starttls}
  }
  inet_listener imaps {
    port = ${ports.tls}
  }
}
`;

/**
 * Dovecot 2.3 on loopback, in a folder of its own, with one account `auth` and the `tls` key and certificate.
 * `withInbox(work)` gives `work` an IMAP client, as another mail program on that account.
 */
export const startDovecot = async ({auth, tls}) => {
    const folder = await mkdtemp(path.join(tmpdir(), 'academy-dovecot-'));
    const inFolder = (name) => path.join(folder, name);
    const user = systemUser();
    const [tlsPort, starttls] = await freePorts(2);
    const ports = {tls: tlsPort, starttls};
    const files = {
        ...tls,
        passwords: `${auth.user}:{PLAIN}${auth.pass}\n`,
        config: configOf({folder, user, ports, auth}),
    };
    for (const [name, content] of Object.entries(files)) await writeFile(inFolder(name), content);
    await chown(folder, user.uid, user.gid);

    const options = {
        uid: user.uid,
        gid: user.gid,
        cwd: folder,
        stdio: 'inherit',
        env: {PATH: '/usr/sbin:/usr/local/sbin'},
    };
    const server = spawn('dovecot', ['-F', '-c', inFolder('config')], options);
    const ended = once(server, 'exit').finally(() => rm(folder, {recursive: true, maxRetries: 5}));
    const isUp = eventually(
        async () => server.exitCode !== null || /starting up/.exec(await readFile(inFolder('log')))[0],
    );
    await Promise.race([isUp, ended.catch(() => {})]);
    if (server.exitCode !== null) throw new Error('Dovecot did not start. On Debian, install dovecot-imapd.');

    return {
        ports,
        async withInbox(work) {
            const client = new ImapFlow({host: '127.0.0.1', port: ports.tls, secure: true, auth, logger: false});
            await client.connect();
            await client.mailboxOpen('INBOX');
            return work(client).finally(() => client.logout());
        },
        /** What a restore of the mailbox does: a new UIDVALIDITY. */
        renumber: () =>
            execFileSync(
                '/usr/bin/doveadm',
                ['-c', inFolder('config'), 'mailbox', 'update', '-u', auth.user, '--uid-validity', '7', 'INBOX'],
                options,
            ),
        close() {
            server.kill();
            return ended;
        },
    };
};
