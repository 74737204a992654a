/** The demo's mail and a few rarer kinds, mutated part by part. */
import fc from 'fast-check';
import { bookingMail } from '@/demo/bookings';
import { composeDemoMail } from '@/demo/demo-mail';
import { needsYouMail } from '@/demo/needs-you';
import { privacyMail } from '@/demo/privacy';
import { headerOf, parseMail } from '@/reading/parse';
import { rawMessage, table, type Draft } from '../../extraction/messages';
import { invitationMail } from '../../support/card-mail';
import { hostileMarkup } from '../hostile-markup';
import { mutated } from './mutations';

export const NOW = Date.parse('2027-03-01T09:00:00Z');

export const SERIES = invitationMail([
    'DTSTART;TZID="Plot time":20270305T180000',
    'DURATION:PT1H30M',
    'RRULE:FREQ=MONTHLY;INTERVAL=2;BYDAY=1FR,-1MO;BYSETPOS=1;UNTIL=20280101T000000Z',
    'EXDATE:20270507T160000Z',
    'RDATE;VALUE=DATE:20270611',
]).icalEvent.content.replace(
    'BEGIN:VEVENT',
    `BEGIN:VTIMEZONE TZID:Plot\ttime BEGIN:DAYLIGHT DTSTART:19700329T020000 TZOFFSETFROM:+0100 TZOFFSETTO:+0200
    RRULE:FREQ=YEARLY;BYMONTH=3;BYDAY=-1SU END:DAYLIGHT END:VTIMEZONE BEGIN:VEVENT`
        .replace(/[ \n]+/g, '\r\n')
        .replace('\t', ' '),
);

const WRITTEN: Draft[] = [
    {
        subject: 'Invitation',
        body: 'Please come.',
        files: [{ type: 'text/calendar', name: 'invite.ics', content: SERIES }],
    },
    {
        subject: 'Your flight booking is confirmed',
        body: table(
            ['Booking reference: Q7XK2M'],
            ['Flight', 'From', 'To', 'Date', 'Departs', 'Arrives'],
            ['ZK 412', 'London Heathrow (LHR)', 'New York (JFK)', '15 March 2027', '22:25', '01:10 +1'],
        ),
    },
    {
        subject: 'Fwd: Your hotel reservation is confirmed',
        body: `
            ---------- Forwarded message ---------
            From: Hotel Alder <stay@alder.example>
            Date: Sat, 27 Feb 2027 at 10:00
            Subject: Your hotel reservation is confirmed

            Confirmation number: 88213907
            Check-in: Friday, 12 March 2027 from 3:00 PM
            Check-out: 14/03/2027 (2 nights)`,
    },
    {
        subject: 'Ihre Rechnung',
        body: 'Rechnungsdatum: 28.02.2027\nRechnungsbetrag: 1.042,50 EUR\nZahlbar innerhalb von 14 Tagen.',
    },
];

async function demoDrafts(): Promise<Draft[]> {
    const to = 'ann.lee@mail.test';
    const mails = [needsYouMail, bookingMail, privacyMail].flatMap((source) => source({ now: NOW, to }));
    return Promise.all(
        mails.map(async (canned) => {
            const mail = await parseMail(await composeDemoMail(canned, to, new Date(NOW)));
            const { subject = '', html, text = '', attachments } = mail.email;
            const files = attachments
                .filter(({ mimeType }) => mimeType === 'text/calendar')
                .map(({ mimeType, content }) => ({
                    type: mimeType,
                    name: 'invite.ics',
                    content: new TextDecoder().decode(content as ArrayBuffer),
                }));
            return { from: headerOf(mail, 'from'), subject, body: html ?? text, files };
        }),
    );
}

export async function mutatedMessages(): Promise<fc.Arbitrary<string>> {
    const markup = hostileMarkup('https://sender.example/a.png');
    const kinds = [...WRITTEN, ...(await demoDrafts())].flatMap(({ files = [], ...draft }) => {
        const withParts = fc.record({
            body: mutated(draft.body, markup),
            files: fc.tuple(...files.map((file) => mutated(file.content).map((content) => ({ ...file, content })))),
        });
        return [
            { weight: 3, arbitrary: withParts.map((parts) => rawMessage({ ...draft, ...parts })) },
            { weight: 1, arbitrary: mutated(rawMessage({ ...draft, files })) },
        ];
    });
    return fc.noBias(fc.oneof(...kinds));
}
