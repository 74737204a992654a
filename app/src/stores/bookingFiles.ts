/** Puts all that a booking's message needs on the device: its cards, its tickets, and the pictures in its body. */
import { api, statusOf } from '@/services/api';
import { removeFile, writeFile } from '@/services/fileStore';
import type { Attachment, Message } from '@pfmail/common/messages';
import { saveAttachment } from './attachmentFiles';
import { watchMailbox } from './registry';
import { embeddedBodyFile, useMessageStore } from './useMessageStore';

const PICTURE_URL = /\/proxy\?u=[\w.-]+/g;
const TICKET_NAME = /\.(pdf|pkpass)$/i;

export const isTicket = ({ filename, mime }: Attachment): boolean =>
    mime === 'application/pdf' || TICKET_NAME.test(filename);

/** Boarding codes are pictures, so they go into the saved body itself. */
async function withPicturesEmbedded(html: string): Promise<string> {
    const embedded = new Map<string, string>();
    for (const url of new Set(html.match(PICTURE_URL))) {
        const { data, headers } = await api.get<ArrayBuffer>(url, { responseType: 'arraybuffer' });
        const bytes = Array.from(new Uint8Array(data), (byte) => String.fromCharCode(byte)).join('');
        embedded.set(url, `data:${headers['content-type']};base64,${btoa(bytes)}`);
    }
    return html.replace(PICTURE_URL, (url) => embedded.get(url) ?? url);
}

/** Resolves with whether the server had all of its pictures. */
export async function keepMessage(id: string): Promise<boolean> {
    const isSameMailbox = watchMailbox();
    await useMessageStore.getState().download(id);
    const { data: message } = await api.get<Message>(`/messages/${id}`);
    for (const ticket of message.attachments.filter(isTicket)) await saveAttachment(ticket);
    const html = await withPicturesEmbedded(message.bodyHtmlSanitised);
    if (isSameMailbox()) await writeFile(embeddedBodyFile(id), html);
    return message.picturesMissing === 0;
}

/** It is loaded once more, since the saved copy of a cancelled booking must not still say that it stands. */
export async function releaseMessage(id: string): Promise<void> {
    try {
        await useMessageStore.getState().download(id);
    } catch (error) {
        if (statusOf(error) !== 404) throw error;
    }
    await removeFile(embeddedBodyFile(id));
}
