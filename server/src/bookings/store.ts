/** The queries for notes. Each goes by an index, so none slows as a mailbox ages. */
import type { Mailbox } from '@/runtime/services';
import { lookupKeysOf } from './matching';
import { surelyOverAt, type Note } from './note';

const MAX_LISTED = 200;
/** How many of the newest messages about a booking are compared. */
const MAX_RELATED = 20;

const rowOf = (id: string): string => `booking-notes/${id}`;
const digestsOf = ({ key }: Mailbox, note: Note): string[] =>
    lookupKeysOf(note).map((lookupKey) => key.digest('booking', lookupKey));

const selectNotes = ({ db }: Mailbox) => db.selectFrom('bookingNotes').select(['id', 'sealed']);

function opened({ key }: Mailbox, rows: { id: string; sealed: Buffer }[]): Note[] {
    return rows.map(({ id, sealed }) => key.openJson<Note>(rowOf(id), sealed));
}

export async function findNote(mailbox: Mailbox, id: string): Promise<Note | undefined> {
    const query = selectNotes(mailbox).where('id', '=', id).where('userId', '=', mailbox.userId);
    return opened(mailbox, await query.execute())[0];
}

/** Those with a booking that may still be ahead. */
export async function listedNotes(mailbox: Mailbox): Promise<Note[]> {
    const query = selectNotes(mailbox)
        .where('userId', '=', mailbox.userId)
        .where('listedUntil', '>', mailbox.clock.now());
    return opened(mailbox, await query.orderBy('listedUntil').limit(MAX_LISTED).execute());
}

/** The stored notes that may be about the same bookings. */
export async function notesNear(mailbox: Mailbox, note: Note): Promise<Note[]> {
    const digests = digestsOf(mailbox, note);
    if (digests.length === 0) return [];
    const ids = mailbox.db
        .selectFrom('bookingKeys')
        .select('noteId')
        .distinct()
        .where('userId', '=', mailbox.userId)
        .where('digest', 'in', digests)
        .orderBy('noteId', 'desc')
        .limit(MAX_RELATED);
    return opened(mailbox, await selectNotes(mailbox).where('id', 'in', ids).execute());
}

export async function putNote(mailbox: Mailbox, note: Note): Promise<void> {
    const { db, userId, key } = mailbox;
    const { id, bookings, isDiscarded } = note;
    const listedUntil = isDiscarded ? 0 : Math.max(0, ...bookings.map(surelyOverAt));
    await removeNote(mailbox, id);
    await db
        .insertInto('bookingNotes')
        .values({ id, userId, listedUntil, sealed: key.sealJson(rowOf(id), note) })
        .execute();
    const keys = digestsOf(mailbox, note).map((digest) => ({ userId, noteId: id, digest }));
    if (keys.length > 0) await db.insertInto('bookingKeys').values(keys).execute();
}

export async function removeNote({ db, userId }: Mailbox, id: string): Promise<void> {
    await db.deleteFrom('bookingNotes').where('id', '=', id).where('userId', '=', userId).execute();
}
