/** A Postfix of the tests' own, on loopback. It asks no DNS, and bounces mail for any domain that it is not told of. */
import { execFileSync } from 'node:child_process';
import { chmodSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort } from './ports';
import { findProgram, reportMissing } from './programs';

export function findPostfix() {
    if (process.getuid?.() !== 0) return reportMissing('The right to start Postfix', 'run the tests as root');
    return findProgram('postfix', 'install Postfix, as with "apt-get install postfix"');
}

const SERVICES = `
cleanup  unix       n - n -   0 cleanup
qmgr     unix       n - n 300 1 qmgr
rewrite  unix       - - n -   - trivial-rewrite
bounce   unix       - - n -   0 bounce
defer    unix       - - n -   0 bounce
trace    unix       - - n -   0 bounce
flush    unix       n - n -   0 flush
proxymap unix       - - n -   - proxymap
showq    unix       n - n -   - showq
error    unix       - - n -   - error
retry    unix       - - n -   - error
discard  unix       - - n -   - discard
virtual  unix       - n n -   - virtual
smtp     unix       - - n -   - smtp
lmtp     unix       - - n -   - lmtp
anvil    unix       - - n -   1 anvil
scache   unix       - - n -   1 scache
postlog  unix-dgram n - n -   1 postlogd
`;

const idOfNobody = (flag: string) => String(execFileSync('id', [flag, 'nobody'])).trim();

/** `settings` are added to main.cf. Virtual mailboxes lie in `mailFolder`, and the log is `folder`/maillog. */
export async function startPostfix(postfix: string, settings: Record<string, string> = {}) {
    const folder = mkdtempSync(join(tmpdir(), 'pfmail-postfix-'));
    const [config, queue, mailFolder] = [join(folder, 'config'), join(folder, 'queue'), join(folder, 'mail')];
    for (const path of [config, queue, mailFolder]) mkdirSync(path);
    // Its daemons give up root before they open these.
    chmodSync(folder, 0o755);
    chmodSync(mailFolder, 0o777);

    const port = await freePort();
    const main = {
        compatibility_level: '3.6',
        queue_directory: queue,
        data_directory: join(folder, 'data'),
        maillog_file: join(folder, 'maillog'),
        maillog_file_prefixes: folder,
        myhostname: 'relay.example',
        mydestination: '',
        mynetworks: '127.0.0.1',
        inet_interfaces: '127.0.0.1',
        inet_protocols: 'ipv4',
        alias_maps: '',
        default_transport: 'error',
        relay_transport: 'error',
        smtp_dns_support_level: 'disabled',
        smtpd_peername_lookup: 'no',
        virtual_mailbox_base: mailFolder,
        virtual_uid_maps: `static:${idOfNobody('-u')}`,
        virtual_gid_maps: `static:${idOfNobody('-g')}`,
        ...settings,
    };
    const lines = Object.entries(main).map(([name, value]) => `${name} = ${value}\n`);
    writeFileSync(join(config, 'main.cf'), lines.join(''));
    writeFileSync(join(config, 'master.cf'), `127.0.0.1:${port} inet n - n - - smtpd${SERVICES}`);

    const run = (command: string) => void execFileSync(postfix, ['-c', config, command], { stdio: 'ignore' });
    run('start');
    return {
        port,
        url: `smtp://127.0.0.1:${port}`,
        folder,
        mailFolder,
        stop() {
            run('stop');
            rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
        },
    };
}
