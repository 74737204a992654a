/** Opens the database, the blob store and the master key that the settings name, and checks that they belong together. */
import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { LRUCache } from 'lru-cache';
import { userIdFor } from '@/accounts/users';
import type { Config } from '@/runtime/config';
import { SetupError } from '@/runtime/errors';
import { folderBlobStore } from '@/storage/blob-store';
import { openDatabase } from '@/storage/database';
import { openMailbox } from '@/storage/mailbox-keys';
import { migrate } from '@/storage/migrate';
import type { Storage } from '@/storage/scope';
import { KEY_BYTES, sealingKey } from '@/storage/sealing';

export async function openStorage(
    config: Config,
    parts: Pick<Storage, 'clock' | 'wake'>,
): Promise<Storage & { operatorId: string }> {
    const { demo, dataDir } = config;
    const databaseUrl = demo ? undefined : config.databaseUrl;
    const engine = databaseUrl ? 'postgres' : 'sqlite';
    if (!demo) await mkdir(dataDir, { recursive: true, mode: 0o700 });
    const blobStore = folderBlobStore(join(dataDir, 'blobs'));
    const db = await openDatabase(engine, databaseUrl ?? (demo ? ':memory:' : join(dataDir, 'mail.sqlite')));
    try {
        await migrate(db, engine);
        await checkMode(db, config);
        const storage: Storage = {
            ...parts,
            db,
            engine,
            blobStore: demo ? { ...blobStore, inlineBytes: Infinity } : blobStore,
            masterKey: sealingKey(demo ? randomBytes(KEY_BYTES) : await readMasterKey(config)),
            mailboxKeys: new LRUCache({ max: 10_000 }),
        };
        return { ...storage, operatorId: await openOperatorMailbox(storage) };
    } catch (error) {
        await db.destroy();
        throw error;
    }
}

/** A lost OIDC_ISSUER would otherwise open real mail to local mode's sign-in, which asks for nothing. */
async function checkMode(db: Storage['db'], { mode }: Config): Promise<void> {
    const { value } = await db
        .insertInto('installation')
        .values({ name: 'mode', value: mode })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: 'mode' }))
        .returning('value')
        .executeTakeFirstOrThrow();
    if (value === mode) return;
    const fix = value === 'real' ? 'Set OIDC_ISSUER again' : 'Use a new DATA_DIR or DATABASE_URL for real mode';
    throw new SetupError(`This database was made in ${value} mode, and cannot be opened in ${mode} mode. ${fix}.`);
}

/** Local mode makes a key in the data folder. Real mode always names a file of the operator's. */
async function readMasterKey({ masterKeyFile, dataDir }: Config): Promise<Buffer> {
    const file = masterKeyFile ?? join(dataDir, 'master.key');
    if (!masterKeyFile && !existsSync(file)) {
        await writeFile(file, `${randomBytes(KEY_BYTES).toString('base64')}\n`, { mode: 0o600, flush: true });
    }
    const key = Buffer.from(existsSync(file) ? await readFile(file, 'utf8') : '', 'base64');
    if (key.length === KEY_BYTES) return key;
    throw new SetupError(`${file} must hold ${KEY_BYTES} random bytes in base64, as "openssl rand -base64 32" prints.`);
}

async function openOperatorMailbox(storage: Storage): Promise<string> {
    const operatorId = await userIdFor(storage, { issuer: 'pfmail', subject: 'operator', name: null });
    await openMailbox(storage, operatorId).catch(() => {
        throw new SetupError('The master key is not the one that this database was sealed with.');
    });
    return operatorId;
}
