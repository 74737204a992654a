import { expect, test } from 'vitest';
import { MAX_BODY_LENGTH } from '@/reading/long-bodies';
import { unpackBody } from '@/reading/packed-body';
import { readMessage } from '@/reading/read-message';
import { recordsResolver } from '@/runtime/dns';
import { rawMessage, type Draft } from '../extraction/messages';

async function read(draft: Omit<Draft, 'subject'>) {
    const raw = Buffer.from(rawMessage({ subject: 'Hard', ...draft }));
    const reading = await readMessage({ raw, receivedAt: 0 }, recordsResolver({}));
    return { ...reading, ...unpackBody(reading.body), raw };
}

test.each([
    ['whole-message.txt', ''],
    ['whole-message.html', '<p>'],
])('an overlong body shows its start, and is attached as %s', async (filename, start) => {
    const body = `${start}First ${'word '.repeat(MAX_BODY_LENGTH / 5)}Last`;
    const { html, parts } = await read({ body });
    expect([html.includes('First'), html.includes('Last')]).toEqual([true, false]);
    expect(parts.map((part) => part.filename)).toEqual([filename]);
    expect(Buffer.from(parts[0]!.bytes).includes(body)).toBe(true);
});

test('a picture inside the HTML does not count towards its length', async () => {
    const { text, parts } = await read({
        body: `<img src="data:image/png;base64,${'A'.repeat(MAX_BODY_LENGTH)}">Last`,
    });
    expect({ text, parts }).toEqual({ text: 'Last', parts: [] });
});

test('a message of too many parts is plain text with its original attached', async () => {
    const files = Array.from({ length: 1000 }, () => ({ type: 'text/csv', name: 'a.csv', content: 'a' }));
    const { heading, text, parts, raw } = await read({ body: 'Hello', files });
    expect(heading.subject).toBe('Hard');
    expect(text).toContain('Hello');
    expect(parts).toMatchObject([{ filename: 'original.eml' }]);
    expect(raw.equals(parts[0]!.bytes)).toBe(true);
});

test('quotes past the limit stay as they were written', async () => {
    const { html } = await read({ body: `${'> Asked\nAnswered\n'.repeat(2000)}> Last` });
    expect(html.match(/<blockquote/g)).toHaveLength(2000);
    expect(html).toContain('&gt; Last');
});

test('a search term keeps 30 of an endless run of combining marks', async () => {
    const { terms } = await read({ body: `a${'\u20d0\u20e8'.repeat(100_000)} last` });
    expect(terms).toContain(` a${'\u20e8'.repeat(15)}${'\u20d0'.repeat(15)} last `);
});
