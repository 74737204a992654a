/** A mailbox's own addresses. A row is never deleted, so an address is never given to a second person. */
import type { Selectable } from 'kysely';
import { v7 as newId } from 'uuid';
import { orNotFound, Refusal } from '@/runtime/errors';
import { announce, type Mailbox } from '@/runtime/services';
import type { Tables } from '@/storage/schema';
import { changeMailbox } from '@/storage/scope';
import { flag } from '@/storage/tables/flag';
import { cleanLocalPart, findAddressProblem, UNAVAILABLE_TEXTS } from '@pfmail/common/address-rules';
import {
    foldLocalPart,
    type Address,
    type AddressChange,
    type AddressClaim,
    type SenderIdentity,
} from '@pfmail/common/addresses';
import { MAX_ADDRESSES } from '@pfmail/common/limits';

const rowOf = (id: string): string => `addresses/${id}`;

function sealIdentity({ key }: Mailbox, id: string, { displayName, signature }: SenderIdentity): Buffer {
    return key.sealJson(rowOf(id), { displayName: displayName.trim(), signature: signature.trim() });
}

function toAddress({ config, key }: Mailbox, row: Selectable<Tables['addresses']>): Address {
    return {
        id: row.id,
        userId: row.userId,
        email: `${row.local}@${config.mailDomain}`,
        isDefault: row.isDefault === 1,
        disabled: row.disabled === 1,
        ...key.openJson<SenderIdentity>(rowOf(row.id), row.sealed),
    };
}

/** In the order in which they were claimed. */
export async function listAddresses(mailbox: Mailbox): Promise<Address[]> {
    const rows = await mailbox.db
        .selectFrom('addresses')
        .selectAll()
        .where('userId', '=', mailbox.userId)
        .orderBy('id')
        .execute();
    return rows.map((row) => toAddress(mailbox, row));
}

/** The address that mail is to leave from: the one named, or else the default. One that is turned off is refused. */
export async function sendingAddress(mailbox: Mailbox, id?: string | null): Promise<Address> {
    const chosen = (await listAddresses(mailbox)).find((address) => (id ? address.id === id : address.isDefault));
    const address = orNotFound(chosen, 'address');
    if (address.disabled) throw new Refusal(409, 'address_disabled', `Turn ${address.email} back on to send from it.`);
    return address;
}

/** The only way in which an address comes to be. Claiming the same spelling again gives the same address. */
export async function claimAddress(mailbox: Mailbox, claim: AddressClaim): Promise<Address> {
    const { mailDomain } = mailbox.config;
    const local = cleanLocalPart(claim.local, mailDomain);

    return changeMailbox(mailbox, async (mailbox) => {
        const owned = await listAddresses(mailbox);
        const repeated = owned.find(({ email }) => email === `${local}@${mailDomain}`);
        if (repeated) return repeated;

        const problem = findAddressProblem(local, mailDomain);
        if (problem) throw new Refusal(400, 'address_not_allowed', UNAVAILABLE_TEXTS[problem]);
        if (owned.length >= MAX_ADDRESSES) {
            throw new Refusal(409, 'too_many_addresses', `A mailbox can have at most ${MAX_ADDRESSES} addresses.`);
        }

        const id = newId();
        const { displayName = '', signature = '' } = claim;
        // The unique index on the folded key decides a race, on either engine and between nodes.
        const row = await mailbox.db
            .insertInto('addresses')
            .values({
                id,
                userId: mailbox.userId,
                local,
                folded: foldLocalPart(local),
                isDefault: flag(owned.length === 0),
                disabled: 0,
                sealed: sealIdentity(mailbox, id, { displayName, signature }),
            })
            .onConflict((conflict) => conflict.column('folded').doNothing())
            .returningAll()
            .executeTakeFirst();
        if (!row) throw new Refusal(409, 'address_taken', UNAVAILABLE_TEXTS.taken);
        announce(mailbox, { topic: 'addresses' });
        return toAddress(mailbox, row);
    });
}

/** A mailbox always keeps exactly one default address, and that one is on. */
export function changeAddress(mailbox: Mailbox, id: string, change: AddressChange): Promise<Address> {
    return changeMailbox(mailbox, async (mailbox) => {
        const { db, userId } = mailbox;
        const before = (await listAddresses(mailbox)).find((address) => address.id === id);
        const after = { ...orNotFound(before, 'address'), ...change };
        if (after.isDefault && after.disabled) {
            throw new Refusal(409, 'default_must_be_on', 'The default address cannot be off.');
        }

        if (change.isDefault)
            await db.updateTable('addresses').set({ isDefault: 0 }).where('userId', '=', userId).execute();
        const row = await db
            .updateTable('addresses')
            .set({
                isDefault: flag(after.isDefault),
                disabled: flag(after.disabled),
                sealed: sealIdentity(mailbox, id, after),
            })
            .where('id', '=', id)
            .returningAll()
            .executeTakeFirstOrThrow();
        announce(mailbox, { topic: 'addresses' });
        return toAddress(mailbox, row);
    });
}
