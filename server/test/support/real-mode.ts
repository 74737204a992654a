import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { scratchFolder } from './settings';

export function newMasterKeyFile() {
    const file = join(scratchFolder(), 'master.key');
    writeFileSync(file, randomBytes(32).toString('base64'));
    return file;
}

/** All that real mode needs. Nothing listens at the relay, nor at the default issuer. */
export const realModeSettings = (issuer = 'http://127.0.0.1:1') => ({
    OIDC_ISSUER: issuer,
    OIDC_CLIENT_ID: 'mail',
    LISTEN_HOST: '127.0.0.1',
    MAIL_DOMAIN: 'mail.test',
    PUBLIC_URL: 'https://mail.test',
    SMTP_RELAY_URL: 'smtp://127.0.0.1:1',
    POSTMASTER_ADDRESS: 'operator@family.example',
    MASTER_KEY_FILE: newMasterKeyFile(),
});
