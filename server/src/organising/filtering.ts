import type { SortingStep } from '@/messages/arrival';
import type { StoredMessage } from '@/messages/stored-message';
import { forwardMail } from '@/outbound/forwarding';
import type { Filter } from '@pfmail/common/organising';
import { filters, folders, labels } from './records';

/** A whole address must be equal, so that `x@a.example` does not take `alex@a.example`. Other text may be any part. */
function namesAny(wanted: string, candidates: string[]): boolean {
    const text = wanted.toLowerCase();
    const isAddress = /^[^@\s]+@[^@\s]+\.[^@\s]+$/.test(text);
    return candidates.some((one) => (isAddress ? one.toLowerCase() === text : one.toLowerCase().includes(text)));
}

function matches({ conditions }: Filter, message: StoredMessage, rcptTo: string): boolean {
    const { from, to, subjectContains = '', hasAttachment = message.hasAttachments } = conditions;
    return (
        (!from || namesAny(from, [message.from, message.fromName])) &&
        (!to || namesAny(to, [rcptTo, ...message.to, ...message.details.cc])) &&
        message.subject.toLowerCase().includes(subjectContains.toLowerCase()) &&
        hasAttachment === message.hasAttachments
    );
}

/** Every matching filter acts, in order. A label or folder that has since been deleted is passed over. */
export const runFilters: SortingStep = async (mailbox, arrival) => {
    const { message, envelope } = arrival;
    if (!envelope || message.state !== 'inbox') return undefined;
    const matching = (await filters.list(mailbox)).filter((filter) => matches(filter, message, envelope.rcptTo));
    if (matching.length === 0) return undefined;

    const existing = new Set([...(await folders.list(mailbox)), ...(await labels.list(mailbox))].map(({ id }) => id));
    const ordered = matching.map(({ actions }) => actions);
    const kept = (id?: string | null): string[] => (id && existing.has(id) ? [id] : []);
    const folderId = ordered.flatMap(({ moveFolderId }) => kept(moveFolderId)).at(-1) ?? null;
    const forwardTo = ordered.flatMap((actions) => actions.forwardTo ?? []);
    return {
        ...(await forwardMail(mailbox, arrival, forwardTo)),
        folderId,
        state: folderId || ordered.some(({ archive }) => archive) ? 'archived' : 'inbox',
        isStarred: ordered.some(({ star }) => star),
        labelIds: [...new Set(ordered.flatMap(({ labelId }) => kept(labelId)))],
    };
};
