/** What a query means: words, and the `from:`, `has:attachment` and `label:` conditions that the app shows as chips. */
import { object, string } from 'yup';
import type { MessageRow } from './messages';
import type { Label } from './organising';
import { foldText, HAS_ATTACHMENT, labelTerm, SENDER_SIGN, wantedIn, type Terms, type Wanted } from './search-terms';

const MAX_QUERY_LENGTH = 300;
/** For the words, and for a sender, so that both fit a query with every chip. */
export const MAX_TYPED_LENGTH = 110;

/** The query string of `GET /search`. */
export const searchSchema = object({ q: string().defined().max(MAX_QUERY_LENGTH), cursor: string() });

export interface Query {
    text: string;
    from?: string;
    hasAttachment?: boolean;
    labelId?: string;
}

/** A value with spaces is written in double quotes. */
const CONDITION = /(?:^|\s)(?:(from|label):\s*(?:"([^"]*)"?|(\S*))|has:attachments?(?!\S))/gi;

export function writeQuery({ text, from, hasAttachment, labelId }: Query): string {
    const conditions = [
        from && `from:"${from.replaceAll('"', ' ')}"`,
        hasAttachment && 'has:attachment',
        labelId && `label:${labelId}`,
    ];
    return [...conditions, text.trim()].filter(Boolean).join(' ');
}

export function namesALabel(query: string): boolean {
    return /label:/i.test(query);
}

/** All that a message must have. A query that wants nothing finds nothing. A label is given by its name or id. */
export function readQuery(query: string, labels: Pick<Label, 'id' | 'name'>[]): Wanted[] {
    const exactly = (term: string): Wanted[] => [{ term, isPrefix: false }];
    const conditions = [...query.matchAll(CONDITION)].flatMap(([, field, quoted, bare = '']) => {
        const value = quoted ?? bare;
        if (!field) return exactly(HAS_ATTACHMENT);
        if (field.toLowerCase() === 'from') return wantedIn(value, SENDER_SIGN);
        const label = labels.find(({ id, name }) => id === value || foldText(name) === foldText(value));
        return exactly(labelTerm(label?.id ?? 'unknown'));
    });
    return [...conditions, ...wantedIn(query.replace(CONDITION, ' '))];
}

/** Adds the terms that the has:attachment and label conditions look for. */
export function withMarks(terms: Terms, marks: Pick<MessageRow, 'hasAttachments' | 'labelIds'>): Terms {
    const added = [...(marks.hasAttachments ? [HAS_ATTACHMENT] : []), ...marks.labelIds.map(labelTerm)];
    return terms + added.map((term) => `${term} `).join('');
}

export function hasAll(terms: Terms, wanted: Wanted[]): boolean {
    return wanted.every(({ term, isPrefix }) => terms.includes(isPrefix ? ` ${term}` : ` ${term} `));
}
