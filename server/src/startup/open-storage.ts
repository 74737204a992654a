/** Opens the database, the blob store and the master key that the settings name, and checks that they belong together. */
import { randomBytes } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { userIdFor } from '@/accounts/users';
import type { Config } from '@/runtime/config';
import { withSetting } from '@/runtime/errors';
import { folderBlobStore } from '@/storage/blob-store';
import { openDatabase } from '@/storage/database';
import { migrate } from '@/storage/migrate';
import { s3BlobStore } from '@/storage/s3-store';
import { BLANKS, type Storage, type Store } from '@/storage/scope';
import { KEY_BYTES, sealingKey } from '@/storage/sealing';
import type { Access } from '@/storage/sqlite';
import { checkBlobsAreThere, checkBucket } from './blob-checks';
import { checkMasterKey, checkMode, OPERATOR, recordedMode, recordMode } from './data-checks';
import { keepKeyInFolder, masterKeyFileOf, readKeyFile } from './master-key';

/** The settings that say where an installation lies. */
export type Place = Pick<Config, 'mode' | 'masterKeyFile' | 'dataDir' | 'databaseUrl' | 'bucket' | 'demo'>;

/** The same installation with all its rows and blobs in one folder, whatever else its settings name. A backup is that. */
export const inFolder = ({ mode, masterKeyFile }: Place, dataDir: string): Place => ({ mode, masterKeyFile, dataDir });

export const sqliteFileIn = (dataDir: string): string => join(dataDir, 'mail.sqlite');

export async function openStore(place: Place, access: Access): Promise<Store> {
    const { demo, dataDir, databaseUrl, bucket, masterKeyFile } = place;
    const blobStore = bucket ? s3BlobStore(bucket) : folderBlobStore(join(dataDir, 'blobs'));
    if (demo) {
        const db = await openDatabase('sqlite', ':memory:');
        return { db, engine: 'sqlite', blobStore: { ...blobStore, inlineBytes: Infinity } };
    }
    const isStateless = databaseUrl && bucket && masterKeyFile;
    if (access !== 'read' && !isStateless) await mkdir(dataDir, { recursive: true, mode: 0o700 });
    const engine = databaseUrl ? 'postgres' : 'sqlite';
    const db = await openDatabase(engine, databaseUrl ?? sqliteFileIn(dataDir), access);
    if (databaseUrl) await withSetting('DATABASE_URL', () => sql`select 1`.execute(db));
    return { db, engine, blobStore };
}

export async function openStorage(
    config: Config,
    parts: Pick<Storage, 'clock' | 'wake'>,
): Promise<Storage & { operatorId: string }> {
    await checkBucket(config);
    const store = await openStore(config, 'write');
    const { db, engine } = store;
    try {
        const mode = await recordedMode(db);
        if (!mode && !config.demo) await keepKeyInFolder(config, randomBytes(KEY_BYTES));
        await migrate(db, engine);
        checkMode(mode ?? (await recordMode(db, config)), config);
        const masterKey = sealingKey(config.demo ? randomBytes(KEY_BYTES) : await readKeyFile(masterKeyFileOf(config)));
        const storage: Storage = { ...parts, ...store, masterKey, mailboxKeys: new LRUCache({ max: 10_000 }) };
        const operatorId = await userIdFor(storage, OPERATOR);
        await checkMasterKey(db, masterKey);
        await checkBlobsAreThere(store);
        return { ...BLANKS, ...storage, operatorId };
    } catch (error) {
        await db.destroy();
        throw error;
    }
}
