/** Puts the services together, for the server and for the commands that work on its data. */
import { randomUUID } from 'node:crypto';
import { threadedAssistant } from '@/assistant/assistant';
import { memoryCompanions, storedCompanions } from '@/companions/companions';
import { createReaderPool } from '@/inbound/reader-pool';
import { upgradeFromFormat4 } from '@/maintenance/format-4';
import type { Config } from '@/runtime/config';
import { resolverFor } from '@/runtime/dns';
import { createLog } from '@/runtime/log';
import { connectDirectly } from '@/runtime/network';
import type { Services } from '@/runtime/services';
import { postingsThread } from '@/search/postings-thread';
import { MESSAGE_LISTENERS } from './message-listeners';
import { openStorage } from './open-storage';

/** The parts that a test, or the running server, hands in. */
export type Overrides = Partial<Omit<Services, 'config'>>;

export interface OpenServices {
    services: Services;
    close(): Promise<void>;
}

export async function openServices(config: Config, overrides: Overrides = {}): Promise<OpenServices> {
    const { clock = Date, wake = () => {} } = overrides;
    const network = { resolve: resolverFor(config), connect: connectDirectly };
    const storage = await openStorage(config, { clock, wake });
    const readers = createReaderPool(config);
    const postings = postingsThread();
    const assistant = threadedAssistant();
    const services: Services = {
        ...storage,
        config,
        log: createLog(config.logLevel),
        nodeId: randomUUID(),
        read: readers.read,
        mergePostings: postings.merge,
        network,
        assistant,
        companions: config.demo ? memoryCompanions() : storedCompanions(),
        messageListeners: MESSAGE_LISTENERS,
        publish: () => {},
        publicOrigin: () => config.publicUrl?.origin ?? `http://localhost:${config.port}`,
        ...overrides,
    };
    async function close(): Promise<void> {
        await Promise.all([readers.close(), postings.close(), assistant.close()]);
        await storage.db.destroy();
    }
    try {
        await upgradeFromFormat4(services);
        return { services, close };
    } catch (error) {
        await close();
        throw error;
    }
}
