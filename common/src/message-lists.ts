/** The lists that `GET /messages?folder=` names: a state, a folder's id, `inbox:CATEGORY` or `label:ID`. */
import { idSchema, type Page } from './api';
import { CATEGORIES, listOf, MESSAGE_STATES, type Category, type MessageRow } from './messages';

/** With grouping on, each of these is one row of the Inbox. */
export const GROUPS = ['newsletter', 'notification', 'receipt'] as const;
export type Group = (typeof GROUPS)[number];

export interface MessagePage extends Page<MessageRow> {
    /** For a group: how many messages it has on all its pages. */
    total?: number;
}

/** `place` is a state or a folder's id. */
export type ListScope = { place: string; category?: Category } | { labelId: string };

const LABEL_PREFIX = 'label:';

export const inboxList = (category: Category): string => `inbox:${category}`;
export const labelList = (labelId: string): string => LABEL_PREFIX + labelId;

export function scopeOf(list: string): ListScope {
    if (list.startsWith(LABEL_PREFIX)) return { labelId: list.slice(LABEL_PREFIX.length) };
    const category = CATEGORIES.find((category) => inboxList(category) === list);
    return category ? { place: 'inbox', category } : { place: list };
}

export function isListName(list: string): boolean {
    const scope = scopeOf(list);
    if ('labelId' in scope) return idSchema.isValidSync(scope.labelId);
    return MESSAGE_STATES.some((state) => state === scope.place) || idSchema.isValidSync(scope.place);
}

export function isDiscarded({ state }: Pick<MessageRow, 'state'>): boolean {
    return state === 'junk' || state === 'trash';
}

export function isInScope(row: MessageRow, scope: ListScope): boolean {
    if ('labelId' in scope) return row.labelIds.includes(scope.labelId) && !isDiscarded(row);
    return listOf(row) === scope.place && (scope.category ?? row.category) === row.category;
}
