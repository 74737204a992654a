/** The SMTP listener. It takes mail only for our own mailboxes, and says 250 only once the message is on disk. */
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { SMTPServer, type SMTPServerAddress, type SMTPServerDataStream, type SMTPServerSession } from 'smtp-server';
import { v7 as newId } from 'uuid';
import { findRecipient, isOurDomain, type Recipient } from '@/addresses/recipients';
import { fitsQuota, hasRoomFor } from '@/messages/quota';
import type { Services } from '@/runtime/services';
import { groupCommit } from '@/storage/group-commit';
import { openMailbox } from '@/storage/mailbox-keys';
import { spoolMessage, wasSpooled } from '@/storage/spool';
import { MAX_MESSAGE_BYTES, MAX_RECIPIENTS } from '@pfmail/common/limits';
import { SECOND_MS } from '@pfmail/common/time';
import { createReceiver } from './smtp-buffers';
import { MAX_CONNECTIONS, trackClients } from './smtp-clients';
import { SmtpRefusal } from './smtp-refusal';
import { smtpCertificate } from './smtp-tls';

/** A smaller message is taken if its mailbox had any room left, which spares ordinary mail a second look. */
const WEIGHED_BYTES = 128 * 1024;
/** Each mailbox gets its own sealed copy, and all are written in one transaction that other mail waits for. */
const MAX_COPIED_BYTES = 10 * MAX_MESSAGE_BYTES;
const TOO_MANY_COPIES = `A message's size times its recipients may be at most ${MAX_COPIED_BYTES} bytes`;
const OVER_QUOTA = 'This message would take the mailbox over its storage quota';

export interface Listener {
    port: number;
    close(): Promise<void>;
}

export async function listenForMail(services: Services): Promise<Listener> {
    const { config, log, clock } = services;
    const commit = groupCommit(services);
    const recipients = new WeakMap<SMTPServerAddress, Recipient>();
    const clients = trackClients(clock);
    const receive = createReceiver();

    async function checkRoom(userIds: string[], bytes: number): Promise<void> {
        for (const userId of userIds) if (await hasRoomFor(await openMailbox(services, userId), bytes)) return;
        throw new SmtpRefusal(452, OVER_QUOTA);
    }

    async function checkRecipient(address: SMTPServerAddress, { envelope }: SMTPServerSession): Promise<void> {
        const recipient = await findRecipient(services, address.address);
        if (!recipient) {
            const isOurs = isOurDomain(services, address.address);
            throw new SmtpRefusal(550, isOurs ? 'No such mailbox here' : 'Relaying is not allowed');
        }
        const size = declaredSize(envelope.mailFrom);
        // The sender brings the message again for the recipients that are left (RFC 5321 §4.5.3.1.10).
        if (size * (envelope.rcptTo.length + 1) > MAX_COPIED_BYTES) throw new SmtpRefusal(452, TOO_MANY_COPIES);
        if (!fitsQuota(services, recipient.storedBytes + size)) throw new SmtpRefusal(452, OVER_QUOTA);
        recipients.set(address, recipient);
    }

    async function accept(stream: SMTPServerDataStream, session: SMTPServerSession): Promise<void> {
        const visit = clients.visitOf(session);
        await receive(stream, visit, (raw) => {
            visit.since = null;
            return spool(raw, session);
        }).finally(() => Object.assign(visit, { since: clock.now(), bytes: 0 }));
        visit.hasBroughtMail = true;
    }

    async function spool(raw: Buffer, session: SMTPServerSession): Promise<void> {
        const { mailFrom, rcptTo } = session.envelope;
        const client = { ip: session.remoteAddress, helo: session.hostNameAppearsAs };
        const from = mailFrom ? mailFrom.address : '';
        const copies = oneForEachMailbox(
            rcptTo.map((to) => ({ id: newId(), rcptTo: to.address, ...recipients.get(to)! })),
        );
        const userIds = copies.map(({ userId }) => userId);
        if (raw.length * copies.length > MAX_COPIED_BYTES) throw new SmtpRefusal(552, TOO_MANY_COPIES);
        // SMTP has one answer for all recipients here, so one full mailbox must not refuse it for the others.
        if (raw.length > WEIGHED_BYTES) await checkRoom(userIds, raw.length);
        let tries = 0;
        // A commit can fail and yet have happened. So the ids are fixed, and a later try looks for them first.
        const store = (): Promise<void> =>
            commit(copies[0]?.userId ?? '', async (services) => {
                tries++;
                for (const { id, userId, addressId, rcptTo } of copies) {
                    const mailbox = await openMailbox(services, userId);
                    if (tries > 1 && (await wasSpooled(mailbox, id))) continue;
                    await spoolMessage(mailbox, raw, { addressId, rcptTo, mailFrom: from, client }, id);
                }
            });
        await store().catch(store);
    }

    /** Whatever goes wrong on our side is a temporary failure, so the sender keeps the message and tries again. */
    function answer(work: Promise<void>, session: SMTPServerSession, reply: (error?: Error | null) => void): void {
        work.then(
            () => reply(),
            (error: unknown) => {
                if (error instanceof SmtpRefusal) return reply(error);
                // A sender that hangs up half-way is no fault of ours.
                if (!session.canReply?.()) return reply(new SmtpRefusal(451, 'The connection was lost'));
                // Nor are its tries counted against it while the fault is ours.
                clients.visitOf(session).hasBroughtMail = true;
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
        onConnect: (session, reply) => reply(clients.admit(session)),
        onClose: clients.leave,
        onRcptTo: (address, session, reply) => answer(checkRecipient(address, session), session, reply),
        onData: (stream, session, reply) => answer(accept(stream, session), session, reply),
    });
    server.on('error', (error) => log.debug({ error }, 'an SMTP connection failed'));
    await once(server.listen(config.smtpPort, config.host), 'listening');
    const patrol = setInterval(() => {
        for (const connection of server.connections) {
            if (clients.isOverdue(connection.session)) connection.send(421, 'The message took too long to arrive');
        }
    }, SECOND_MS);
    return {
        port: (server.server.address() as AddressInfo).port,
        close() {
            clearInterval(patrol);
            return new Promise((resolve) => server.close(() => resolve()));
        },
    };
}

/** What MAIL FROM gave as SIZE (RFC 1870 §6), or else the least that a message can be. */
function declaredSize(mailFrom: SMTPServerAddress | false): number {
    return Number(mailFrom && mailFrom.args && mailFrom.args.SIZE) || 1;
}

/** Two addresses of one person get one copy. The order is the one in which every node locks mailboxes. */
function oneForEachMailbox<Copy extends Recipient>(copies: Copy[]): Copy[] {
    const firsts = new Map(copies.toReversed().map((copy) => [copy.userId, copy]));
    return [...firsts.values()].sort((a, b) => a.userId.localeCompare(b.userId));
}
