/** The live check. Every look-up is by the unique folded key, so its cost does not grow with the number of addresses. */
import { crc32 } from 'node:zlib';
import { readProfile } from '@/accounts/users';
import type { Mailbox } from '@/runtime/services';
import { cleanLocalPart, findAddressProblem } from '@pfmail/common/address-rules';
import { addressIdeas } from '@pfmail/common/address-suggestions';
import { foldLocalPart, type AddressCheck, type AddressQuery, type Unavailability } from '@pfmail/common/addresses';

const SUGGESTIONS = 3;
/** Enough that one query nearly always finds three, even for a common name on a full server. */
const IDEAS_A_QUERY = 24;

/** Who owns each of these that is taken, by folded key. */
async function ownersOf({ db }: Mailbox, locals: string[]): Promise<Map<string, string>> {
    const rows = await db
        .selectFrom('addresses')
        .select(['folded', 'userId'])
        .where('folded', 'in', locals.map(foldLocalPart))
        .execute();
    return new Map(rows.map((row) => [row.folded, row.userId]));
}

function* inBatches(ideas: Iterable<string>): Generator<string[]> {
    let batch: string[] = [];
    for (const idea of ideas) {
        if (batch.push(idea) < IDEAS_A_QUERY) continue;
        yield batch;
        batch = [];
    }
}

async function suggest(mailbox: Mailbox, typed: string, name: string): Promise<string[]> {
    const ideas = addressIdeas({ typed, name, mailDomain: mailbox.config.mailDomain, seed: crc32(mailbox.userId) });
    const free: string[] = [];
    for (const batch of inBatches(ideas)) {
        const owners = await ownersOf(mailbox, batch);
        free.push(...batch.filter((idea) => !owners.has(foldLocalPart(idea))));
        if (free.length >= SUGGESTIONS) break;
    }
    return free.slice(0, SUGGESTIONS);
}

async function whyNotFree(mailbox: Mailbox, local: string): Promise<Unavailability | undefined> {
    const owner = (await ownersOf(mailbox, [local])).get(foldLocalPart(local));
    return owner === undefined ? undefined : owner === mailbox.userId ? 'yours' : 'taken';
}

export async function checkAddress(mailbox: Mailbox, query: AddressQuery): Promise<AddressCheck> {
    const { mailDomain } = mailbox.config;
    const local = cleanLocalPart(query.local ?? '', mailDomain);
    const reason = findAddressProblem(local, mailDomain) ?? (await whyNotFree(mailbox, local));
    if (!reason) return { available: true, suggestions: [] };

    const name = query.name?.trim() || (await readProfile(mailbox)).name || '';
    return { available: false, reason, suggestions: await suggest(mailbox, local, name) };
}
