/** A bounce (RFC 3464): which message it is about, and whom that did not reach. */
import { oneLine } from './heading';
import type { Part } from './parts';

const MAX_BYTES = 128 * 1024;
const MAX_REASON_LENGTH = 300;

/** The `global` types are the same in UTF-8 (RFC 6533). */
const STATUS_TYPES = ['message/delivery-status', 'message/global-delivery-status'];
const RETURNED_TYPES = ['message/rfc822', 'text/rfc822-headers', 'message/global', 'message/global-headers'];

export interface DeliveryReport {
    messageIdHeader: string;
    /** `addresses` are one recipient in lower case: as first written, and as any alias left it. */
    failures: { addresses: string[]; reason: string }[];
}

type Fields = Map<string, string>;

export function isDeliveryReport(parts: Part[]): boolean {
    return parts.some(({ mime }) => STATUS_TYPES.includes(mime));
}

export function readDeliveryReport(parts: Part[]): DeliveryReport | undefined {
    const status = parts.find(({ mime }) => STATUS_TYPES.includes(mime));
    const returned = parts.find(({ mime }) => RETURNED_TYPES.includes(mime));
    const messageIdHeader = status && returned && fieldGroupsOf(returned)[0]?.get('message-id');
    if (!status || !messageIdHeader) return undefined;
    // A report may also say that mail is delayed, or was delivered (§2.3.3).
    const failed = fieldGroupsOf(status).filter((fields) => /^failed\b/i.test(fields.get('action') ?? ''));
    return { messageIdHeader, failures: failed.map(failureOf) };
}

function failureOf(fields: Fields): DeliveryReport['failures'][number] {
    // These fields begin with a type, as in `rfc822; ann@mail.test` (§2.1.2).
    const valueOf = (name: string): string => (fields.get(name) ?? '').replace(/^[\w-]+ ?; ?/, '');
    const addressIn = (name: string): string => valueOf(name).replace(/^<|>$/g, '').toLowerCase();
    return {
        addresses: [addressIn('original-recipient'), addressIn('final-recipient')].filter(Boolean),
        reason: oneLine(valueOf('diagnostic-code') || fields.get('status'), MAX_REASON_LENGTH),
    };
}

/** Header fields, in groups that blank lines part (§2.1). */
function fieldGroupsOf({ bytes }: Part): Fields[] {
    const text = Buffer.from(bytes.subarray(0, MAX_BYTES)).toString();
    return text.split(/\n\r?\n/).map((group) => new Map(group.split(/\n(?![ \t])/).map(fieldOf)));
}

function fieldOf(line: string): [name: string, value: string] {
    const colon = line.indexOf(':');
    return [line.slice(0, colon).trim().toLowerCase(), oneLine(line.slice(colon + 1))];
}
