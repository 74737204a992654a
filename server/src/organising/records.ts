/** The user's folders, labels and filters. */
import { v7 as newId } from 'uuid';
import { orNotFound, Refusal } from '@/runtime/errors';
import { announce, type Mailbox } from '@/runtime/services';
import { sealedCollection } from '@/storage/collections';
import { changeMailbox } from '@/storage/scope';
import { MAX_ORGANISING_RECORDS, type Filter, type Folder, type Label } from '@pfmail/common/organising';

export interface Records<Item> {
    topic: 'folders' | 'labels' | 'filters';
    list(mailbox: Mailbox): Promise<Item[]>;
    /** Refuses with 404 when there is none. */
    get(mailbox: Mailbox, id: string): Promise<Item>;
    save(mailbox: Mailbox, fields: Omit<Item, 'id' | 'userId'> & { id?: string }): Promise<Item>;
    remove(mailbox: Mailbox, id: string): Promise<void>;
}

function recordsOf<Item extends { id: string; userId: string }>(topic: Records<Item>['topic']): Records<Item> {
    const items = sealedCollection<Item>(topic);
    return {
        topic,
        list: items.list,
        get: async (mailbox, id) => orNotFound(await items.find(mailbox, id), topic.slice(0, -1)),
        save: (mailbox, fields) =>
            changeMailbox(mailbox, async (mailbox) => {
                const item = { ...fields, id: fields.id ?? newId(), userId: mailbox.userId } as Item;
                const others = (await items.list(mailbox)).filter(({ id }) => id !== item.id);
                if (others.length >= MAX_ORGANISING_RECORDS) {
                    throw new Refusal(409, 'too_many', `A mailbox has at most ${MAX_ORGANISING_RECORDS} ${topic}.`);
                }
                await items.put(mailbox, item);
                announce(mailbox, { topic });
                return item;
            }),
        async remove(mailbox, id) {
            await items.remove(mailbox, id);
            announce(mailbox, { topic });
        },
    };
}

export const folders = recordsOf<Folder>('folders');
export const labels = recordsOf<Label>('labels');
export const filters = recordsOf<Filter>('filters');
