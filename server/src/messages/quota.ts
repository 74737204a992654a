import type { Mailbox } from '@/runtime/services';
import { storedBytes } from '@/storage/blobs';

export async function hasRoomFor(mailbox: Mailbox, bytes: number): Promise<boolean> {
    return (await storedBytes(mailbox)) + bytes <= mailbox.config.quotaBytes;
}
