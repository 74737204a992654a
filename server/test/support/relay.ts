import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

const refusal = (responseCode: number) => Object.assign(new Error('Not here'), { responseCode });

/** A relay that keeps what it is given, and stops when the test ends. It refuses everyone, or the addresses listed. */
export async function startRelay(certificate?: { key: string; cert: string }) {
    const relay = {
        url: '',
        isDown: false,
        /** It reads a message, and then never answers. */
        isStuck: false,
        openConnections: (): number => smtp.connections.size,
        refusesWith: 0,
        refuses: {} as Record<string, number>,
        received: [] as { from: string; to: string[]; raw: Buffer }[],
    };
    const smtp = new SMTPServer({
        ...certificate,
        disabledCommands: certificate ? ['AUTH'] : ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 100,
        greetingDelay: 0,
        onConnect: (_session, reply) => reply(relay.isDown ? refusal(421) : null),
        onRcptTo({ address }, _session, reply) {
            const responseCode = relay.refuses[address] ?? relay.refusesWith;
            reply(responseCode ? refusal(responseCode) : null);
        },
        async onData(stream, { envelope: { mailFrom, rcptTo } }, reply) {
            const from = mailFrom ? mailFrom.address : '';
            const raw = await buffer(stream).catch(() => undefined);
            if (!raw) return;
            relay.received.push({ from, to: rcptTo.map(({ address }) => address), raw });
            if (!relay.isStuck) reply(null);
        },
    });
    // A client that is killed resets its connection, and may leave its message cut short.
    smtp.on('error', () => {});
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => smtp.close());
    relay.url = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`;
    return relay;
}
