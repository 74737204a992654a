/** `backup`, `restore` and `move`, which differ only in where they copy from and to. */
import { resolve } from 'node:path';
import { copyInstallation, whileBlobsAreHeld } from '@/maintenance/copy';
import { readConfig } from '@/runtime/config';
import { SetupError } from '@/runtime/errors';
import { checkMasterKey } from '@/startup/data-checks';
import { keepKeyInFolder, masterKeyFileOf, readKeyFile } from '@/startup/master-key';
import { inFolder, type Place } from '@/startup/open-storage';
import { sealingKey } from '@/storage/sealing';
import { print } from './output';
import { whileStopped, withEmptyStore, withStore } from './with-store';

export function backup(folder: string): Promise<void> {
    const config = readConfig(process.env);
    return withStore(config, 'write', ({ db }) =>
        whileBlobsAreHeld(db, Date, () => copy(config, inFolder(config, resolve(folder)))),
    );
}

export function restore(folder: string): Promise<void> {
    const config = readConfig(process.env);
    return whileStopped(config, () => copy(inFolder(config, resolve(folder)), config));
}

export function move(): Promise<void> {
    const config = readConfig(process.env);
    if (!config.databaseUrl) throw new SetupError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
    const before = inFolder(config, config.dataDir);
    return whileStopped(before, () => copy(before, config));
}

function copy(from: Place, to: Place): Promise<void> {
    return withStore(from, 'read', (source) =>
        withEmptyStore(to, async (target) => {
            // A copy that its key does not open would be of no use, and nobody would know until it was needed.
            await keepKeyInFolder(to, await readKeyFile(masterKeyFileOf(from)));
            await checkMasterKey(source.db, sealingKey(await readKeyFile(masterKeyFileOf(to))));
            const { rows, largeBlobs } = await copyInstallation(source, target);
            print(`Copied ${rows} rows and ${largeBlobs} large blobs.`);
        }),
    );
}
