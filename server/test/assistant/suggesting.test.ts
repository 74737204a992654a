/** Against the built server, whose thread must find Harper and its WebAssembly. One process serves all but the last. */
import { afterAll, beforeAll, expect, test } from 'vitest';
import { MAX_ASSISTED_LENGTH, type AssistantSuggestion } from '@pfmail/common/assistant';
import { newUser, type TestUser } from '../support/client';
import { serverWithAnn } from '../support/fixtures';
import { spawnServer } from '../support/process';
import { newInstallation } from '../support/settings';

let server: Awaited<ReturnType<typeof spawnServer>>;
let ann: TestUser;

beforeAll(async () => {
    server = await spawnServer(await newInstallation());
    ann = await newUser(() => server.url, 'ann.lee');
    // On a slow machine, loading Harper can use up a call's time.
    await ann.call('POST', '/assistant/suggest', { text: 'A wrod at abcx.' });
});
afterAll(() => server.stop());

const suggest = async (text: string): Promise<AssistantSuggestion[]> =>
    (await ann.post('/assistant/suggest', { text })).items;

async function corrected(text: string) {
    return (await suggest(text)).reduceRight((result, { range, original, replacement }) => {
        expect(text.slice(range.start, range.end)).toBe(original);
        return result.slice(0, range.start) + replacement + result.slice(range.end);
    }, text);
}

test('spelling, grammar and wordiness are corrected, in ranges that count emoji as JavaScript does', async () => {
    const text = '👩‍👩‍👧 Thanks! I did not recieve a invoice 😀.\nIn order to pay, I need teh total.';
    expect(await corrected(text)).toBe('👩‍👩‍👧 Thanks! I did not receive an invoice 😀.\nTo pay, I need the total.');
    expect((await suggest(text)).map(({ kind }) => kind)).toEqual(['spelling', 'grammar', 'wordiness', 'spelling']);
});

test('a mistake is found in a long sentence, and far into a long text', async () => {
    const rambling = `We walked ${'along the river and over the hill and '.repeat(8)}did not recieve a thing.`;
    const text = `${'The parcel will be with you on Monday. '.repeat(80)}${rambling}`;
    expect(await corrected(text)).toBe(text.replace('recieve', 'receive'));
});

test.each([
    '',
    'Okafor and Nakamura will meet Priya in Ljubljana.',
    'The colour is grey, and the color is gray.',
    'See https://shop.example/abcx, or write to tom@okafor.example with the code Q7XK2M.',
    'FYI, it was very good, so send the config ASAP, OK?',
    'Vielen Dank für deine Nachricht, wir sehen uns morgen.',
    'a'.repeat(MAX_ASSISTED_LENGTH),
])('names, dialects, links, informality and other languages are left alone (%#)', async (text) => {
    expect(await suggest(text)).toEqual([]);
});

test('it refuses too long a text, says when it has failed, and gets nothing once it is turned off', async () => {
    const seen: string[] = [];
    const assistant = { correct: (text: string) => (seen.push(text), Promise.reject(new Error(text))) };
    const { server, ann } = await serverWithAnn({ overrides: { assistant } });
    const refusal = async (text: string) => (await ann.call('POST', '/assistant/suggest', { text })).body.error.code;

    expect(await refusal('a'.repeat(MAX_ASSISTED_LENGTH + 1))).toBe('invalid');
    expect(await refusal('My secret plan')).toBe('assistant_unavailable');
    await ann.patch('/me', { settings: { assistantEnabled: false } });
    expect(await refusal('Another plan')).toBe('assistant_off');
    expect(seen).toEqual(['My secret plan']);
    expect(server.logLines.join()).not.toContain('secret');
});
