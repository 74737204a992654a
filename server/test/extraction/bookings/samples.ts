/** Short ways to write a message's tables, and what should be read from it. */
import { expect } from 'vitest';
import type { BookingFacts, Stop } from '@pfmail/common/booking-facts';
import { type Draft, findingsIn, table } from '../messages';

export interface Case extends Draft {
    name: string;
    /** One for each booking, then one for each cancellation. */
    lines: string[];
}

/** Blank lines divide tables, `|` divides cells, and `~` breaks a line within a cell. */
export function tables(text: string): string {
    const rowsOf = (block: string): string[][] =>
        block.split('\n').map((line) => line.replaceAll('~', '<br>').split('|'));
    return text
        .trim()
        .split(/\n\s*\n/)
        .map((block) => table(...rowsOf(block)))
        .join('');
}

/** Without a town that the airport's name has too. */
function stopText({ code, name, ...details }: Stop): string {
    const fields = Object.entries(details).filter(([field, value]) => field !== 'city' || !name.includes(value));
    return [code ?? name, ...fields.flat()].join(' ');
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

export async function linesIn(draft: Draft): Promise<string[]> {
    const { bookings, updates } = await findingsIn(draft);
    const cancellations = updates.filter(({ status }) => status === 'cancelled');
    return [...bookings.map(lineOf), ...cancellations.map((update) => Object.values(update).join(' '))];
}

export async function expectLines({ lines, ...draft }: Case): Promise<void> {
    expect(await linesIn(draft)).toEqual(lines);
}
