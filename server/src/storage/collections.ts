/** Small sealed records that are only ever fetched by id or all together: labels, filters, tasks and the like. */
import type { Database } from './database';
import { prepared } from './prepared';
import type { MailboxStorage } from './scope';

export interface Collection<Item extends { id: string }> {
    /** Oldest first. */
    list(mailbox: MailboxStorage): Promise<Item[]>;
    find(mailbox: MailboxStorage, id: string): Promise<Item | undefined>;
    /** Adds the item, or replaces the one with its id. Ids are stored in the clear: use a UUID or a keyed digest. */
    put(mailbox: MailboxStorage, item: Item): Promise<void>;
    remove(mailbox: MailboxStorage, id: string): Promise<void>;
}

interface Shelf {
    userId: string;
    kind: string;
}

const recordsOn = (db: Database, { userId, kind }: Shelf) =>
    db.selectFrom('records').select(['id', 'sealed']).where('userId', '=', userId).where('kind', '=', kind);

const selectAll = prepared((db, shelf: Shelf) => recordsOn(db, shelf).orderBy('createdAt').orderBy('id'));
const selectOne = prepared((db, wanted: Shelf & { id: string }) => recordsOn(db, wanted).where('id', '=', wanted.id));

export function sealedCollection<Item extends { id: string }>(kind: string): Collection<Item> {
    const rowOf = (id: string): string => `records/${kind}/${id}`;

    return {
        async list(mailbox) {
            const { rows } = await selectAll(mailbox, { userId: mailbox.userId, kind });
            return rows.map((row) => mailbox.key.openJson<Item>(rowOf(row.id), row.sealed));
        },
        async find(mailbox, id) {
            const [row] = (await selectOne(mailbox, { userId: mailbox.userId, kind, id })).rows;
            return row && mailbox.key.openJson<Item>(rowOf(id), row.sealed);
        },
        async put({ db, userId, key, clock }, item) {
            const sealed = key.sealJson(rowOf(item.id), item);
            await db
                .insertInto('records')
                .values({ userId, kind, id: item.id, createdAt: clock.now(), sealed })
                .onConflict((conflict) => conflict.columns(['userId', 'kind', 'id']).doUpdateSet({ sealed }))
                .execute();
        },
        async remove({ db, userId }, id) {
            await db
                .deleteFrom('records')
                .where('userId', '=', userId)
                .where('kind', '=', kind)
                .where('id', '=', id)
                .execute();
        },
    };
}

export function memoryCollection<Item extends { id: string }>(): Collection<Item> {
    const byUser = new Map<string, Map<string, Item>>();
    const itemsOf = ({ userId }: MailboxStorage): Map<string, Item> => {
        const items = byUser.get(userId) ?? new Map<string, Item>();
        byUser.set(userId, items);
        return items;
    };
    return {
        list: async (mailbox) => [...itemsOf(mailbox).values()],
        find: async (mailbox, id) => itemsOf(mailbox).get(id),
        put: async (mailbox, item) => void itemsOf(mailbox).set(item.id, item),
        remove: async (mailbox, id) => void itemsOf(mailbox).delete(id),
    };
}
