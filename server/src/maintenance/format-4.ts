/**
 * Brings what format 4 sealed up to date, which a migration cannot, having no keys. That format had unpacked bodies,
 * no categories, no search or label index, and other places for bookings and export files.
 */
import { idOf, mentionsIn, type Note } from '@/bookings/note';
import { putNote } from '@/bookings/store';
import { pieceId, storedExports } from '@/exports/stored-export';
import { bodyBlobId, updateMessage } from '@/messages/store';
import { labels } from '@/organising/records';
import { packBody } from '@/reading/packed-body';
import type { Reading } from '@/reading/reading';
import { orNotFound } from '@/runtime/errors';
import type { Mailbox, Services } from '@/runtime/services';
import { indexIfMissing } from '@/search/indexing';
import { deleteBlobs, putBlobs, readBlob } from '@/storage/blobs';
import { sealedCollection } from '@/storage/collections';
import { openMailbox } from '@/storage/mailbox-keys';
import { UPGRADED_UP_TO } from '@/storage/migrations/0005-organising';
import { changeMailbox, transact } from '@/storage/scope';
import { rawBlobId } from '@/storage/spool';

const MESSAGES_A_COMMIT = 16;

type OldNote = Omit<Note, 'isDiscarded' | 'entryIds'> & { isSetAside: boolean };

interface OldMessage {
    id: string;
    userId: string;
    receivedAt: number;
}

type ReadMessage = OldMessage & Pick<Reading, 'category' | 'terms'>;

const oldNotes = sealedCollection<OldNote>('bookings');

/** Runs before any new mail is stored. It resumes after a crash, and nodes that start together each do a part. */
export async function upgradeFromFormat4(services: Services): Promise<void> {
    const progress = services.db.selectFrom('installation').select('value').where('name', '=', UPGRADED_UP_TO);
    let reached = await progress.executeTakeFirst();
    if (reached) services.log.info('bringing earlier mail up to date');
    for (; reached; reached = await progress.executeTakeFirst()) await upgradeAfter(services, reached.value);
}

async function upgradeAfter(services: Services, lastId: string): Promise<void> {
    const messages = services.db.selectFrom('messages').select(['id', 'userId', 'receivedAt']).orderBy('id');
    const page = await messages.where('id', '>', lastId).limit(MESSAGES_A_COMMIT).execute();
    const newLastId = page.at(-1)?.id;
    if (!newLastId) return finish(services);

    const read = await Promise.all(page.map((message) => readAgain(services, message)));
    await transact(services, async (services) => {
        const claim = services.db.updateTable('installation').set({ value: newLastId }).returning('name');
        if (!(await claim.where('name', '=', UPGRADED_UP_TO).where('value', '=', lastId).executeTakeFirst())) return;
        for (const message of read) await upgradeMessage(await openMailbox(services, message.userId), message);
    });
}

async function finish(services: Services): Promise<void> {
    const owners = services.db.selectFrom('records').select('userId').where('kind', '=', 'exports');
    for (const { userId } of await owners.execute()) await upgradeExports(await openMailbox(services, userId));
    await services.db.deleteFrom('installation').where('name', '=', UPGRADED_UP_TO).execute();
}

async function readAgain(services: Services, message: OldMessage): Promise<ReadMessage> {
    const raw = await readBlob(await openMailbox(services, message.userId), rawBlobId(message.id));
    const { category, terms } = await services.read({
        raw: orNotFound(raw, 'message'),
        receivedAt: message.receivedAt,
    });
    return { ...message, category, terms };
}

async function upgradeMessage(mailbox: Mailbox, { id, category, terms }: ReadMessage): Promise<void> {
    // The old body is kept, because fetched pictures are named by their place in it.
    const body = JSON.parse(String(await readBlob(mailbox, bodyBlobId(id))));
    await deleteBlobs(mailbox, [bodyBlobId(id)]);
    await putBlobs(mailbox, [{ id: bodyBlobId(id), bytes: packBody(body) }]);

    // A deleted label stayed on its messages.
    const existing = new Set((await labels.list(mailbox)).map((label) => label.id));
    const message = await updateMessage(mailbox, id, ({ labelIds }) => ({
        category,
        labelIds: labelIds.filter((labelId) => existing.has(labelId)),
    }));
    await indexIfMissing(mailbox, message, terms);

    const note = await oldNotes.find(mailbox, id);
    if (note) await upgradeNote(mailbox, note);
}

/** A booking's calendar entry had the booking's own id. */
async function upgradeNote(mailbox: Mailbox, { isSetAside, ...old }: OldNote): Promise<void> {
    const note: Note = { ...old, isDiscarded: isSetAside, entryIds: {} };
    for (const id of mentionsIn(note).map(idOf)) {
        if (await mailbox.companions.linkCalendar.find(mailbox, id)) note.entryIds[id] = id;
    }
    await putNote(mailbox, note);
    await oldNotes.remove(mailbox, note.id);
}

/** Each piece moves in a transaction of its own, since a file can be as large as its mailbox. */
async function upgradeExports(mailbox: Mailbox): Promise<void> {
    for (const { id, pieces } of await storedExports.list(mailbox)) {
        for (let number = 0; number < pieces; number++) {
            await changeMailbox(mailbox, (mailbox) => movePiece(mailbox, id, number));
        }
    }
}

async function movePiece(mailbox: Mailbox, exportId: string, number: number): Promise<void> {
    const oldId = `${exportId}/${number}`;
    const [job, bytes] = [await storedExports.find(mailbox, exportId), await readBlob(mailbox, oldId)];
    if (!job || !bytes) return;
    await deleteBlobs(mailbox, [oldId]);
    await putBlobs(mailbox, [{ id: pieceId(exportId, number), bytes }]);
    const sizeBytes = (number === 0 ? 0 : job.sizeBytes) + bytes.length;
    await storedExports.put(mailbox, { ...job, sizeBytes, messagesTotal: job.messagesWritten });
}
