import { cpSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { readBlob } from '@/storage/blobs';
import { openMailbox } from '@/storage/mailbox-keys';
import { DAY_MS } from '@pfmail/common/time';
import { parcelMail } from '../support/card-mail';
import { testServer } from '../support/fixtures';
import { runPfmail } from '../support/process';
import { newInstallation } from '../support/settings';
import { answerTo, KEPT_FOLDERS, publicOrigin, WRITTEN_AT, type Answers } from './answers';

async function serverOn(version: string) {
    const env = await newInstallation();
    cpSync(join(KEPT_FOLDERS, version, 'data'), env.DATA_DIR!, { recursive: true });
    if (env.DATABASE_URL) expect(await runPfmail(['move'], env)).toMatchObject({ status: 0 });
    return testServer({ env, now: WRITTEN_AT, overrides: { publicOrigin } });
}

test.each(readdirSync(KEPT_FOLDERS))('the data folder of version %s opens whole, and carries on', async (version) => {
    const server = await serverOn(version);
    const { token, byPath }: Answers = JSON.parse(readFileSync(join(KEPT_FOLDERS, version, 'answers.json'), 'utf8'));
    // A later version may add fields.
    for (const [path, answer] of Object.entries(byPath)) {
        expect(await answerTo(server, token, path), path).toMatchObject(answer as object);
    }
    const { services } = server.running;
    await server.settle();
    for (const { userId, id, sizeBytes } of await services.db.selectFrom('blobs').selectAll().execute()) {
        expect((await readBlob(await openMailbox(services, userId), id))?.length, id).toBe(sizeBytes);
    }

    const [ann, bob] = [await server.signIn('ann.lee', 'Europe/London'), await server.signIn('bob.ray')];
    const parcels = async () => (await ann.get('/action-items?all=1')).items.filter(({ kind }) => kind === 'parcel');
    const [parcel] = await parcels();
    server.authorise('northwind.example');
    await server.advanceClock(DAY_MS);
    await server.sendMail({ to: 'ann.lee@mail.test', ...parcelMail('2027-03-13', 'Your order is delayed') });
    expect(await parcels()).toMatchObject([{ id: parcel.id, arrivalDate: '2027-03-13' }]);
    expect(await ann.list('snoozed')).toEqual([]);
    expect((await bob.list()).map(({ subject }) => subject).sort()).toEqual(['Lunch', 'Scheduled', 'Spooled']);
});
