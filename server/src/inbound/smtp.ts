/** The SMTP listener. It takes mail only for our own mailboxes, and says 250 only once the message is on disk. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerAddress, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import { findRecipient, isOurDomain, type Recipient } from '@/addresses/recipients';
import { hasRoomFor } from '@/messages/quota';
import type { Services } from '@/runtime/services';
import { groupCommit } from '@/storage/group-commit';
import { openMailbox } from '@/storage/mailbox-keys';
import { spoolMessage } from '@/storage/spool';
import { MAX_MESSAGE_BYTES, MAX_RECIPIENTS } from '@pfmail/common/limits';
import { SECOND_MS } from '@pfmail/common/time';
import { smtpCertificate } from './smtp-tls';

const MAX_CONNECTIONS = 500;

export interface Listener {
    port: number;
    close(): Promise<void>;
}

class SmtpRefusal extends Error {
    constructor(
        readonly responseCode: number,
        message: string,
    ) {
        super(message);
    }
}

export async function listenForMail(services: Services): Promise<Listener> {
    const { config, log } = services;
    const commit = groupCommit(services);
    const recipients = new WeakMap<SMTPServerAddress, Recipient>();

    async function checkRecipient(address: SMTPServerAddress): Promise<void> {
        const recipient = await findRecipient(services, address.address);
        if (!recipient) {
            const isOurs = isOurDomain(services, address.address);
            throw new SmtpRefusal(550, isOurs ? 'No such mailbox here' : 'Relaying is not allowed');
        }
        if (!(await hasRoomFor(await openMailbox(services, recipient.userId), 1))) {
            throw new SmtpRefusal(452, 'This mailbox is over its storage quota');
        }
        recipients.set(address, recipient);
    }

    async function accept(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<void> {
        const raw = await collect(stream);
        const { mailFrom, rcptTo } = session.envelope;
        const client = { ip: session.remoteAddress, helo: session.hostNameAppearsAs };
        const from = mailFrom ? mailFrom.address : '';
        const copies = oneForEachMailbox(rcptTo.map((to) => ({ rcptTo: to.address, ...recipients.get(to)! })));
        await commit(copies[0]?.userId ?? '', async (services) => {
            for (const { userId, ...to } of copies) {
                await spoolMessage(await openMailbox(services, userId), raw, { ...to, mailFrom: from, client });
            }
        });
    }

    /** Whatever goes wrong on our side is a temporary failure, so the sender keeps the message and tries again. */
    function answer(work: Promise<void>, reply: (error?: Error | null) => void): void {
        work.then(
            () => reply(),
            (error: unknown) => {
                if (error instanceof SmtpRefusal) return reply(error);
                log.error({ error }, 'could not accept mail');
                reply(new SmtpRefusal(451, 'Mail cannot be stored just now; try again later'));
            },
        );
    }

    const server = new SMTPServer({
        ...(await smtpCertificate(config)),
        name: config.publicUrl?.hostname ?? config.mailDomain,
        size: MAX_MESSAGE_BYTES,
        maxRecipients: MAX_RECIPIENTS,
        maxClients: MAX_CONNECTIONS,
        disabledCommands: ['AUTH'],
        disableReverseLookup: true,
        hideENHANCEDSTATUSCODES: false,
        greetingDelay: 0,
        closeTimeout: 2 * SECOND_MS,
        noDelay: true,
        onRcptTo: (address, _session, reply) => answer(checkRecipient(address), reply),
        onData: (stream, session, reply) => answer(accept(stream, session), reply),
    });
    server.on('error', (error) => log.debug({ error }, 'an SMTP connection failed'));
    await once(server.listen(config.smtpPort, config.host), 'listening');
    return {
        port: (server.server.address() as AddressInfo).port,
        close: () => new Promise((resolve) => server.close(() => resolve())),
    };
}

async function collect(stream: SMTPServerDataStream): Promise<Buffer> {
    const chunks: Buffer[] = [];
    for await (const chunk of stream) {
        if (stream.sizeExceeded) chunks.length = 0;
        else chunks.push(chunk);
    }
    if (stream.sizeExceeded) throw new SmtpRefusal(552, `Messages may be at most ${MAX_MESSAGE_BYTES} bytes`);
    return Buffer.concat(chunks);
}

/** Two addresses of one person get one copy. The order is the one in which every node locks mailboxes. */
function oneForEachMailbox<Copy extends Recipient>(copies: Copy[]): Copy[] {
    const firsts = new Map(copies.toReversed().map((copy) => [copy.userId, copy]));
    return [...firsts.values()].sort((a, b) => a.userId.localeCompare(b.userId));
}
