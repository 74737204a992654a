import type { Selectable } from 'kysely';
import { v7 as newId } from 'uuid';
import { Refusal } from '@/runtime/errors';
import { announce, type Mailbox } from '@/runtime/services';
import type { Tables } from '@/storage/schema';
import { changeMailbox } from '@/storage/scope';
import { flag } from '@/storage/tables/flag';
import { foldLocalPart, type Address } from '@pfmail/common/addresses';

type Details = Pick<Address, 'displayName' | 'signature'>;

const rowOf = (id: string): string => `addresses/${id}`;

function toAddress({ config, key }: Mailbox, row: Selectable<Tables['addresses']>): Address {
    return {
        id: row.id,
        userId: row.userId,
        email: `${row.local}@${config.mailDomain}`,
        isDefault: row.isDefault === 1,
        disabled: row.disabled === 1,
        ...key.openJson<Details>(rowOf(row.id), row.sealed),
    };
}

export async function listAddresses(mailbox: Mailbox): Promise<Address[]> {
    const rows = await mailbox.db
        .selectFrom('addresses')
        .selectAll()
        .where('userId', '=', mailbox.userId)
        .orderBy('id')
        .execute();
    return rows.map((row) => toAddress(mailbox, row));
}

export function claimAddress(mailbox: Mailbox, claim: { local: string } & Partial<Details>): Promise<Address> {
    return changeMailbox(mailbox, async (mailbox) => {
        const { local, displayName = '', signature = '' } = claim;
        const id = newId();
        const row = await mailbox.db
            .insertInto('addresses')
            .values({
                id,
                userId: mailbox.userId,
                local,
                folded: foldLocalPart(local),
                isDefault: flag((await listAddresses(mailbox)).length === 0),
                disabled: 0,
                sealed: mailbox.key.sealJson(rowOf(id), { displayName, signature }),
            })
            .onConflict((conflict) => conflict.column('folded').doNothing())
            .returningAll()
            .executeTakeFirst();
        if (!row) throw new Refusal(409, 'address_taken', 'That address is taken.');
        announce(mailbox, { topic: 'addresses' });
        return toAddress(mailbox, row);
    });
}
