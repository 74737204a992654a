/** Whose mailbox an address leads to. */
import type { Services } from '@/runtime/services';
import { storedBytes } from '@/storage/blobs';
import { prepared } from '@/storage/prepared';
import { foldLocalPart } from '@pfmail/common/addresses';

export interface Recipient {
    userId: string;
    /** Null for postmaster and abuse, which are nobody's own address. */
    addressId: string | null;
    /** What the mailbox held when it was looked up. */
    storedBytes: number;
}

/** Every mail service must take these (RFC 5321 §4.5.1, RFC 2142 §4). */
const OPERATOR_ROLES = ['postmaster', 'abuse'];

export function isOurDomain({ config }: Services, email: string): boolean {
    return email.toLowerCase().endsWith(`@${config.mailDomain}`);
}

const keyOf = (email: string): string => foldLocalPart(email.slice(0, email.lastIndexOf('@')));

const selectOwner = prepared((db, { folded }: { folded: string }) =>
    db
        .selectFrom('addresses')
        .innerJoin('users', 'users.id', 'userId')
        .select(['userId', 'addresses.id as addressId', 'storedBytes'])
        .where('folded', '=', folded)
        .where('disabled', '=', 0),
);

async function findOwner(services: Services, email: string): Promise<Recipient | undefined> {
    if (!isOurDomain(services, email)) return undefined;
    return (await selectOwner(services, { folded: keyOf(email) })).rows[0];
}

function isForOperator(services: Services, email: string): boolean {
    // Postmaster alone may be written without a domain (RFC 5321 §4.1.1.3).
    if (email.toLowerCase() === 'postmaster') return true;
    return isOurDomain(services, email) && OPERATOR_ROLES.includes(keyOf(email));
}

/** The mailbox that takes mail for this address, however it is spelled. One that is turned off has none. */
export async function findRecipient(services: Services, email: string): Promise<Recipient | undefined> {
    if (!isForOperator(services, email)) return findOwner(services, email);
    const ownMailbox = await findOwner(services, services.config.postmasterAddress ?? '');
    const userId = ownMailbox?.userId ?? services.operatorId;
    return { userId, addressId: null, storedBytes: await storedBytes({ ...services, userId }) };
}
