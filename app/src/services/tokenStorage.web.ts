/** A browser has no keychain, so the token is kept in the origin's IndexedDB. */
import { del, get, set } from 'idb-keyval';

const KEY = 'session-token';

export async function readToken(): Promise<string | null> {
    return (await get<string>(KEY)) ?? null;
}

export function writeToken(token: string | null): Promise<void> {
    return token === null ? del(KEY) : set(KEY, token);
}
