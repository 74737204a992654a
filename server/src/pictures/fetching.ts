/** Pictures are fetched when mail arrives and not when it is opened, so a fetch tells its sender nothing of the reader. */
import { isBlocked } from '@/junk/blocked-senders';
import type { FollowUpStep } from '@/messages/arrival';
import { hasRoomFor } from '@/messages/quota';
import { findMessage, getMessage, readBody } from '@/messages/store';
import type { StoredMessage } from '@/messages/stored-message';
import { download, isOutOfLocalReach } from '@/outside/request';
import { Refusal } from '@/runtime/errors';
import { announce, type Mailbox } from '@/runtime/services';
import { blobSizes, putBlobs } from '@/storage/blobs';
import { defineJob, enqueue } from '@/storage/jobs';
import { changeMailbox } from '@/storage/scope';
import { SECOND_MS } from '@pfmail/common/time';
import { identify } from './picture-type';
import { isRemote, pictureBlobId, remotePicturesOf } from './stored-pictures';

export const MAX_PICTURE_BYTES = 5 * 1024 * 1024;
const MAX_BYTES_A_MESSAGE = 25 * 1024 * 1024;
/** Less than the app waits for an answer. */
const TIME_LIMIT_A_MESSAGE_MS = 25 * SECOND_MS;
const FETCHES_AT_ONCE = 6;

const isUnwanted = ({ state }: StoredMessage): boolean => state === 'junk' || state === 'trash';

export const queuePictures: FollowUpStep = async (mailbox, { message, reading, envelope }) => {
    if (!envelope || isUnwanted(message)) return;
    const isFetchable = (source: string): boolean =>
        isRemote(source) && !isOutOfLocalReach(mailbox.config, new URL(source));
    if (reading.pictures.some(isFetchable)) await enqueue(mailbox, fetchPicturesJob, message.id);
};

export const fetchPicturesJob = defineJob({
    kind: 'fetch-pictures',
    concurrency: 8,
    maxAttempts: 3,
    async run(mailbox: Mailbox, messageId: string) {
        const message = await findMessage(mailbox, messageId);
        if (message && !isUnwanted(message)) await fetchMissing(mailbox, messageId);
    },
});

/** The only fetch that follows from something the user does. */
export async function fetchPicturesOnRequest(mailbox: Mailbox, messageId: string): Promise<void> {
    const { state, from } = await getMessage(mailbox, messageId);
    if (state === 'junk' || (await isBlocked(mailbox, from))) {
        throw new Refusal(409, 'unwanted_sender', 'Pictures are not loaded for Junk or for blocked senders.');
    }
    await fetchMissing(mailbox, messageId);
}

async function fetchMissing(mailbox: Mailbox, messageId: string): Promise<void> {
    const { pictures } = await readBody(mailbox, messageId);
    const waiting = (await remotePicturesOf(mailbox, messageId, pictures)).filter(({ state }) => state === 'missing');
    const deadline = AbortSignal.timeout(TIME_LIMIT_A_MESSAGE_MS);
    let bytesLeft = MAX_BYTES_A_MESSAGE;

    async function fetchInTurn(): Promise<void> {
        for (let next = waiting.shift(); next && bytesLeft > 0 && !deadline.aborted; next = waiting.shift()) {
            // A picture that fails stays missing. Its error is not logged, since it may name the sender's host.
            const bytes = await download(mailbox, next.url, MAX_PICTURE_BYTES, deadline).catch(() => undefined);
            bytesLeft -= bytes?.length ?? 0;
            const picture = bytes && bytesLeft >= 0 ? identify(bytes) : undefined;
            if (picture) await keep(mailbox, messageId, next.index, picture.isPixel ? Buffer.of() : picture.bytes);
        }
    }

    await Promise.all(Array.from({ length: FETCHES_AT_ONCE }, fetchInTurn));
    announce(mailbox, { topic: 'messages', id: messageId });
}

function keep(mailbox: Mailbox, messageId: string, index: number, bytes: Buffer): Promise<void> {
    const id = pictureBlobId(messageId, index);
    return changeMailbox(mailbox, async (mailbox) => {
        const isNeeded = (await findMessage(mailbox, messageId)) && !(await blobSizes(mailbox, [id])).has(id);
        if (isNeeded && (await hasRoomFor(mailbox, bytes.length))) await putBlobs(mailbox, [{ id, bytes }]);
    });
}
