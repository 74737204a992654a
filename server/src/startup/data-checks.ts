/** Whether a database belongs with this version of the program, this mode and this master key. */
import type { Identity } from '@/accounts/users';
import type { Config } from '@/runtime/config';
import { SetupError } from '@/runtime/errors';
import type { Database } from '@/storage/database';
import { isWrappedBy } from '@/storage/mailbox-keys';
import { FORMAT_VERSION, formatVersionOf } from '@/storage/migrate';
import type { SealingKey } from '@/storage/sealing';

export const OPERATOR: Identity = { issuer: 'pfmail', subject: 'operator', name: null };

/** The mode that the database was made in, or undefined while it holds no installation. */
export async function recordedMode(db: Database): Promise<string | undefined> {
    const version = await formatVersionOf(db);
    if (version > FORMAT_VERSION) {
        throw new SetupError(
            `This data was written by a newer pfmail: its format is ${version}, and this one reads up to ` +
                `${FORMAT_VERSION}. Install the newer version, or restore a backup from before the upgrade.`,
        );
    }
    if (version === 0) return undefined;
    return (await db.selectFrom('installation').select('value').where('name', '=', 'mode').executeTakeFirst())?.value;
}

/** Resolves with the mode that stands, which is another node's if that was quicker. */
export async function recordMode(db: Database, { mode }: Config): Promise<string> {
    const { value } = await db
        .insertInto('installation')
        .values({ name: 'mode', value: mode })
        .onConflict((conflict) => conflict.column('name').doUpdateSet({ name: 'mode' }))
        .returning('value')
        .executeTakeFirstOrThrow();
    return value;
}

/** A lost OIDC_ISSUER would otherwise open real mail to local mode's sign-in, which asks for nothing. */
export function checkMode(recorded: string, { mode }: Pick<Config, 'mode'>): void {
    if (recorded === mode) return;
    const fix = recorded === 'real' ? 'Set OIDC_ISSUER again' : 'Use a new DATA_DIR or DATABASE_URL for real mode';
    throw new SetupError(`This database was made in ${recorded} mode, and cannot be opened in ${mode} mode. ${fix}.`);
}

/** The operator's mailbox is always there, so opening its key proves the master key. */
export async function checkMasterKey(db: Database, masterKey: SealingKey): Promise<void> {
    const { id, wrappedKey } = await db
        .selectFrom('users')
        .select(['id', 'wrappedKey'])
        .where('issuer', '=', OPERATOR.issuer)
        .where('accountSubject', '=', OPERATOR.subject)
        .executeTakeFirstOrThrow();
    if (isWrappedBy(masterKey, id, wrappedKey)) return;
    throw new SetupError('The master key is not the one that this data was sealed with. Check MASTER_KEY_FILE.');
}
