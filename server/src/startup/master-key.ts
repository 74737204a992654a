/** Real mode always names a key file of the operator's. Local mode otherwise keeps one in the data folder. */
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Config } from '@/runtime/config';
import { SetupError } from '@/runtime/errors';
import { KEY_BYTES } from '@/storage/sealing';

type KeySettings = Pick<Config, 'masterKeyFile' | 'dataDir'>;

export const masterKeyFileOf = ({ masterKeyFile, dataDir }: KeySettings): string =>
    masterKeyFile ?? join(dataDir, 'master.key');

export async function readKeyFile(file: string): Promise<Buffer> {
    if (!existsSync(file)) throw new SetupError(`The master key ${file} is missing.`);
    const secret = Buffer.from(await readFile(file, 'utf8'), 'base64');
    if (secret.length === KEY_BYTES) return secret;
    throw new SetupError(`${file} must hold ${KEY_BYTES} random bytes in base64, as "openssl rand -base64 32" prints.`);
}

/** Gives a data folder its key, where that is the key's place and it has none yet. */
export async function keepKeyInFolder(settings: KeySettings, secret: Buffer): Promise<void> {
    const file = masterKeyFileOf(settings);
    if (settings.masterKeyFile || existsSync(file)) return;
    await writeFile(file, `${secret.toString('base64')}\n`, { mode: 0o600, flush: true });
}
