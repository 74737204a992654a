/** Recipients as people type and paste them. */
import type { Correspondent } from '@pfmail/common/sending';

const MAX_SUGGESTIONS = 4;

const QUOTED = /"[^"\n]*"/g;
const WORD_BREAK = /[\s<>()[\]"“”:]+/;
/** What is left around an address that was copied from a sentence or a spreadsheet. */
const STRAY_MARKS = /^['‘]+|['’.]{1,3}$/g;
const INVISIBLE = /[\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const ENDS_AN_ADDRESS = /[\s,;>]$/;

const addressesIn = (entry: string): string[] =>
    entry
        .split(WORD_BREAK)
        .filter((word) => word.includes('@'))
        .map((word) => word.replace(STRAY_MARKS, ''));

/** A name in quotes may hold commas, or an address other than the one in brackets after it. */
function withoutQuotedNames(list: string): string {
    return list.replace(QUOTED, (quoted, at: number) => {
        const isName = !quoted.includes('@') || /^ ?</.test(list.slice(at + quoted.length, at + quoted.length + 2));
        return isName ? '' : quoted;
    });
}

/**
 * Reads a list such as `"Lee, Ann" <ann@mail.test>; Ray, Bob <bob@mail.test>`, or a spreadsheet's rows. Names are
 * dropped. An entry without an address is kept, so that the user sees the slip and nobody is silently left out.
 */
export function splitRecipients(list: string): string[] {
    const lines = withoutQuotedNames(list.replace(INVISIBLE, '')).split(/[;\r\n]/);
    return lines.flatMap((line) =>
        line.split(',').flatMap((entry, index, entries) => {
            if (entry.includes('@')) return addressesIn(entry);
            const isSurname = !/\.\w\w/.test(entry) && /^\s*[^\s<@][^<@]*[<\t]/.test(entries[index + 1] ?? '');
            return isSurname ? [] : entry.trim() || [];
        }),
    );
}

/** Whether a change to the box ends what was being typed: by a separator after an address, or by pasting several. */
export function endsEntry(before: string, after: string): boolean {
    const isPasted = after.length > before.length + 1;
    return after.includes('@') && (ENDS_AN_ADDRESS.test(after) || (isPasted && splitRecipients(after).length > 1));
}

/** Those with a word of their name or address that starts with what was typed. */
export function completionsOf(typed: string, people: Correspondent[], chosen: string[]): Correspondent[] {
    const start = typed.trim().toLowerCase();
    if (!start) return [];
    const taken = new Set([start, ...chosen.map((email) => email.toLowerCase())]);
    const matches = ({ email, name }: Correspondent): boolean =>
        ` ${email} ${name} ${email.replace(/[@._+-]/g, ' ')}`.toLowerCase().includes(` ${start}`);
    return people
        .filter((person) => !taken.has(person.email.toLowerCase()) && matches(person))
        .slice(0, MAX_SUGGESTIONS);
}
