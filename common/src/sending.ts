/** The rules of sending, which the form and the server both run. */
import { array, object, string, type InferType } from 'yup';
import { undoSecondsSchema } from './accounts';
import { idSchema } from './api';
import { MAX_RECIPIENTS } from './limits';
import { DAY_MS, MINUTE_MS } from './time';

export const MAX_DAILY_RECIPIENTS = 500;
export const MAX_SUBJECT_LENGTH = 998;
const MAX_TEXT_LENGTH = 200_000;
export const SEND_LATER_MS = { min: MINUTE_MS, max: 366 * DAY_MS };

// RFC 5321 §4.5.3.1.3 limits a path to 256 octets, with its angle brackets.
export const recipientSchema = string().trim().required().max(254).email('“${value}” is not an email address.');
export const recipientsSchema = array(recipientSchema).default([]);

/** The body of `POST /messages/send`. */
export const sendSchema = object({
    id: idSchema.lowercase().required(),
    to: recipientsSchema,
    cc: recipientsSchema,
    bcc: recipientsSchema,
    subject: string().max(MAX_SUBJECT_LENGTH).default(''),
    text: string().max(MAX_TEXT_LENGTH, 'The text is longer than ${max} characters.').default(''),
    addressId: idSchema.nullable(),
    attachmentIds: array().max(0, 'Attachments cannot be sent yet.'),
    draftId: idSchema.nullable(),
    /** The message that this one answers. */
    replyToId: idSchema.nullable(),
    sendAt: string().datetime({ allowOffset: true }).nullable(),
    undoSeconds: undoSecondsSchema,
}).test('recipients', `A message needs between 1 and ${MAX_RECIPIENTS} recipients.`, ({ to, cc, bcc }) => {
    const count = [to, cc, bcc].flat().length;
    return count > 0 && count <= MAX_RECIPIENTS;
});
export type SendRequest = InferType<typeof sendSchema>;

export function recipientsOf({ to, cc, bcc }: Record<'to' | 'cc' | 'bcc', string[]>): string[] {
    return [...new Map([...to, ...cc, ...bcc].map((email) => [email.toLowerCase(), email])).values()];
}
