import { findRecipient } from '@/addresses/recipients';
import { readConfig } from '@/runtime/config';
import { SetupError } from '@/runtime/errors';
import type { Mailbox, Services } from '@/runtime/services';
import { openServices } from '@/startup/open-services';
import { openMailbox } from '@/storage/mailbox-keys';
import { withStore } from './with-store';

type Command = (services: Services) => Promise<void>;

/** Runs a command on the server's data, which it makes if there is none. The server may be running meanwhile. */
export async function withAnyServices(command: Command): Promise<void> {
    const { services, close } = await openServices(readConfig(process.env));
    await command(services).finally(close);
}

/** The same for data that must be there, so that a forgotten setting is not taken for an empty server. */
export async function withServices(command: Command): Promise<void> {
    await withStore(readConfig(process.env), 'read', async () => {});
    await withAnyServices(command);
}

export function withMailbox(
    address: string,
    command: (mailbox: Mailbox, addressId: string | null) => Promise<void>,
): Promise<void> {
    return withServices(async (services) => {
        const recipient = await findRecipient(services, address.trim());
        if (!recipient) throw new SetupError(`No mailbox has the address ${address}. Claim it in the app first.`);
        await command(await openMailbox(services, recipient.userId), recipient.addressId);
    });
}
