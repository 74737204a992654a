import { api } from '@/services/api';
import { hasFile, writeFile } from '@/services/fileStore';
import type { Attachment } from '@pfmail/common/messages';
import { watchMailbox } from './registry';

const UNSAFE_IN_FILENAME = /^\.+|[^\p{L}\p{N} ._()-]/gu;
const MAX_FILENAME_LENGTH = 80;

/** Downloads it once, and gives its name in the file store. Undefined if the user signed out meanwhile. */
export async function saveAttachment({ id, filename }: Attachment): Promise<string | undefined> {
    // The sender chose the name, so it must not be able to leave its folder. Its end holds the extension.
    const name = `attachments/${id}/${filename.slice(-MAX_FILENAME_LENGTH).replace(UNSAFE_IN_FILENAME, '_') || id}`;
    if (await hasFile(name)) return name;
    const isSameMailbox = watchMailbox();
    const { data } = await api.get<ArrayBuffer>(`/attachments/${id}`, { responseType: 'arraybuffer', timeout: 0 });
    if (!isSameMailbox()) return undefined;
    await writeFile(name, new Uint8Array(data));
    return name;
}
