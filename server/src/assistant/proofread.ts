/** Harper's corrections and our own, as one list. */
import { overlap, type Correction } from '@pfmail/common/assistant';
import { grammarCorrections } from './grammar';
import { wordinessCorrections } from './wordiness';

/** Longer than any word. Harper runs out of memory on a very long one. */
const MAX_WORD_LENGTH = 60;
/** What makes a run of characters a link, an address, a file name or a code. */
const NOT_A_WORD = /[@/\\_\d]|\w\.[a-z]{2}/;

export async function proofread(text: string): Promise<Correction[]> {
    const literals = [...text.matchAll(/\S+/g)]
        .filter(([run]) => run.length > MAX_WORD_LENGTH || NOT_A_WORD.test(run))
        .map(({ 0: run, index }) => ({ start: index, end: index + run.length }));
    const readable = text.replace(/\S+/g, (run) => (run.length > MAX_WORD_LENGTH ? ' '.repeat(run.length) : run));

    const kept: Correction[] = [];
    const found = [...(await grammarCorrections(readable)), ...wordinessCorrections(readable)];
    for (const correction of found.sort((a, b) => a.range.start - b.range.start)) {
        const isFree = correction.range.start >= (kept.at(-1)?.range.end ?? 0);
        if (isFree && !literals.some((literal) => overlap(literal, correction.range))) kept.push(correction);
    }
    return kept;
}
