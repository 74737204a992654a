/** The user's folders, labels and filters. */
import { v7 as newId } from 'uuid';
import { orNotFound, Refusal } from '@/runtime/errors';
import { announce, type Mailbox } from '@/runtime/services';
import { sealedCollection } from '@/storage/collections';
import { changeMailbox } from '@/storage/scope';
import { MAX_ORGANISING_RECORDS, orderAfter, type Filter, type Folder, type Label } from '@pfmail/common/organising';
import { isNameTaken, type Named } from '@pfmail/common/record-names';

export interface Records<Item> {
    topic: 'folders' | 'labels' | 'filters';
    list(mailbox: Mailbox): Promise<Item[]>;
    /** Refuses with 404 when there is none. */
    get(mailbox: Mailbox, id: string): Promise<Item>;
    save(mailbox: Mailbox, fields: Omit<Item, 'id' | 'userId'> & { id?: string }): Promise<Item>;
    remove(mailbox: Mailbox, id: string): Promise<void>;
}

/** Sees a record beside all that are stored, and gives it back as it is to be stored. It may throw to refuse. */
type Admit<Item> = (mailbox: Mailbox, item: Item, stored: Item[]) => Promise<Item>;

function recordsOf<Item extends { id: string; userId: string }>(
    topic: Records<Item>['topic'],
    admit: Admit<Item>,
): Records<Item> {
    const items = sealedCollection<Item>(topic);
    return {
        topic,
        list: items.list,
        get: async (mailbox, id) => orNotFound(await items.find(mailbox, id), topic.slice(0, -1)),
        save: (mailbox, fields) =>
            changeMailbox(mailbox, async (mailbox) => {
                const { id = newId() } = fields;
                const stored = await items.list(mailbox);
                if (stored.filter((other) => other.id !== id).length >= MAX_ORGANISING_RECORDS) {
                    throw new Refusal(409, 'too_many', `A mailbox has at most ${MAX_ORGANISING_RECORDS} ${topic}.`);
                }
                const item = await admit(mailbox, { ...fields, id, userId: mailbox.userId } as Item, stored);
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

async function admitNamed<Item extends Named>(_mailbox: Mailbox, item: Item, stored: Item[]): Promise<Item> {
    if (isNameTaken(item, stored)) throw new Refusal(409, 'name_taken', `The name “${item.name}” is already in use.`);
    return item;
}

/** A new filter goes last unless it says otherwise. It may keep, but not gain, a label or folder that is gone. */
async function admitFilter(mailbox: Mailbox, filter: Filter, stored: Filter[]): Promise<Filter> {
    const before = stored.find(({ id }) => id === filter.id);
    const { labelId, moveFolderId } = filter.actions;
    if (labelId && labelId !== before?.actions.labelId) await labels.get(mailbox, labelId);
    if (moveFolderId && moveFolderId !== before?.actions.moveFolderId) await folders.get(mailbox, moveFolderId);
    return { ...filter, order: filter.order ?? before?.order ?? orderAfter(stored) };
}

export const folders = recordsOf<Folder>('folders', admitNamed);
export const labels = recordsOf<Label>('labels', admitNamed);

const storedFilters = recordsOf<Filter>('filters', admitFilter);
export const filters: Records<Filter> = {
    ...storedFilters,
    list: async (mailbox) => (await storedFilters.list(mailbox)).sort((a, b) => a.order - b.order),
};
