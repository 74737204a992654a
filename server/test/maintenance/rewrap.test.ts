import { expect, test } from 'vitest';
import { userIdFor } from '@/accounts/users';
import { transact } from '@/storage/scope';
import { serverWithAnn, testServer } from '../support/fixtures';
import { runPfmail } from '../support/process';
import { newMasterKeyFile } from '../support/real-mode';
import { contentsAt } from '../support/stores';

test('once the server is stopped, a rewrap leaves all mail under the new key alone, and can be repeated', async () => {
    const { server, ann } = await serverWithAnn();
    await server.deliver(ann, { subject: 'Sunday', text: 'Walk?' });
    const newKey = newMasterKeyFile();
    const rewrap = () => runPfmail(['rewrap', newKey], server.env);
    expect(await rewrap()).toMatchObject({ status: 1, stderr: expect.stringContaining('in use by another pfmail') });

    await server.stop();
    expect((await rewrap()).stdout).toContain('Rewrapped 2 mailbox keys');
    expect((await rewrap()).stdout).toContain('Rewrapped 0 mailbox keys');
    await expect(testServer({ env: server.env })).rejects.toThrow(/master key is not the one/);
    const restarted = await testServer({ env: { ...server.env, MASTER_KEY_FILE: newKey } });
    expect(await (await restarted.signIn('ann.lee')).list()).toMatchObject([{ subject: 'Sunday' }]);
});

test('a rewrap that stops half-way changes nothing', async () => {
    const { server } = await serverWithAnn();
    // More than one page, so that some keys are already changed when the last is found damaged.
    await transact(server.running.services, async (services) => {
        for (let count = 0; count < 1000; count++) {
            await userIdFor(services, { issuer: 'test', subject: `${count}`, name: null });
        }
    });
    const bob = await server.newUser('bob.ray');
    const damaged = server.running.services.db.updateTable('users').set({ wrappedKey: Buffer.alloc(60) });
    await damaged.where('id', '=', bob.user.id).execute();
    await server.stop();

    const before = await contentsAt(server.env);
    const outcome = await runPfmail(['rewrap', newMasterKeyFile()], server.env);
    expect(outcome).toMatchObject({ status: 1, stderr: expect.stringContaining(bob.user.id) });
    expect(await contentsAt(server.env)).toEqual(before);
});
