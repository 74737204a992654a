import type { Services } from '@/runtime/services';
import { foldLocalPart } from '@pfmail/common/addresses';

export interface Recipient {
    userId: string;
    addressId: string | null;
}

export function isOurDomain({ config }: Services, email: string): boolean {
    return email.toLowerCase().endsWith(`@${config.mailDomain}`);
}

/** The mailbox that takes mail for this address, however it is spelled. */
export async function findRecipient(services: Services, email: string): Promise<Recipient | undefined> {
    if (!isOurDomain(services, email)) return undefined;
    return services.db
        .selectFrom('addresses')
        .select(['userId', 'id as addressId'])
        .where('folded', '=', foldLocalPart(email.slice(0, email.lastIndexOf('@'))))
        .where('disabled', '=', 0)
        .executeTakeFirst();
}
