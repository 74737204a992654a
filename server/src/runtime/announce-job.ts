import { defineJob } from '@/storage/jobs';
import type { Topic } from '@pfmail/common/api';
import { announce, type Mailbox } from './services';

/** A `pfmail` command has no sockets, so it leaves this job for the running server. */
export const announceJob = defineJob({
    kind: 'announce',
    async run(mailbox: Mailbox, topics: Topic[]) {
        for (const topic of topics) announce(mailbox, { topic });
    },
});
