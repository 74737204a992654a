/** AES-256-GCM, bound to the row that a value belongs to, so that sealed values cannot be swapped between rows. */
import {
    createCipheriv,
    createDecipheriv,
    createHmac,
    createSecretKey,
    hkdfSync,
    randomBytes,
    type KeyObject,
} from 'node:crypto';

export const KEY_BYTES = 32;
export const NONCE_BYTES = 12;
const TAG_BYTES = 16;

export interface SealingKey {
    /** `row` names the table and the row, such as `messages/<id>`. */
    seal(row: string, plain: Uint8Array): Buffer;
    open(row: string, sealed: Uint8Array): Buffer;
    sealJson(row: string, value: unknown): Buffer;
    openJson<Value>(row: string, sealed: Uint8Array): Value;
    /** A keyed hash, for looking a value up, or signing it, without storing it. */
    digest(purpose: string, value: string | Uint8Array): string;
}

let nonces = Buffer.of();

/** Each call for random bytes costs as much as sealing a small value, so many nonces are drawn at once. */
function newNonce(): Buffer {
    if (nonces.length === 0) nonces = randomBytes(256 * NONCE_BYTES);
    const nonce = nonces.subarray(0, NONCE_BYTES);
    nonces = nonces.subarray(NONCE_BYTES);
    return nonce;
}

export function sealingKey(secret: Uint8Array): SealingKey {
    const derive = (use: string): KeyObject =>
        createSecretKey(Buffer.from(hkdfSync('sha256', secret, '', use, KEY_BYTES)));
    const cipherKey = derive('seal');
    const digestKey = derive('digest');

    function seal(row: string, plain: Uint8Array): Buffer {
        const nonce = newNonce();
        const cipher = createCipheriv('aes-256-gcm', cipherKey, nonce).setAAD(Buffer.from(row));
        return Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    }

    function open(row: string, sealed: Uint8Array): Buffer {
        const nonce = sealed.subarray(0, NONCE_BYTES);
        const decipher = createDecipheriv('aes-256-gcm', cipherKey, nonce, { authTagLength: TAG_BYTES });
        decipher.setAAD(Buffer.from(row)).setAuthTag(sealed.subarray(-TAG_BYTES));
        const plain = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES));
        decipher.final();
        return plain;
    }

    return {
        seal,
        open,
        sealJson: (row, value) => seal(row, Buffer.from(JSON.stringify(value))),
        openJson: (row, sealed) => JSON.parse(open(row, sealed).toString()),
        digest: (purpose, value) =>
            createHmac('sha256', digestKey).update(`${purpose}\0`).update(value).digest('base64url').slice(0, 22),
    };
}
