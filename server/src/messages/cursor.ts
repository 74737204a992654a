/** A cursor names the last row of a page by its time and id, so the next page costs the same however deep it lies. */
import { Refusal } from '@/runtime/errors';

export interface Position {
    time: number;
    id: string;
}

export function writeCursor(time: number, id: string): string {
    return `${time}_${id}`;
}

export function readCursor(cursor: string): Position {
    const [, time, id] = /^(-?\d{1,15})_([\w-]{36})$/.exec(cursor) ?? [];
    if (!id) throw new Refusal(400, 'invalid', 'cursor must be a nextCursor from an earlier page.');
    return { time: Number(time), id };
}
