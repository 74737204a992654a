import type { MessageRow } from '@pfmail/common/messages';
import type { TestUser } from '../support/client';

/** Every page of a search. */
export async function searchAll(user: TestUser, q: string) {
    const rows: MessageRow[] = [];
    for (let cursor = ''; cursor !== null;) {
        const page = await user.get(`/search?${new URLSearchParams({ q, cursor })}`);
        rows.push(...page.items);
        cursor = page.nextCursor;
    }
    return rows;
}
