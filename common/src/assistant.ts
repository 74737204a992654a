import { object, string } from 'yup';

export const MAX_ASSISTED_LENGTH = 20_000;

/** In UTF-16 code units, as JavaScript counts. `end` is not included. */
export interface TextRange {
    start: number;
    end: number;
}

export interface Correction {
    range: TextRange;
    /** The text in that range. It is never empty. */
    original: string;
    replacement: string;
    kind: 'spelling' | 'grammar' | 'wordiness';
}

export interface AssistantSuggestion extends Correction {
    id: string;
    /** Accepting or rejecting happens in the app, and the server never hears of it. */
    state: 'pending';
}

/** The body of `POST /assistant/suggest`. */
export const suggestSchema = object({
    text: string().defined().max(MAX_ASSISTED_LENGTH, 'The assistant reads at most ${max} characters at a time.'),
});

export function overlap(a: TextRange, b: TextRange): boolean {
    return a.start < b.end && b.start < a.end;
}

/** The range of `before` that gave way in making `after`, taking the change to be in one place. */
export function changedRange(before: string, after: string): TextRange {
    const shorter = Math.min(before.length, after.length);
    let [head, tail] = [0, 0];
    while (head < shorter && before[head] === after[head]) head += 1;
    while (head + tail < shorter && before.at(-1 - tail) === after.at(-1 - tail)) tail += 1;
    return { start: head, end: before.length - tail };
}
