import { array, boolean, object, string, type InferType } from 'yup';
import type { ActionItem } from './action-items';
import { idSchema, type Instant } from './api';
import type { Booking } from './bookings';
import { instantSchema } from './fields';
import type { Unsubscribe } from './privacy';

export const MESSAGE_STATES = ['inbox', 'archived', 'junk', 'trash', 'snoozed', 'sent', 'scheduled', 'draft'] as const;
export type MessageState = (typeof MESSAGE_STATES)[number];

export const CATEGORIES = ['none', 'newsletter', 'notification', 'receipt'] as const;
export type Category = (typeof CATEGORIES)[number];

export type CheckResult = 'pass' | 'fail' | 'none' | 'temperror';

export interface Authentication {
    spf: CheckResult;
    dkim: CheckResult;
    dmarc: CheckResult;
    /** SPF or DKIM passed for the From domain, or the owner vouched for the message by importing it. */
    isAligned: boolean;
}

export interface Attachment {
    id: string;
    messageId: string | null;
    filename: string;
    mime: string;
    sizeBytes: number;
}

/** What a list shows of a message. Addresses are bare: `ann@mail.test`. */
export interface MessageRow {
    id: string;
    userId: string;
    threadId: string;
    /** A message in one of the user's folders is `archived`. */
    folderId: string | null;
    state: MessageState;
    from: string;
    fromName: string;
    to: string[];
    subject: string;
    snippet: string;
    receivedAt: Instant;
    /** Lists are ordered by this, newest first. It is later than receivedAt once a snooze has ended. */
    listedAt: Instant;
    isRead: boolean;
    isStarred: boolean;
    isOutgoing: boolean;
    hasAttachments: boolean;
    labelIds: string[];
    category: Category;
    junkReason: string | null;
    /** On mail that the user sent, or a filter forwarded: the recipients that it did not reach. */
    sendFailures?: SendFailure[];
    snoozedUntil: Instant | null;
}

export interface SendFailure {
    recipient: string;
    reason: string;
}

export interface Message extends MessageRow {
    messageIdHeader: string;
    cc: string[];
    bcc: string[];
    replyTo: string[];
    /** Which of the user's addresses it came to, or was sent from. */
    addressId: string | null;
    /** A fragment. Its pictures point at signed paths of our server, such as `/proxy?u=…`. */
    bodyHtmlSanitised: string;
    text: string;
    trackersRemoved: number;
    authentication: Authentication | null;
    listUnsubscribe: string | null;
    unsubscribe: Unsubscribe | null;
    /** Remote pictures that show as placeholders. `POST /messages/:id/pictures` fetches them. */
    picturesMissing: number;
    attachments: Attachment[];
    /** Parts that the body shows. A forward, which is plain text, attaches them. */
    inlinePictures?: Attachment[];
    actionItems: ActionItem[];
    bookings: Booking[];
}

/** The body of `PATCH /messages/:id`. Every value is absolute, so a repeated call changes nothing more. */
export const messageChangeSchema = object({
    isRead: boolean(),
    isStarred: boolean(),
    state: string().oneOf(['inbox', 'archived', 'junk', 'trash', 'snoozed', 'sent'] as const),
    snoozedUntil: instantSchema,
    folderId: idSchema.nullable(),
    labelIds: array(idSchema.required()).max(100),
});
export type MessageChange = InferType<typeof messageChangeSchema>;

type Placement = Pick<MessageRow, 'state' | 'folderId' | 'snoozedUntil'>;

/** The one list that holds a message: `GET /messages?folder=` takes this value. */
export function listOf(message: Pick<MessageRow, 'state' | 'folderId'>): string {
    return message.folderId ?? message.state;
}

/** Where a change leaves a message. The app runs it to show the change at once, and the server to store it. */
export function placementAfter(message: Placement, change: MessageChange): Placement {
    if (change.folderId) return { state: 'archived', folderId: change.folderId, snoozedUntil: null };
    if (change.snoozedUntil) return { state: 'snoozed', folderId: null, snoozedUntil: change.snoozedUntil };
    if (change.state) return { state: change.state, folderId: null, snoozedUntil: null };
    const folderId = change.folderId === null ? null : message.folderId;
    return { state: message.state, folderId, snoozedUntil: message.snoozedUntil };
}
