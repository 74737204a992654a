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
