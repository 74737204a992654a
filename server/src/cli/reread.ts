import { rereadMail } from '@/inbound/reread';
import { announceJob } from '@/runtime/announce-job';
import { enqueue } from '@/storage/jobs';
import { print } from './output';
import { withMailbox } from './with-services';

export function reread(address: string): Promise<void> {
    return withMailbox(address, async (mailbox) => {
        const count = await rereadMail(mailbox);
        await enqueue(mailbox, announceJob, ['messages', 'action-items', 'bookings']);
        print(`${count} read again`);
    });
}
