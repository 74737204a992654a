/** A message on its way in, as the delivery steps see it. */
import type { Reading } from '@/reading/reading';
import type { Mailbox } from '@/runtime/services';
import { senderOf, type Sender } from '@/senders/sender';
import type { Envelope } from '@/storage/spool';
import type { Authentication } from '@pfmail/common/messages';
import type { StoredMessage } from './stored-message';
import { threadIdOf } from './threads';

export interface Arrival {
    /** The message as it will be stored. A sorting step returns changes to it. */
    message: StoredMessage;
    reading: Reading;
    sender: Sender;
    /** Null for imported or re-read mail, which contacts nobody and runs no filters. */
    envelope: Envelope | null;
}

/** Decides where a message goes, before it is stored. It sees what the earlier steps decided. */
export type SortingStep = (mailbox: Mailbox, arrival: Arrival) => Promise<Partial<StoredMessage> | undefined>;

/** Runs once the message is stored, in the same transaction. What takes time or reaches outside goes in a job. */
export type FollowUpStep = (mailbox: Mailbox, arrival: Arrival) => Promise<void>;

interface Origin {
    id: string;
    receivedAt: number;
    addressId: string | null;
    envelope: Envelope | null;
}

export function arrivalOf(mailbox: Mailbox, reading: Reading, { id, addressId, envelope, ...origin }: Origin): Arrival {
    const { heading } = reading;
    const authentication = authenticationOf(reading, envelope);
    const receivedAt = new Date(origin.receivedAt).toISOString();
    const message: StoredMessage = {
        id,
        userId: mailbox.userId,
        threadId: threadIdOf(mailbox, heading.references[0] ?? (heading.messageId || id)),
        folderId: null,
        state: 'inbox',
        from: heading.from || (envelope?.mailFrom ?? ''),
        fromName: heading.fromName,
        to: heading.to,
        subject: heading.subject,
        snippet: reading.snippet,
        receivedAt,
        listedAt: receivedAt,
        isRead: envelope === null && heading.wasRead,
        isStarred: false,
        isOutgoing: false,
        hasAttachments: reading.parts.some((part) => !part.isInline),
        labelIds: [],
        category: reading.category,
        junkReason: null,
        snoozedUntil: null,
        details: {
            messageIdHeader: heading.messageId,
            cc: heading.cc,
            bcc: heading.bcc,
            replyTo: heading.replyTo,
            references: heading.references,
            listUnsubscribe: heading.listUnsubscribe,
            allowsOneClick: reading.authentication?.allowsOneClick,
            addressId,
            authentication,
        },
    };
    const sender = senderOf(message, authentication.isAligned, mailbox.config.mailDomain);
    return { message, reading, sender, envelope };
}

/** Mail that did not come from an SMTP client was vouched for: by its owner, or by our own sending. */
function authenticationOf({ authentication }: Reading, envelope: Envelope | null): Authentication {
    if (!authentication) return { spf: 'none', dkim: 'none', dmarc: 'none', isAligned: !envelope?.client };
    const { spf, dkim, dmarc, isAligned } = authentication;
    return { spf, dkim, dmarc, isAligned };
}
