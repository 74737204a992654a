/** Keeps the newest few of the messages that a search finds. */
import type { Entry } from './term-lists';

export interface Ranking {
    /** Whether a message received within these times could still be kept. Never, for the NaN of a vacant slot. */
    canUse(oldest: number, newest: number): boolean;
    add(entry: Entry): void;
    /** How many more it takes before it has to drop one. */
    room(): number;
    /** Newest first. */
    best(): Entry[];
}

function isNewer(a: Entry, b: Entry): boolean {
    return a.receivedAt === b.receivedAt ? a.messageId > b.messageId : a.receivedAt > b.receivedAt;
}

/** `after` is the last entry of the page before. */
export function newRanking(size: number, after?: Entry): Ranking {
    const kept: Entry[] = [];
    const latest = after?.receivedAt ?? Infinity;
    return {
        canUse: (oldest, newest) => oldest <= latest && newest >= (kept[size - 1]?.receivedAt ?? -Infinity),
        add(entry) {
            if (after && !isNewer(after, entry)) return;
            const found = kept.findIndex((other) => !isNewer(other, entry));
            const at = found < 0 ? kept.length : found;
            if (kept[at]?.messageId !== entry.messageId) kept.splice(at, 0, entry);
            if (kept.length > size) kept.pop();
        },
        room: () => size - kept.length,
        best: () => kept,
    };
}
