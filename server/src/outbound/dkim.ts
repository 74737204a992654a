/** The domain's DKIM key (RFC 6376). It is made on first use, and sealed in the operator's mailbox. */
import { generateKeyPair } from 'node:crypto';
import { promisify } from 'node:util';
import type { Services } from '@/runtime/services';
import { sealedCollection } from '@/storage/collections';
import { openMailbox } from '@/storage/mailbox-keys';
import { changeMailbox } from '@/storage/scope';

export const DKIM_SELECTOR = 'pfmail';

interface DkimKey {
    id: string;
    privateKey: string;
    /** In base64, as the DNS record has it. */
    publicKey: string;
}

const keys = sealedCollection<DkimKey>('dkim-keys');

export async function dkimKey(services: Services): Promise<DkimKey> {
    const operator = await openMailbox(services, services.operatorId);
    const known = await keys.find(operator, DKIM_SELECTOR);
    if (known) return known;

    const { privateKey, publicKey } = await promisify(generateKeyPair)('rsa', {
        modulusLength: 2048,
        privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
        publicKeyEncoding: { type: 'spki', format: 'der' },
    });
    return changeMailbox(operator, async (operator) => {
        const made = { id: DKIM_SELECTOR, privateKey, publicKey: publicKey.toString('base64') };
        // Another sender may have made one meanwhile, and signed with it.
        const key = (await keys.find(operator, DKIM_SELECTOR)) ?? made;
        await keys.put(operator, key);
        return key;
    });
}
