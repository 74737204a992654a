/** Postings as text: for each term a line break, the term, a space, and one character for each slot that has the term. */
import { stemOf, type Terms, type Wanted } from '@pfmail/common/search-terms';

/** Slots are the characters that UTF-8 writes in two bytes. */
const FIRST_SLOT_CHARACTER = 0x80;
const SLOT_CHARACTERS = 1920;
const SPACE = 0x20;
const LINE_BREAK = 0x0a;

export const slotCharacter = (slot: number): string => String.fromCharCode(FIRST_SLOT_CHARACTER + slot);

const lineOf = (term: string, slots: string): string => (slots ? `\n${term} ${slots}` : '');

export function readPostings(text: string): Map<string, string> {
    const lines = text.split('\n').filter(Boolean);
    return new Map(lines.map((line) => line.split(' ') as [string, string]));
}

export function writePostings(postings: Map<string, string>): string {
    return [...postings].map(([term, slots]) => lineOf(term, slots)).join('');
}

/** Shared by all calls, as a search makes hundreds. */
const isMarked = new Uint8Array(SLOT_CHARACTERS);

/** Those of `slots` that have the term. It reads only the lines that match, straight from their bytes. */
export function slotsWith(postings: Buffer, { term, isPrefix }: Wanted, slots: number[]): number[] {
    const start = Buffer.from(isPrefix ? `\n${term}` : `\n${term} `);
    let at = postings.indexOf(start);
    if (at < 0) return [];
    isMarked.fill(0);
    for (; at >= 0; at = postings.indexOf(start, at)) {
        while (postings[at++] !== SPACE);
        for (; at < postings.length && postings[at] !== LINE_BREAK; at += 2) {
            const character = ((postings[at]! & 0x1f) << 6) | (postings[at + 1]! & 0x3f);
            isMarked[character - FIRST_SLOT_CHARACTER] = 1;
        }
    }
    return slots.filter((slot) => isMarked[slot]);
}

export interface Merge {
    /** A block's postings so far. */
    postings: string;
    vacantSlots: number[];
    /** The messages that take the slots from `firstSlot` on. */
    added: Terms[];
    firstSlot: number;
}

/** Gives the block's new postings by stem. This is most of the work of making a block. */
export function mergePostings({ postings, vacantSlots, added, firstSlot }: Merge): Map<string, string> {
    const slotsOf = readPostings(postings);
    const anyVacant = new RegExp(`[${vacantSlots.map(slotCharacter).join('')}]`, 'g');
    for (const [term, slots] of slotsOf) slotsOf.set(term, slots.replace(anyVacant, ''));
    for (const [at, terms] of added.entries()) {
        const slot = slotCharacter(firstSlot + at);
        for (const term of terms.split(' ')) if (term) slotsOf.set(term, (slotsOf.get(term) ?? '') + slot);
    }
    const byStem = new Map<string, string>();
    for (const [term, slots] of slotsOf) {
        const stem = stemOf(term);
        if (slots) byStem.set(stem, (byStem.get(stem) ?? '') + lineOf(term, slots));
    }
    return byStem;
}
