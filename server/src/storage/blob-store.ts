/** Where large sealed blobs lie. It sees only random names and ciphertext. */
import { mkdir, open, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export interface BlobStore {
    /** Blobs up to this size stay in the database, where they share their transaction's one sync. */
    inlineBytes: number;
    /** Resolves once the bytes are durable. */
    write(location: string, bytes: Buffer): Promise<void>;
    read(location: string): Promise<Buffer>;
    remove(location: string): Promise<void>;
}

export function folderBlobStore(folder: string): BlobStore {
    const pathOf = (location: string): string => join(folder, location.slice(-2), location);
    return {
        inlineBytes: 256 * 1024,
        async write(location, bytes) {
            const path = pathOf(location);
            const created = await mkdir(dirname(path), { recursive: true });
            await writeFile(path, bytes, { flush: true });
            await syncFolder(dirname(path));
            if (created) await syncFolder(folder);
        },
        read: (location) => readFile(pathOf(location)),
        remove: (location) => rm(pathOf(location), { force: true }),
    };
}

/** A new file's name is durable only once its folder is synced. Windows neither needs nor allows that. */
async function syncFolder(folder: string): Promise<void> {
    if (process.platform === 'win32') return;
    const handle = await open(folder, 'r');
    await handle.sync().finally(() => handle.close());
}
