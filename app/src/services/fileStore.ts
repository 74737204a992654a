/** Large things, such as bodies and attachments. A name may hold folders: `bodies/<id>`. Sign-out wipes it. */
import type { DocumentPickerAsset } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const root = (): Directory => new Directory(Paths.document, 'mailbox');
const fileNamed = (name: string): File => new File(root(), name);

export async function writeFile(name: string, content: string | Uint8Array): Promise<void> {
    const file = fileNamed(name);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
}

/** Takes over the picker's copy, which lies in a cache that the system may empty. */
export async function keepPickedFile(name: string, { uri }: DocumentPickerAsset): Promise<void> {
    const file = fileNamed(name);
    file.create({ intermediates: true, overwrite: true });
    await new File(uri).move(file, { overwrite: true });
}

/** A stored file for a FormData. React Native streams it from its URI, where the DOM's types know only a Blob. */
export async function formPartOf(name: string, mime: string): Promise<Blob | null> {
    const file = fileNamed(name);
    return file.exists ? ({ uri: file.uri, name: 'file', type: mime } as unknown as Blob) : null;
}

export async function hasFile(name: string): Promise<boolean> {
    return fileNamed(name).exists;
}

export async function readText(name: string): Promise<string | null> {
    const file = fileNamed(name);
    return file.exists ? file.text() : null;
}

export async function removeFile(name: string): Promise<void> {
    const file = fileNamed(name);
    if (file.exists) file.delete();
}

export async function removeAllFiles(): Promise<void> {
    if (root().exists) root().delete();
}

/** Hands a stored file to the system, which offers to show, save or share it under the last part of its name. */
export function openFile(name: string, mime: string): Promise<void> {
    return shareAsync(fileNamed(name).uri, { mimeType: mime });
}
