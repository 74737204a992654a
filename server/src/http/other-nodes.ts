/** A user's socket may be on any node, so each node tells the others what it tells its own sockets. */
import type { Services } from '@/runtime/services';
import type { Change } from '@pfmail/common/api';

const CHANNEL = 'live_updates';

export type News = { userId: string; change: Change } | { endedSession: string };

export interface OtherNodes {
    tell(news: News[]): void;
    close(): Promise<void>;
}

/** `onGap` is called when news may have been missed. */
export async function joinOtherNodes(
    { config, db, log, nodeId }: Services,
    onNews: (news: News) => void,
    onGap: () => void,
): Promise<OtherNodes> {
    // One server owns an SQLite database.
    if (!config.databaseUrl) return { tell: () => {}, close: async () => {} };
    const { listen, notify } = await import('@/storage/postgres');

    function onPayload(payload: string): void {
        const { from, news }: { from: string; news: News } = JSON.parse(payload);
        if (from !== nodeId) onNews(news);
    }
    return {
        close: await listen(config.databaseUrl, CHANNEL, { onPayload, onGap }),
        tell(list) {
            const payloads = list.map((news) => JSON.stringify({ from: nodeId, news }));
            notify(db, CHANNEL, payloads).catch((error: unknown) => log.warn({ error }, 'other nodes were not told'));
        },
    };
}
