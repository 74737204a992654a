import { v7 as newId } from 'uuid';
import { reindex } from '@/messages/list-indexes';
import { getMessage } from '@/messages/store';
import { toRecord, type StoredMessage } from '@/messages/stored-message';
import { openMailbox } from '@/storage/mailbox-keys';
import { changeMailbox } from '@/storage/scope';
import type { TestUser } from './client';
import type { TestServer } from './server';

const ROWS_AN_INSERT = 500;

/** Delivers one message, and adds older rows like it, which have no bodies, until there are `count`. */
export async function fillLists(
    server: TestServer,
    user: TestUser,
    count: number,
    changesFor: (index: number) => Partial<StoredMessage>,
) {
    const { id } = await server.deliver(user, { subject: 'Model', text: 'Hello' });
    await changeMailbox(await openMailbox(server.running.services, user.user.id), async (mailbox) => {
        const model = await getMessage(mailbox, id);
        for (let start = 1; start < count; start += ROWS_AN_INSERT) {
            const messages = Array.from({ length: Math.min(ROWS_AN_INSERT, count - start) }, (_, offset) => {
                const listedAt = new Date(Date.parse(model.listedAt) - (start + offset) * 1000).toISOString();
                return { ...model, id: newId(), listedAt, ...changesFor(start + offset) };
            });
            const records = messages.map((message) => toRecord(mailbox, message));
            await mailbox.db.insertInto('messages').values(records).execute();
            for (const message of messages) await reindex(mailbox, undefined, message);
        }
    });
}
