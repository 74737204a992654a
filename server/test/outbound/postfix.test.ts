import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { DKIM_SELECTOR, dkimKey } from '@/outbound/dkim';
import { serverWithAnn } from '../support/fixtures';
import { freePort } from '../support/ports';
import { findPostfix, startPostfix } from '../support/postfix';
import { findPythonWith } from '../support/programs';

const program = findPostfix();
const python = findPythonWith('dkim');

const TOM = 'tom@okafor.example';

const VERIFY = `
import dkim, sys
records = {sys.argv[1].encode(): sys.argv[2].encode()}
print(dkim.verify(sys.stdin.buffer.read(), dnsfunc=lambda name, timeout: records.get(name)))`;

/** Postfix has Tom's mailbox. It accepts the rest of his domain too, and bounces it back to our SMTP port. */
async function annBehindPostfix() {
    const smtpPort = await freePort();
    const postfix = await startPostfix(program!, {
        virtual_mailbox_domains: 'okafor.example',
        virtual_mailbox_maps: `inline:{ ${TOM}=tom/ }`,
        smtpd_reject_unlisted_recipient: 'no',
        transport_maps: `inline:{ mail.test=smtp:[127.0.0.1]:${smtpPort} }`,
    });
    onTestFinished(postfix.stop);
    const { server, ann } = await serverWithAnn({ env: { SMTP_RELAY_URL: postfix.url, SMTP_PORT: `${smtpPort}` } });

    const maildir = join(postfix.mailFolder, 'tom', 'new');
    async function tomsMail() {
        await expect.poll(() => existsSync(maildir) && readdirSync(maildir)).toHaveLength(1);
        return readFileSync(join(maildir, readdirSync(maildir)[0]));
    }
    async function isVerified(input: Buffer) {
        const record = `v=DKIM1; k=rsa; p=${(await dkimKey(server.running.services)).publicKey}`;
        const name = `${DKIM_SELECTOR}._domainkey.mail.test.`;
        return `${execFileSync(python!, ['-c', VERIFY, name, record], { input })}`.trim() === 'True';
    }
    return { server, ann, tomsMail, isVerified };
}

test.skipIf(!program || !python)(
    'Postfix delivers a signature that dkimpy verifies, and its bounce shows',
    async () => {
        const { ann, tomsMail, isVerified } = await annBehindPostfix();
        const id = randomUUID();
        const text = `Lunch at one?\n.\nFrom Zoë ☕  \n${'long '.repeat(400)}\n\n`;
        const mail = { id, to: [TOM], bcc: ['Gone@Okafor.example'], subject: 'Café plans', text, undoSeconds: 0 };
        await ann.post('/messages/send', mail);

        const delivered = await tomsMail();
        expect(`${delivered}`).not.toMatch(/gone@/i);
        expect(await isVerified(delivered)).toBe(true);
        expect(await isVerified(Buffer.from(`${delivered}`.replace('at one', 'at two')))).toBe(false);
        await expect
            .poll(async () => (await ann.get(`/messages/${id}`)).sendFailures)
            .toEqual([{ recipient: 'Gone@Okafor.example', reason: expect.stringContaining('unknown user') }]);
    },
);
