import { object, type InferType } from 'yup';
import { idSchema } from './api';
import { pastedAddressSchema } from './fields';

export const MAX_BLOCKED_SENDERS = 2000;

export interface BlockedSender {
    id: string;
    userId: string;
    address: string;
}

/** Looser than our own addresses: whatever a message can come from can be blocked. */
export const senderAddressSchema = pastedAddressSchema
    .lowercase()
    .required()
    .max(320)
    .matches(/^[^@\p{Cc}]+@[^\s@<>,;\p{Cc}]+$/u, '${path} must be an email address');

/** The body of `POST /blocked-senders`. */
export const newBlockedSenderSchema = object({ id: idSchema, address: senderAddressSchema });
export type NewBlockedSender = InferType<typeof newBlockedSenderSchema>;

/** How the list that sent a message can be left. */
export interface Unsubscribe {
    /** The best way that the message offers. The server takes `one-click` and `mail`; `web` is the user's own visit. */
    method: 'one-click' | 'mail' | 'web';
    /** Who would be written to. */
    mailTo: string | null;
    webUrl: string | null;
    /** The request has been made, by `method`. */
    isDone: boolean;
}
