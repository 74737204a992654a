import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Letter } from '@/reading/extraction/documents/letter';
import { lettersOf } from '@/reading/extraction/documents/letters';
import { parseMail } from '@/reading/parse';
import { type Draft, findingsIn, parsedMessage, rawMessage, table } from './messages';

async function letters(draft: Draft): Promise<Letter[]> {
    return lettersOf(await parsedMessage(draft), new Date(), (error) => expect.unreachable(String(error)));
}

const linesOf = (letter: Letter | undefined): string[] => letter?.sheets[0]?.rows.map((row) => row.text) ?? [];

it('reads a message whose lines end in a bare carriage return', async () => {
    const raw = rawMessage({ subject: 'Seeds', body: 'Beans\nPeas' }).replaceAll('\n', '\r');
    const [letter] = await lettersOf(await parseMail(Buffer.from(raw)), new Date(), () => undefined);
    expect([letter?.subject, ...linesOf(letter)]).toEqual(['Seeds', 'Beans', 'Peas']);
});

describe('the rows of a body', () => {
    it.each([
        [
            'cells side by side',
            table(['Arriving:<br>Friday', '', 'Ship to:<br>Alex<br>Leeds']),
            ['Arriving:\tShip to:', 'Friday\tAlex', 'Leeds'],
        ],
        ['inline tags and invisible marks', '<p>Ma&zwnj;rch&nbsp;<b>9</b>th</p><style>p {}</style>', ['March 9th']],
        [
            'columns of plain text',
            'Total.......  $5\nDue | Friday\nOne.  Two.',
            ['Total\t$5', 'Due\tFriday', 'One. Two.'],
        ],
        ['a reply in HTML', '<p>Thanks</p><blockquote type="cite">Amount due: $5</blockquote>', ['Thanks']],
        ["Outlook's reply", 'Thanks\n\nFrom: Bolt\nSent: 1 March 2027\nSubject: Invoice\n\nAmount due: $5', ['Thanks']],
    ])('%s', async (_, body, lines) => {
        expect(linesOf((await letters({ subject: 'Re: Invoice', body }))[0])).toEqual(lines);
    });
});

describe('a forward', () => {
    const news = 'Your parcel will arrive tomorrow.';
    const english = ['From: Bolt <ship@bolt.example>', 'Date: Thu, Feb 25, 2027 at 8:00 AM', 'Subject: Your parcel'];
    const german = [
        'Von: Bolt [mailto:ship@bolt.example]',
        'Gesendet: Donnerstag, 25. Februar 2027 08:00',
        'An: Alex',
        'Betreff: Your parcel',
    ];
    const attached = rawMessage({ from: 'Bolt <ship@bolt.example>', subject: 'Your parcel', body: news }).replace(
        'Mon, 1 Mar',
        'Thu, 25 Feb',
    );

    it.each<[string, Draft]>([
        ['under a marker', { subject: 'Look', body: ['--- Forwarded message ---', ...english, '', news].join('\n') }],
        [
            'set as a quotation',
            {
                subject: 'Fwd: Your parcel',
                body: `<blockquote type="cite">${english.join('<br>').replace('<ship', '&lt;ship')}<p>${news}</p></blockquote>`,
            },
        ],
        ['by a German mail program', { subject: 'WG: Your parcel', body: [...german, '', news].join('\n') }],
        [
            'under a line that says who wrote it',
            {
                subject: 'Fwd: Your parcel',
                body: `On Thu, Feb 25, 2027 at 8:00 AM Bolt <ship@bolt.example> wrote:\n\n> ${news}`,
            },
        ],
        [
            'whose subject names the day',
            {
                subject: 'Fwd: Your parcel arrives tomorrow',
                body: `${english.join('\n')} arrives tomorrow\n\n${news}`,
            },
        ],
        [
            'as an attachment',
            { subject: 'Look', body: 'Hi', files: [{ type: 'message/rfc822', name: 'a.eml', content: attached }] },
        ],
    ])('%s is read against its own sender and date', async (_, draft) => {
        expect((await findingsIn(draft)).actionItems).toEqual([
            { kind: 'parcel', shop: 'Bolt', arrivalDate: '2027-02-26' },
        ]);
    });
});

describe('a calendar in a plain-text body', () => {
    const calendar = `BEGIN:VCALENDAR\nMETHOD:REQUEST\nBEGIN:VEVENT\nUID:u1\nSUMMARY:Seed\n  swap\nDTSTART:20270305T183000Z
ORGANIZER:mailto:priya@plots.example\nEND:VEVENT\nEND:VCALENDAR`;

    it('is an invitation when it is the whole body', async () => {
        const { actionItems } = await findingsIn({ subject: 'Invitation', body: calendar });
        expect(actionItems).toMatchObject([{ title: 'Seed swap', eventStart: '2027-03-05T18:30:00Z' }]);
    });

    it('is none when somebody writes about it', async () => {
        const { actionItems } = await findingsIn({ subject: 'Help', body: `Why will this not open?\n\n${calendar}` });
        expect(actionItems).toEqual([]);
    });
});

describe('hostile and random input', () => {
    const BILL = '<p>Amount due: $5.00</p><p>Due date: March 9</p>';

    it.each([
        ['deep nesting', '<div itemscope><i itemprop="a">'.repeat(5000)],
        ['a huge table', table(...Array<string[]>(5000).fill(['Item', '$1.00']))],
        ['a long line', 'amount 1, '.repeat(100_000)],
        ['bottomless JSON', `<script type="application/ld+json">${'['.repeat(15_000)}</script>`],
    ])('%s does not lose the bill above it', async (_, rest) => {
        const { actionItems } = await findingsIn({ subject: 'Your bill', body: BILL + rest });
        expect(actionItems).toMatchObject([{ amount: '5.00', dueDate: '2027-03-09' }]);
    });

    it('gives only well-formed amounts and days', async () => {
        const pieces = fc.constantFrom(
            ...['Amount due', 'Total', 'paid', 'Due date', 'Net', 'Arriving', 'Tracking number', 'invoice', 'Rechnung'],
            ...['$', '€', 'JPY', '1.234,5', '0', '999999999', '31/02/27', 'March 9', '-', ':', '(', ')', '\n', '\t'],
        );
        const check = fc.asyncProperty(fc.array(pieces, { maxLength: 30 }), async (words) => {
            const { actionItems } = await findingsIn({ subject: 'Your invoice and parcel', body: words.join(' ') });
            for (const [name, value] of actionItems.flatMap((item) => Object.entries(item))) {
                if (name === 'amount') expect(value).toMatch(/^\d+(\.\d+)?$/);
                if (name.endsWith('Date')) expect(new Date(value).toISOString()).toContain(value);
            }
        });
        await fc.assert(check, { seed: 4, numRuns: 300 });
    });
});
