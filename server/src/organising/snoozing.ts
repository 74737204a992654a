import { findMessage, updateMessage } from '@/messages/store';
import type { MessageListener } from '@/messages/stored-message';
import type { Mailbox } from '@/runtime/services';
import { cancelJob, defineJob, enqueue } from '@/storage/jobs';
import { changeMailbox } from '@/storage/scope';

/** Returns a snoozed message to the top of the Inbox, unread, unless it has been moved or snoozed again since. */
export const endSnoozeJob = defineJob({
    kind: 'end-snooze',
    run: (mailbox: Mailbox, id: string) =>
        changeMailbox(mailbox, async (mailbox) => {
            const until = (await findMessage(mailbox, id))?.snoozedUntil;
            const now = mailbox.clock.now();
            if (!until || Date.parse(until) > now) return;
            const listedAt = new Date(now).toISOString();
            await updateMessage(mailbox, id, () => ({ state: 'inbox', snoozedUntil: null, isRead: false, listedAt }));
        }),
});

export const snoozeListener: MessageListener = {
    async onChanged(mailbox, before, { id, snoozedUntil }) {
        if (snoozedUntil === before.snoozedUntil) return;
        if (snoozedUntil) await enqueue(mailbox, endSnoozeJob, id, { runAt: Date.parse(snoozedUntil), subject: id });
        else await cancelJob(mailbox, endSnoozeJob, id);
    },
};
