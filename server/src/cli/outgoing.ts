import { transferBlobId, transfers, TRANSFERS } from '@/outbound/transfers';
import { readBlob } from '@/storage/blobs';
import { openMailbox } from '@/storage/mailbox-keys';
import { print } from './output';
import { withServices } from './with-services';

export function outgoing(): Promise<void> {
    return withServices(async (services) => {
        const senders = services.db.selectFrom('records').select('userId').distinct().where('kind', '=', TRANSFERS);
        for (const { userId } of await senders.execute()) {
            const mailbox = await openMailbox(services, userId);
            for (const { id, mailFrom, pending } of await transfers.list(mailbox)) {
                const raw = await readBlob(mailbox, transferBlobId(id));
                print(JSON.stringify({ from: mailFrom, to: pending, raw: raw?.toString() }));
            }
        }
    });
}
