/** A fetched picture is a blob named by its message and its index. An empty blob marks one that was a pixel. */
import { readBody } from '@/messages/store';
import type { MessageListener } from '@/messages/stored-message';
import { isOutOfLocalReach } from '@/outside/request';
import type { Mailbox } from '@/runtime/services';
import { blobSizes, deleteBlobs } from '@/storage/blobs';

export interface RemotePicture {
    index: number;
    url: URL;
    /** In local mode, `stand-in` is a picture whose host may not be reached. */
    state: 'stored' | 'pixel' | 'missing' | 'stand-in';
}

export const pictureBlobId = (messageId: string, index: number): string => `${messageId}/picture/${index}`;

export const isRemote = (source: string): boolean => !source.startsWith('cid:');

export async function remotePicturesOf(
    mailbox: Mailbox,
    messageId: string,
    sources: string[],
): Promise<RemotePicture[]> {
    const remote = sources.flatMap((source, index) => (isRemote(source) ? { index, url: new URL(source) } : []));
    const sizes = await blobSizes(
        mailbox,
        remote.map(({ index }) => pictureBlobId(messageId, index)),
    );
    return remote.map(({ index, url }) => {
        const size = sizes.get(pictureBlobId(messageId, index));
        if (size !== undefined) return { index, url, state: size > 0 ? 'stored' : 'pixel' };
        return { index, url, state: isOutOfLocalReach(mailbox.config, url) ? 'stand-in' : 'missing' };
    });
}

export const pictureListener: MessageListener = {
    async onDeleted(mailbox, { id }) {
        const { pictures } = await readBody(mailbox, id);
        await deleteBlobs(
            mailbox,
            pictures.map((_source, index) => pictureBlobId(id, index)),
        );
    },
};
