import { expect, test } from 'vitest';
import { transferJob } from '@/outbound/transfers';
import { readBlob } from '@/storage/blobs';
import { openMailbox } from '@/storage/mailbox-keys';
import { HOUR_MS, MINUTE_MS } from '@pfmail/common/time';
import { newUser, type TestUser } from '../support/client';
import { testServer } from '../support/fixtures';
import { spawnForTest } from '../support/process-fixtures';
import { startRelay } from '../support/relay';
import { newInstallation } from '../support/settings';
import { blobFilesIn, locationsIn } from '../support/stores';
import { clientsOf, newLedger } from './mixed-load';

const ROUNDS = Number(process.env.CRASH_ROUNDS ?? 3);

/** From 10 to 60, in a fixed and scattered order. */
const callsBeforeKill = (round: number) => 10 + ((round * 37 + 20) % 51);
const subjectOf = ({ raw }: { raw: Buffer }) => /^Subject: (\S+)/m.exec(String(raw))![1];
const copiesIn = (subjects: string[], subject: string) => subjects.filter((other) => other === subject).length;

/** A client fails when the server is killed, and must not fail before. */
async function loadUntilKilled(clients: (() => Promise<unknown>)[], calls: number, kill: () => Promise<unknown>) {
    let killed: Promise<unknown> | undefined;
    async function keepCalling(call: () => Promise<unknown>) {
        try {
            while (!killed) await call().then(() => --calls === 0 && (killed = kill()));
        } catch (error) {
            if (!killed) throw error;
        }
    }
    await Promise.all(clients.map(keepCalling));
    await killed;
}

test(`${ROUNDS} rounds of kill -9 lose and double nothing`, { timeout: (ROUNDS + 2) * MINUTE_MS }, async () => {
    const relay = await startRelay();
    const env = { ...(await newInstallation()), SMTP_RELAY_URL: relay.url };
    const ledger = newLedger();
    const relayedByRound: string[][] = [];
    const noteRelayed = () => relayedByRound.push(relay.received.splice(0).map(subjectOf));
    let url = '';
    let ann!: TestUser;

    for (let round = 0; round < ROUNDS; round++) {
        const server = await spawnForTest(env);
        url = server.url;
        ann ??= await newUser(() => url, 'ann.lee');
        // A new sender each round stays within the daily sending limit.
        const sender = await newUser(() => url, `sender${round}`);
        const clients = clientsOf(ledger, server.smtpPort, ann, sender);
        // The reader threads are slow to start, so every third round waits until it has seen them deliver.
        if (round % 3 === 0) {
            await clients[0]();
            const newest = [...ledger.offered.keys()].at(-1);
            await expect
                .poll(async () => (await ann.get('/messages?folder=inbox')).items)
                .toContainEqual(expect.objectContaining({ subject: newest }));
        }
        await loadUntilKilled(clients, callsBeforeKill(round), () => server.stop('SIGKILL'));
        await expect.poll(relay.openConnections).toBe(0);
        noteRelayed();
    }

    const server = await testServer({ env });
    url = server.url;
    // The app repeats a send that got no answer.
    const unanswered = ledger.sends.filter(({ isAnswered }) => !isAnswered);
    for (const { sender, request } of unanswered) await sender.post('/messages/send', request);
    // The clock must not jump in the middle of a job.
    await server.settle();
    await server.advanceClock(2 * HOUR_MS);
    noteRelayed();

    const rows = [...(await ann.list('inbox')), ...(await ann.list('archived'))];
    const delivered = rows.map(({ subject }) => subject);
    expect(new Set(delivered).size).toBe(delivered.length);
    const accepted = [...ledger.offered].flatMap(([subject, isAccepted]) => (isAccepted ? subject : []));
    expect(accepted.filter((subject) => !delivered.includes(subject))).toEqual([]);
    expect(rows.filter(({ id, state }) => state !== (ledger.moved.get(id) ?? state))).toEqual([]);

    const relayed = relayedByRound.flat();
    for (const { sender, request, undo } of ledger.sends) {
        const { state } = await sender.get(`/messages/${request.id}`);
        const isUndone = undo === 'granted' || (undo === 'asked' && state === 'draft');
        expect([state, delivered.includes(request.id), relayed.includes(request.id)], request.id).toEqual(
            isUndone ? ['draft', false, false] : ['sent', true, true],
        );
    }
    // The relay sees a message again only if the kill came between its taking it and our noting that.
    for (const [round, subjects] of relayedByRound.entries()) {
        const later = relayedByRound.slice(round + 1).flat();
        expect(subjects.filter((subject) => copiesIn(subjects, subject) > 1)).toEqual([]);
        expect(subjects.filter((subject) => later.includes(subject)).length).toBeLessThanOrEqual(
            transferJob.concurrency,
        );
    }

    const { services } = server.running;
    expect(blobFilesIn(server.env.DATA_DIR!)).toEqual(await locationsIn(services));
    for (const { userId, id, sizeBytes } of await services.db
        .selectFrom('blobs')
        .select(['userId', 'id', 'sizeBytes'])
        .execute()) {
        expect((await readBlob(await openMailbox(services, userId), id))?.length).toBe(sizeBytes);
    }

    const counts = {
        engine: services.engine,
        rounds: ROUNDS,
        accepted: accepted.length,
        cutOff: ledger.offered.size - accepted.length,
        sends: ledger.sends.length,
        undone: ledger.sends.filter(({ undo }) => undo === 'granted').length,
        moved: ledger.moved.size,
        repeatedToRelay: relayed.length - new Set(relayed).size,
    };
    process.stdout.write(`${JSON.stringify(counts)}\n`);
});
