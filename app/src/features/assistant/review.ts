/** Suggestions that wait for an answer, kept in step with the draft as it changes. */
import { changedRange, overlap, type AssistantSuggestion, type TextRange } from '@pfmail/common/assistant';

export interface Review {
    /** The draft that the ranges refer to. */
    text: string;
    suggestions: AssistantSuggestion[];
}

const isLetter = (character = ''): boolean => character.toLowerCase() !== character.toUpperCase();

/** Its words are there, and have not become part of longer ones. */
function stillFits(text: string, { range: { start, end }, original }: AssistantSuggestion): boolean {
    const splitsWord = (at: number): boolean => isLetter(text[at - 1]) && isLetter(text[at]);
    return text.slice(start, end) === original && !splitsWord(start) && !splitsWord(end);
}

export function reviewOf(text: string, suggestions: AssistantSuggestion[]): Review {
    return { text, suggestions: suggestions.filter((suggestion) => stillFits(text, suggestion)) };
}

/** `replaced` is the range of the old draft that gave way in making `text`. */
function afterEdit(review: Review, replaced: TextRange, text: string): Review {
    const growth = text.length - review.text.length;
    const moved = ({ start, end }: TextRange): TextRange =>
        start >= replaced.end ? { start: start + growth, end: end + growth } : { start, end };
    const untouched = review.suggestions.filter(({ range }) => !overlap(range, replaced));
    return reviewOf(
        text,
        untouched.map((suggestion) => ({ ...suggestion, range: moved(suggestion.range) })),
    );
}

export function afterAccepting(review: Review, { range, replacement }: AssistantSuggestion): Review {
    return afterEdit(review, range, review.text.slice(0, range.start) + replacement + review.text.slice(range.end));
}

export function afterTyping(review: Review, text: string): Review {
    return afterEdit(review, changedRange(review.text, text), text);
}
