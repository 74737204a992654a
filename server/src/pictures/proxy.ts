/** `GET /proxy?u=` serves from storage and never fetches. An `<img>` carries no session, so its URL is signed. */
import { timingSafeEqual } from 'node:crypto';
import type { StoredAttachment } from '@/messages/attachments';
import type { StoredMessage } from '@/messages/stored-message';
import { fillPictures } from '@/reading/sanitising/picture-references';
import type { SanitisedBody } from '@/reading/sanitising/sanitise';
import { Refusal } from '@/runtime/errors';
import type { Mailbox, Services } from '@/runtime/services';
import { readBlob } from '@/storage/blobs';
import { openMailbox } from '@/storage/mailbox-keys';
import type { Message } from '@pfmail/common/messages';
import { DAY_MS } from '@pfmail/common/time';
import { placeholder, testPicture } from './bundled';
import { identify, type Picture } from './picture-type';
import { pictureBlobId, remotePicturesOf, type RemotePicture } from './stored-pictures';

/** The state is there so that a picture's URL changes when it arrives, and an open message shows it. */
type Grant = [userId: string, blobId: string, state: RemotePicture['state'], lastDay: number];

const BLANK = 'data:image/gif;base64,R0lGODlhAQABAIAAAAAAAP///yH5BAEAAAAALAAAAAABAAEAAAIBRAA7';

const today = ({ clock }: Services): number => Math.floor(clock.now() / DAY_MS);

function signed({ masterKey }: Services, payload: string): string {
    return `${payload}.${masterKey.digest('proxy', payload)}`;
}

/** It lasts until the end of tomorrow, and is the same all day, so that an open body is not drawn again for nothing. */
function proxyUrl(mailbox: Mailbox, blobId: string, state: RemotePicture['state']): string {
    const grant: Grant = [mailbox.userId, blobId, state, today(mailbox) + 1];
    return `/proxy?u=${signed(mailbox, Buffer.from(JSON.stringify(grant)).toString('base64url'))}`;
}

/** A stored body as the app shows it. */
export async function bodyWithPictures(
    mailbox: Mailbox,
    { id, state }: Pick<StoredMessage, 'id' | 'state'>,
    body: SanitisedBody,
    parts: StoredAttachment[],
): Promise<Pick<Message, 'bodyHtmlSanitised' | 'trackersRemoved' | 'picturesMissing'>> {
    const remote = await remotePicturesOf(mailbox, id, body.pictures);
    const urls = body.pictures.map((source, index) => {
        const picture = remote.find((candidate) => candidate.index === index);
        if (picture?.state === 'pixel') return BLANK;
        const isWithheld = picture?.state === 'stand-in' && state === 'junk';
        if (picture) return proxyUrl(mailbox, pictureBlobId(id, index), isWithheld ? 'missing' : picture.state);
        return proxyUrl(mailbox, parts.find(({ contentId }) => `cid:${contentId}` === source)?.id ?? '', 'stored');
    });
    return {
        bodyHtmlSanitised: fillPictures(body.html, (index) => urls[index] ?? BLANK),
        trackersRemoved: body.trackersRemoved + remote.filter((picture) => picture.state === 'pixel').length,
        picturesMissing: remote.filter((picture) => picture.state === 'missing').length,
    };
}

export async function proxiedPicture(services: Services, token: string): Promise<Picture> {
    const [userId, blobId, state] = verified(services, token);
    if (state === 'stand-in') return testPicture();
    const bytes = await readBlob(await openMailbox(services, userId), blobId);
    return (bytes && identify(bytes)) ?? placeholder();
}

function verified(services: Services, token: string): Grant {
    const [payload = ''] = token.split('.', 1);
    const [given, expected] = [Buffer.from(token), Buffer.from(signed(services, payload))];
    if (given.length !== expected.length || !timingSafeEqual(given, expected)) {
        throw new Refusal(403, 'not_signed', 'This is not the address of a picture in a message.');
    }
    const grant: Grant = JSON.parse(Buffer.from(payload, 'base64url').toString());
    const [, , , lastDay] = grant;
    if (today(services) > lastDay) throw new Refusal(403, 'expired', 'Open the message again to see this picture.');
    return grant;
}
