/** The part of a draft that the assistant may see: what the user wrote, without quoted mail or the signature. */
import { FORWARD_RULE, SIGNATURE_RULE } from '@/features/compose/signature';
import type { TextRange } from '@pfmail/common/assistant';

export interface OwnWords {
    text: string;
    /** Where a place in `text` lies in the draft. */
    inDraft: (offset: number) => number;
}

const isQuoted = (line = ''): boolean => line.trimStart().startsWith('>');

/** Each with its line break. */
function ownLines(draft: string): TextRange[] {
    const lines = [...draft.matchAll(/[^\n]*\n|[^\n]+/g)];
    const own: TextRange[] = [];
    let isInSignature = false;
    for (const [number, { 0: line, index: start }] of lines.entries()) {
        if (line.startsWith(FORWARD_RULE)) break;
        const introducesQuote = line.trimEnd().endsWith(':') && isQuoted(lines[number + 1]?.[0]);
        isInSignature = line === `${SIGNATURE_RULE}\n` || (isInSignature && line.trim() !== '');
        if (!isQuoted(line) && !introducesQuote && !isInSignature) own.push({ start, end: start + line.length });
    }
    return own;
}

export function ownWordsIn(draft: string, within: TextRange): OwnWords {
    const parts = ownLines(draft)
        .map(({ start, end }) => ({ start: Math.max(start, within.start), end: Math.min(end, within.end) }))
        .filter(({ start, end }) => start < end);
    return {
        text: parts.map(({ start, end }) => draft.slice(start, end)).join(''),
        inDraft(offset) {
            let rest = offset;
            for (const { start, end } of parts) {
                if (rest < end - start) return start + rest;
                rest -= end - start;
            }
            return draft.length;
        },
    };
}
