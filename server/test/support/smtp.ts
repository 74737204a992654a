import { once } from 'node:events';
import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { createTransport } from 'nodemailer';

/** Nodemailer's options. Give `raw` with an `envelope` to send exact bytes. */
export type Mail = Parameters<ReturnType<typeof createTransport>['sendMail']>[0];

export function sendOverSmtp(port: number, mail: Mail) {
    const transport = createTransport({ host: '127.0.0.1', port, name: 'sender.example', ignoreTLS: true });
    return transport.sendMail({ from: 'Tom Okafor <tom@okafor.example>', ...mail });
}

/** A bare connection, for saying exactly what a client would. `say` resolves with the server's whole reply. */
export async function openSmtp(port: number, localAddress?: string) {
    const socket = connect({ port, host: '127.0.0.1', localAddress, noDelay: true });
    const input = createInterface({ input: socket });
    // A server that has gone shows as an empty reply. The socket can still fail after its lines have ended.
    for (const source of [socket, input]) source.on('error', () => input.close());
    const lines = input[Symbol.asyncIterator]();
    await once(socket, 'connect');

    async function reply(): Promise<string> {
        const { value: line = '' } = await lines.next();
        return line[3] === '-' ? `${line}\n${await reply()}` : line;
    }
    function say(text: string) {
        socket.write(`${text}\r\n`);
        return reply();
    }
    async function startData(to: string) {
        await say('MAIL FROM:<tom@okafor.example>');
        await say(`RCPT TO:<${to}>`);
        return say('DATA');
    }

    const greeting = await reply();
    return { socket, greeting, reply, say, startData, features: await say('EHLO sender.example') };
}
