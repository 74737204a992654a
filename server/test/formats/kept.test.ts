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

/** Format 4 gave no message a category, and left a deleted label on its messages. */
function answersOf(version: string): Answers {
    const mended = version === '4' ? ['category', 'labelIds'] : [];
    const json = readFileSync(join(KEPT_FOLDERS, version, 'answers.json'), 'utf8');
    return JSON.parse(json, (field, value) => (mended.includes(field) ? undefined : value));
}

test.each(readdirSync(KEPT_FOLDERS))('the data folder of format %s opens whole, and carries on', async (version) => {
    const server = await serverOn(version);
    const { token, byPath } = answersOf(version);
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

test.each(readdirSync(KEPT_FOLDERS))(
    'the mail of format %s is searched, grouped and listed by label',
    async (version) => {
        const ann = await (await serverOn(version)).signIn('ann.lee', 'Europe/London');
        const subjectsAt = async (path: string) => (await ann.get(path)).items.map(({ subject }) => subject);
        const [label] = (await ann.get('/labels')).items;

        expect(await subjectsAt('/search?q=quince flower')).toEqual(['Orchard']);
        expect(await subjectsAt('/search?q=label:Family scan')).toEqual(['Scan']);
        expect(await subjectsAt(`/messages?folder=label:${label.id}`)).toContain('Scan');
        expect(new Set((await ann.list()).flatMap(({ labelIds }) => labelIds))).toEqual(new Set([label.id]));
        expect(await ann.get('/messages?folder=inbox:newsletter')).toMatchObject({
            total: 1,
            items: [{ subject: 'This week’s newsletter' }],
        });
    },
);

test('a booking that format 4 put in the calendar is still known to be there', async () => {
    const ann = await (await serverOn('4')).signIn('ann.lee');
    const { items } = await ann.get('/bookings');
    expect(items.filter(({ isInCalendar }) => isInCalendar)).toMatchObject([{ kind: 'flight' }]);
});
