import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createImporter } from '@/inbound/import';
import { BLOCK_MESSAGES } from '@/search/block-building';
import { tidyIndex } from '@/search/tidying';
import { openMailbox } from '@/storage/mailbox-keys';
import { serverWithAnn } from '../support/fixtures';
import { searchAll } from './searching';

const WORDS = 'in inn invoice invite Invitée café CAFE cafeteria über Uber tom tomato from label 42 4250'.split(' ');
const PHRASES = ['東京都', '京都', '東', '都庁舎で'];
const SENDERS = ['tom', 'tomasz', 'priya'];

const word = fc.constantFrom(...WORDS, ...PHRASES);
const words = fc.array(word, { maxLength: 3 });
const position = fc.nat(5000);
const letter = fc.record({
    sender: fc.constantFrom(...SENDERS),
    subject: words,
    body: words,
    file: fc.option(word, { freq: 2 }),
    // Few days, in any order, so that blocks overlap and many messages share a time.
    day: fc.integer({ min: 1, max: 28 }),
});
const step = fc.oneof(
    fc.record({ deliver: fc.array(letter, { minLength: 1, maxLength: 8 }) }),
    fc.record({ remove: fc.array(position, { minLength: 1, maxLength: 3 }) }),
    fc.record({ relabel: fc.array(position, { minLength: 1, maxLength: 3 }) }),
    fc.record({ tidy: fc.constant(true) }),
);
const query = fc.record({
    words: fc.array(
        fc.tuple(word, fc.integer({ min: 1, max: 9 })).map(([word, length]) => word.slice(0, length)),
        { minLength: 1, maxLength: 3 },
    ),
    from: fc.option(fc.constantFrom(...SENDERS, 'pri'), { freq: 2 }),
    hasFile: fc.boolean(),
    isLabelled: fc.oneof(fc.constant(false), fc.boolean()),
});

type Letter = typeof letter extends fc.Arbitrary<infer Value> ? Value : never;
type Query = typeof query extends fc.Arbitrary<infer Value> ? Value : never;
type Held = Letter & { id: string; isLabelled: boolean };

/** The rules as the docs give them, with none of the index's code. */
function scan(held: Held[], { words, from, hasFile, isLabelled }: Query) {
    const plain = (text: string) =>
        text
            .normalize('NFD')
            .replace(/[\u0300-\u036f]/g, '')
            .toLowerCase();
    const finds = (sought: string, word: string) => {
        if (PHRASES.includes(word)) return word.includes(sought);
        return sought.length < 3 ? plain(word) === plain(sought) : plain(word).startsWith(plain(sought));
    };
    return held
        .filter((mail) => {
            const text = [mail.sender, ...mail.subject, ...mail.body, mail.file ?? ''];
            return words.every((sought) => text.some((word) => finds(sought, word)));
        })
        .filter(
            (mail) =>
                (!from || finds(from, mail.sender)) && (!hasFile || mail.file) && (!isLabelled || mail.isLabelled),
        )
        .sort((a, b) => b.day - a.day || (a.id < b.id ? 1 : -1))
        .map(({ id }) => id);
}

function rawOf({ sender, subject, body, file, day }: Letter, number: number) {
    const attachment = file ? `--b\r\nContent-Type: application/pdf; name="${file}.pdf"\r\n\r\nx\r\n` : '';
    return Buffer.from(
        `From: ${sender}@shop.example\r\nSubject: n${number} ${subject.join(' ')}\r\n` +
            `Date: ${day} Feb 2021 09:00:00 +0000\r\nContent-Type: multipart/mixed; boundary=b\r\n\r\n` +
            `--b\r\nContent-Type: text/plain; charset=utf-8\r\n\r\n${body.join(', ')}\r\n${attachment}--b--\r\n`,
    );
}

test.each([
    { seed: 1, atFirst: 0 },
    { seed: 2, atFirst: BLOCK_MESSAGES - 20 },
])(
    'search agrees with a plain scan through deliveries, labelling and deletions, starting with $atFirst messages',
    { timeout: 180_000 },
    async ({ seed, atFirst }) => {
        const { server, ann } = await serverWithAnn();
        const mailbox = await openMailbox(server.running.services, ann.user.id);
        const importMessage = await createImporter(mailbox, null);
        const label = await ann.post('/labels', { name: 'Work', colour: '#625FFF' });
        const held: Held[] = [];
        let delivered = 0;
        let found = 0;

        async function deliver(letters: Letter[]) {
            const first = delivered;
            delivered += letters.length;
            await Promise.all(letters.map((letter, at) => importMessage(rawOf(letter, first + at))));
            const known = new Set(held.map(({ id }) => id));
            const rows = await mailbox.db.selectFrom('messages').select('id').orderBy('id').execute();
            // Ids rise in the order of the calls.
            const added = rows.filter(({ id }) => !known.has(id));
            held.push(...letters.map((letter, at) => ({ ...letter, id: added[at]!.id, isLabelled: false })));
        }

        async function remove(position: number) {
            for (const { id } of held.splice(position % held.length, 1)) {
                await ann.patch(`/messages/${id}`, { state: 'trash' });
                await ann.delete(`/messages/${id}`);
            }
        }

        async function relabel(position: number) {
            const mail = held[position % held.length];
            if (!mail) return;
            mail.isLabelled = !mail.isLabelled;
            await ann.patch(`/messages/${mail.id}`, { labelIds: mail.isLabelled ? [label.id] : [] });
        }

        await deliver(fc.sample(letter, { seed, numRuns: atFirst }));
        const rounds = fc.tuple(step, fc.array(query, { minLength: 4, maxLength: 4 }));
        for (const [step, queries] of fc.sample(rounds, { seed, numRuns: 60 })) {
            if ('deliver' in step) await deliver(step.deliver);
            if ('remove' in step) for (const position of step.remove) await remove(position);
            if ('relabel' in step) for (const position of step.relabel) await relabel(position);
            if ('tidy' in step) await tidyIndex(mailbox);
            for (const query of queries) {
                const { words, from, hasFile, isLabelled } = query;
                const parts = [
                    ...words,
                    from && `from:${from}`,
                    hasFile && 'has:attachment',
                    isLabelled && 'label:work',
                ];
                const text = parts.filter(Boolean).join(' ');
                const ids = (await searchAll(ann, text)).map(({ id }) => id);
                expect(ids, text).toEqual(scan(held, query));
                found += ids.length;
            }
            const labelled = (await searchAll(ann, 'label:work')).map(({ id }) => id);
            expect(labelled).toEqual(scan(held, { words: [], from: null, hasFile: false, isLabelled: true }));
        }
        expect(found).toBeGreaterThan(100);
        const blocks = await mailbox.db.selectFrom('searchBlocks').select('id').execute();
        expect(blocks.length).toBeGreaterThan(atFirst > 0 ? 1 : 0);
    },
);
