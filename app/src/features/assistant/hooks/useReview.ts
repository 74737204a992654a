import { useState } from 'react';
import { api } from '@/services/api';
import type { Page } from '@pfmail/common/api';
import { MAX_ASSISTED_LENGTH, type AssistantSuggestion, type TextRange } from '@pfmail/common/assistant';
import { SECOND_MS } from '@pfmail/common/time';
import { ownWordsIn, type OwnWords } from '../ownWords';
import { afterAccepting, afterTyping, reviewOf, type Review } from '../review';

/** Under the API client's own limit, which would take a slow assistant for a lost connection. */
const PATIENCE_MS = 25 * SECOND_MS;

type Outcome = 'asking' | 'forDraft' | 'forSelection' | 'none' | 'unavailable' | 'tooLong';

interface OpenReview {
    outcome: Outcome | null;
    suggestions: AssistantSuggestion[];
    ask: (selection: TextRange | null) => Promise<void>;
    accept: (suggestion: AssistantSuggestion) => void;
    reject: (suggestion: AssistantSuggestion) => void;
    close: () => void;
}

async function fetchSuggestions({ text, inDraft }: OwnWords): Promise<AssistantSuggestion[]> {
    if (!text.trim()) return [];
    const call = new AbortController();
    const timer = setTimeout(() => call.abort(), PATIENCE_MS);
    const { data } = await api
        .post<Page<AssistantSuggestion>>('/assistant/suggest', { text }, { signal: call.signal })
        .finally(() => clearTimeout(timer));
    return data.items.map((suggestion) => {
        const start = inDraft(suggestion.range.start);
        return { ...suggestion, range: { start, end: start + suggestion.original.length } };
    });
}

export function useReview(text: string, onChange: (text: string) => void): OpenReview {
    const [outcome, setOutcome] = useState<Outcome | null>(null);
    const [review, setReview] = useState<Review>({ text, suggestions: [] });
    if (review.suggestions.length > 0 && review.text !== text) setReview(afterTyping(review, text));

    function show(shown: Outcome | null, suggestions: AssistantSuggestion[] = []): void {
        setOutcome(shown);
        setReview({ text, suggestions });
    }

    return {
        outcome,
        suggestions: review.suggestions,
        async ask(selection) {
            const words = ownWordsIn(text, selection ?? { start: 0, end: text.length });
            if (words.text.length > MAX_ASSISTED_LENGTH) return show('tooLong');
            show('asking');
            try {
                const { suggestions } = reviewOf(text, await fetchSuggestions(words));
                const scope = selection ? 'forSelection' : 'forDraft';
                show(suggestions.length > 0 ? scope : 'none', suggestions);
            } catch {
                show('unavailable');
            }
        },
        accept(suggestion) {
            const next = afterAccepting(review, suggestion);
            setReview(next);
            onChange(next.text);
        },
        reject: ({ id }) => setReview({ ...review, suggestions: review.suggestions.filter((one) => one.id !== id) }),
        close: () => show(null),
    };
}
