/** The rules of writing and sending, which the form and the server both run. */
import { array, object, string, type InferType } from 'yup';
import { undoSecondsSchema } from './accounts';
import { idSchema } from './api';
import { instantSchema, pastedAddressSchema } from './fields';
import { MAX_ATTACHMENT_BYTES, MAX_RECIPIENTS } from './limits';
import { MINUTE_MS } from './time';

export const MAX_DAILY_RECIPIENTS = 500;
export const MAX_SUBJECT_LENGTH = 998;
const MAX_TEXT_LENGTH = 200_000;
const MAX_ATTACHMENTS = 100;
// RFC 5321 §4.5.3.1.3 limits a path to 256 octets, with its angle brackets.
const MAX_EMAIL_LENGTH = 254;

const TOO_MANY_RECIPIENTS = `A message can have at most ${MAX_RECIPIENTS} recipients.`;
const NOT_AN_ADDRESS = '“${value}” is not an email address.';

/** Someone whom the user has exchanged mail with. */
export interface Correspondent {
    email: string;
    name: string;
}

const typedRecipientSchema = pastedAddressSchema
    .required('A recipient is empty.')
    .max(MAX_EMAIL_LENGTH, 'An address has at most ${max} characters.');

/** In any script (RFC 6531). The domain must be fully qualified (RFC 5321 §2.3.5): `ann@example` is a slip. */
const EMAIL = /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(?:\.[\p{L}\p{M}\p{N}-]+)+$/u;

export const recipientSchema = typedRecipientSchema.matches(EMAIL, NOT_AN_ADDRESS);

const listOf = (entry: typeof recipientSchema) => array(entry).max(MAX_RECIPIENTS, TOO_MANY_RECIPIENTS).default([]);

/** The body of `PUT /drafts/:id`. A draft's recipients may be half typed. */
export const draftSchema = object({
    to: listOf(typedRecipientSchema),
    cc: listOf(typedRecipientSchema),
    bcc: listOf(typedRecipientSchema),
    subject: string().max(MAX_SUBJECT_LENGTH, 'The subject is longer than ${max} characters.').default(''),
    text: string().max(MAX_TEXT_LENGTH, 'The text is longer than ${max} characters.').default(''),
    addressId: idSchema.nullable(),
    /** Uploads, or the attachments of any of the user's messages. */
    attachmentIds: array(idSchema.required())
        .max(MAX_ATTACHMENTS, 'A message can have at most ${max} attachments.')
        .default([]),
    /** The message that this one answers or forwards. */
    replyToId: idSchema.nullable(),
});
export type DraftRequest = InferType<typeof draftSchema>;

/** The body of `POST /messages/send`. */
export const sendSchema = draftSchema
    .shape({
        id: idSchema.required(),
        to: listOf(recipientSchema),
        cc: listOf(recipientSchema),
        bcc: listOf(recipientSchema),
        draftId: idSchema.nullable(),
        sendAt: instantSchema.nullable(),
        undoSeconds: undoSecondsSchema,
    })
    .test('some', 'A message needs a recipient.', ({ to, cc, bcc }) => [to, cc, bcc].flat().length > 0)
    .test('few', TOO_MANY_RECIPIENTS, ({ to, cc, bcc }) => [to, cc, bcc].flat().length <= MAX_RECIPIENTS);
export type SendRequest = InferType<typeof sendSchema>;

/** Each once, whatever its letter case, as it was first written. */
export function distinctEmails(emails: string[]): string[] {
    const firsts = new Map<string, string>();
    for (const email of emails) if (!firsts.has(email.toLowerCase())) firsts.set(email.toLowerCase(), email);
    return [...firsts.values()];
}

export function recipientsOf({ to, cc, bcc }: Record<'to' | 'cc' | 'bcc', string[]>): string[] {
    return distinctEmails([...to, ...cc, ...bcc]);
}

export function totalBytes(files: { sizeBytes: number }[]): number {
    return files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}

export function fitInOneMessage(files: { sizeBytes: number }[]): boolean {
    return totalBytes(files) <= MAX_ATTACHMENT_BYTES;
}

/** Send later takes one minute to one year ahead. All three are in milliseconds since 1970. */
export function sendLaterRange(now: number): { earliest: number; latest: number } {
    const date = new Date(now);
    return { earliest: now + MINUTE_MS, latest: date.setUTCFullYear(date.getUTCFullYear() + 1) };
}
