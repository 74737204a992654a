import { resolve } from 'node:path';
import { rewrapMailboxKeys } from '@/maintenance/rewrap';
import { readConfig } from '@/runtime/config';
import { SetupError } from '@/runtime/errors';
import { masterKeyFileOf, readKeyFile } from '@/startup/master-key';
import { sealingKey } from '@/storage/sealing';
import { print } from './output';
import { whileStopped, withStore } from './with-store';

export async function rewrap(newKeyFile: string): Promise<void> {
    const config = readConfig(process.env);
    const oldSecret = await readKeyFile(masterKeyFileOf(config));
    const newSecret = await readKeyFile(newKeyFile);
    if (newSecret.equals(oldSecret)) throw new SetupError('That is the present master key. Name a new one.');

    const changed = await whileStopped(config, () =>
        withStore(config, 'write', (store) => rewrapMailboxKeys(store, sealingKey(oldSecret), sealingKey(newSecret))),
    );
    print(`Rewrapped ${changed} mailbox keys. Now set MASTER_KEY_FILE to ${resolve(newKeyFile)}.`);
    print('Earlier backups still need the old key.');
}
