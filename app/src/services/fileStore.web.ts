import type { DocumentPickerAsset } from 'expo-document-picker';
import { clear, createStore, del, get, set } from 'idb-keyval';
import { MINUTE_MS } from '@pfmail/common/time';

const files = createStore('mailbox-files', 'files');
const readBlob = (name: string): Promise<Blob | undefined> => get<Blob>(name, files);

export function writeFile(name: string, content: string | Uint8Array<ArrayBuffer>): Promise<void> {
    return set(name, new Blob([content], { type: 'application/octet-stream' }), files);
}

/** Its bytes are copied, since a stored File only points at the disk, where it may be moved or changed. */
export async function keepPickedFile(name: string, { file }: DocumentPickerAsset): Promise<void> {
    if (!file) throw new Error('The picker gave no file');
    await writeFile(name, new Uint8Array(await file.arrayBuffer()));
}

export async function formPartOf(name: string, mime: string): Promise<Blob | null> {
    const blob = await readBlob(name);
    return blob ? new Blob([blob], { type: mime }) : null;
}

export async function hasFile(name: string): Promise<boolean> {
    return (await readBlob(name)) !== undefined;
}

export async function readText(name: string): Promise<string | null> {
    return (await readBlob(name))?.text() ?? null;
}

export function removeFile(name: string): Promise<void> {
    return del(name, files);
}

export function removeAllFiles(): Promise<void> {
    return clear(files);
}

/** Always a download of plain bytes: a sender's HTML or SVG, shown from a blob URL, would run as our origin. */
export async function openFile(name: string): Promise<void> {
    const blob = await readBlob(name);
    if (!blob) throw new Error('No such file is stored');
    const link = document.createElement('a');
    link.href = URL.createObjectURL(blob);
    link.download = name.slice(name.lastIndexOf('/') + 1);
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
