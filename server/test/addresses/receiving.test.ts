import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { findAddressProblem } from '@pfmail/common/address-rules';
import { foldLocalPart } from '@pfmail/common/addresses';
import { serverWithAnn, testServer } from '../support/fixtures';
import { openSmtp } from '../support/smtp';

describe('mail to an address', () => {
    it('arrives under any spelling or tag, and says which address it came to', async () => {
        const { server, ann } = await serverWithAnn();
        const work = await ann.post('/addresses', { local: 'ann.work' });

        for (const to of ['AnnLee@Mail.Test', 'a-n-n.lee@mail.test', 'ann.lee+shop.2+x@mail.test']) {
            expect(await server.deliver(ann, { to, subject: to })).toMatchObject({
                subject: to,
                addressId: ann.address.id,
            });
        }
        expect((await server.deliver(ann, { to: 'annwork@mail.test' })).addressId).toBe(work.id);
    });

    it('is refused at SMTP while the address is off', async () => {
        const { server, ann } = await serverWithAnn();
        const { id, email } = await ann.post('/addresses', { local: 'ann.shop' });

        await ann.patch(`/addresses/${id}`, { disabled: true });
        await expect(server.sendMail({ to: email })).rejects.toThrow(/550/);
        await ann.patch(`/addresses/${id}`, { disabled: false });
        expect((await server.deliver(ann, { to: email })).addressId).toBe(id);
    });

    it('arrives for every local part that the rules accept', async () => {
        const server = await testServer();
        const allowed = fc
            .string({ unit: fc.constantFrom(...'abnxz0189.-'), minLength: 3, maxLength: 30, size: 'max' })
            .filter((local) => !findAddressProblem(local, 'mail.test'));
        const [locals] = fc.sample(fc.uniqueArray(allowed, { minLength: 30, maxLength: 30, selector: foldLocalPart }), {
            seed: 5321,
            numRuns: 1,
        });

        for (const local of locals!) {
            const owner = await server.newUser(local);
            expect((await server.deliver(owner, { text: 'Hello' })).to).toEqual([`${local}@mail.test`]);
        }
    });

    it("leaves other people's addresses as they are", async () => {
        const { server, ann } = await serverWithAnn();
        const others = ['x@one.example', 'first_last+tag@one.example', `${'long.'.repeat(10)}name@one.example`];
        const message = await server.deliver(ann, {
            from: 'a.d-m.in@one.example',
            cc: others,
            envelope: { from: 'a.d-m.in@one.example', to: ann.email },
        });

        expect(message).toMatchObject({ from: 'a.d-m.in@one.example', cc: others });
        await expect(server.sendMail({ to: 'ann.lee@notmail.test' })).rejects.toThrow(/550/);
    });
});

describe('mail to postmaster and abuse', () => {
    it("reaches the operator's own mailbox here, also when postmaster is bare", async () => {
        const { server, ann } = await serverWithAnn({ env: { POSTMASTER_ADDRESS: 'ann.lee@mail.test' } });
        const recipients = ['postmaster@mail.test', 'PostMaster', 'Abuse@MAIL.test'];
        const smtp = await openSmtp(server.running.smtpPort);
        for (const to of recipients) {
            expect(await smtp.startData(to)).toMatch(/^354/);
            expect(await smtp.say(`Subject: ${to}\r\n\r\nPlease look.\r\n.`)).toMatch(/^250/);
        }
        await smtp.say('QUIT');
        await server.settle();

        expect((await ann.list()).map(({ subject }) => subject).sort()).toEqual(recipients.sort());
    });

    it('is not taken for another domain, nor is mail to other reserved names', async () => {
        const server = await testServer();
        await expect(server.sendMail({ to: 'postmaster@one.example' })).rejects.toThrow(/550/);
        await expect(server.sendMail({ to: 'admin@mail.test' })).rejects.toThrow(/550/);
    });
});
