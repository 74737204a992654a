/** A block's directory: for each slot, when its message was received, and its id. A message keeps its slot for good. */
import type { Entry } from './term-lists';

const TIME_BYTES = 8;
const ID_BYTES = 36;
const SLOT_BYTES = TIME_BYTES + ID_BYTES;

/** What a deleted message leaves in its slot. */
export const VACANT: Entry = { messageId: ' '.repeat(ID_BYTES), receivedAt: NaN };

export function slotCount(directory: Buffer): number {
    return directory.length / SLOT_BYTES;
}

/** NaN for a vacant slot, and for one that was added after this directory was read. */
export function timeAt(directory: Buffer, slot: number): number {
    return slot < slotCount(directory) ? directory.readDoubleLE(slot * SLOT_BYTES) : NaN;
}

export function idAt(directory: Buffer, slot: number): string {
    return directory.toString('latin1', slot * SLOT_BYTES + TIME_BYTES, (slot + 1) * SLOT_BYTES);
}

export function slotOf(directory: Buffer, messageId: string): number | undefined {
    const at = directory.indexOf(messageId, 0, 'latin1');
    return at < 0 ? undefined : Math.floor(at / SLOT_BYTES);
}

export function fillSlot(directory: Buffer, slot: number, { messageId, receivedAt }: Entry): void {
    directory.writeDoubleLE(receivedAt, slot * SLOT_BYTES);
    directory.write(messageId, slot * SLOT_BYTES + TIME_BYTES, ID_BYTES, 'latin1');
}

export function withEntries(directory: Buffer, entries: Entry[]): Buffer {
    const longer = Buffer.concat([directory], directory.length + entries.length * SLOT_BYTES);
    entries.forEach((entry, at) => fillSlot(longer, slotCount(directory) + at, entry));
    return longer;
}

/** Undefined when every slot is vacant. */
export function spanOf(directory: Buffer): { oldest: number; newest: number } | undefined {
    const slots = Array.from({ length: slotCount(directory) }, (_, slot) => timeAt(directory, slot));
    const times = slots.filter((time) => !Number.isNaN(time));
    return times.length > 0 ? { oldest: Math.min(...times), newest: Math.max(...times) } : undefined;
}
