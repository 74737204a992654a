import { createHash, randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { readConfig } from '@/runtime/config';
import { openStore } from '@/startup/open-storage';
import type { Store } from '@/storage/scope';
import type { TestUser } from './client';
import type { TestServer } from './server';
import { dumpTables } from './tables';

const hashOf = (bytes: Buffer) => createHash('sha256').update(bytes).digest('hex');

/** Every row and every large blob, in a form that is equal on both engines when the data is. */
export async function contentsOf(store: Store) {
    const { installation, ...tables } = await dumpTables(store);
    // A backup leaves this note in the original as it starts.
    tables.installation = installation.filter(({ name }) => name !== 'blobsHeldUntil');
    const textOf = (row: object) =>
        Object.entries(row)
            .map(([column, value]) => `${column}=${Buffer.isBuffer(value) ? hashOf(value) : JSON.stringify(value)}`)
            .join(' ');
    const locations = await locationsIn(store);
    return {
        rows: Object.fromEntries(Object.entries(tables).map(([name, rows]) => [name, rows.map(textOf).sort()])),
        largeBlobs: await Promise.all(locations.map(async (location) => hashOf(await store.blobStore.read(location)))),
    };
}

export async function contentsAt(env: Record<string, string | undefined>) {
    const store = await openStore(readConfig(env), 'read');
    return contentsOf(store).finally(() => store.db.destroy());
}

/** A message whose original lies in the blob store. */
export function largeMail(subject: string) {
    return { subject, text: 'Attached.', attachments: [{ filename: 'scan.bin', content: randomBytes(265_000) }] };
}

export async function deleteForGood(server: TestServer, user: TestUser, id: string) {
    await user.patch(`/messages/${id}`, { state: 'trash' });
    await user.delete(`/messages/${id}`);
    await server.settle();
}

/** The large blobs that rows name. */
export async function locationsIn({ db }: Store) {
    const rows = await db.selectFrom('blobs').select('location').execute();
    return rows.flatMap(({ location }) => location ?? []).sort();
}

export function blobFilesIn(dataDir: string) {
    const entries = readdirSync(join(dataDir, 'blobs'), { recursive: true, withFileTypes: true });
    return entries.flatMap((entry) => (entry.isFile() ? entry.name : [])).sort();
}
