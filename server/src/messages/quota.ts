import type { Mailbox, Services } from '@/runtime/services';
import { storedBytes } from '@/storage/blobs';

export const fitsQuota = ({ config }: Services, totalBytes: number): boolean => totalBytes <= config.quotaBytes;

export async function hasRoomFor(mailbox: Mailbox, bytes: number): Promise<boolean> {
    return fitsQuota(mailbox, (await storedBytes(mailbox)) + bytes);
}
