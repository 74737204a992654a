/** Writes a sample as a message, and what was read from it as one line a booking. */
import { extractFindings } from '@/reading/extraction/extract';
import type { Findings } from '@/reading/extraction/findings';
import { parseMail } from '@/reading/parse';
import type { BookingFacts, Stop } from '@pfmail/common/booking-facts';

export interface Sample {
    subject: string;
    /** HTML when it starts with a tag. */
    body: string;
    from?: string;
    headers?: string;
    calendar?: string;
}

export type Case = [name: string, sample: Sample, expected: string[]];

/** Blank lines divide tables, `|` divides cells, and `~` breaks a line within a cell. */
export function tables(text: string): string {
    const row = (line: string): string =>
        `<tr><td>${line.replaceAll('|', '</td><td>').replaceAll('~', '<br>')}</td></tr>`;
    return text
        .trim()
        .split(/\n\s*\n/)
        .map((table) => `<table>${table.split('\n').map(row).join('')}</table>`)
        .join('\n');
}

/** Every sample was sent on Monday 1 March 2027. */
export function messageOf({ subject, body, from = 'mail@sender.example', headers, calendar }: Sample): string {
    const part = (type: string, text: string): string =>
        `--part\nContent-Type: text/${type}; charset=utf-8\n\n${text}\n`;
    return [
        `From: ${from}\nTo: robin@mail.test\nSubject: ${subject}\nDate: Mon, 1 Mar 2027 09:00:00 +0000`,
        ...(headers ? [headers] : []),
        'MIME-Version: 1.0\nContent-Type: multipart/mixed; boundary=part\n',
        `${part(body.startsWith('<') ? 'html' : 'plain', body)}${calendar ? part('calendar', calendar) : ''}--part--\n`,
    ].join('\n');
}

export async function findingsOf(sample: Sample): Promise<Findings> {
    return extractFindings(await parseMail(Buffer.from(messageOf(sample))), new Date('2027-03-01T09:00:00Z'));
}

function stopText({ code, name, ...details }: Stop): string {
    return [code ?? name, ...Object.entries(details).flat()].join(' ');
}

/** Every field but the zones, which have tests of their own. */
function lineOf({ kind, startLocal, endLocal, reference, startZone, endZone, ...details }: BookingFacts): string {
    const fields = Object.entries(details)
        .sort(([a], [b]) => a.localeCompare(b))
        .map(
            ([name, value]: [string, unknown]) =>
                `${name}: ${name === 'from' || name === 'to' ? stopText(value as Stop) : String(value)}`,
        );
    return [`${kind} ${reference ?? '-'} ${startLocal} ${endLocal ?? '-'}`, ...fields].join('; ');
}

export async function linesOf(sample: Sample): Promise<string[]> {
    const { bookings, updates } = await findingsOf(sample);
    return [...bookings.map(lineOf), ...updates.map((update) => Object.values(update).join(' '))];
}
