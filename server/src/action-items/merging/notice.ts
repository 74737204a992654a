/** A notice is what one message says about one thing. A card is a group of notices, and shows what they add up to. */
import type { Provenance } from '@/senders/provenance';
import type { ActionItemFacts, ActionItemUpdate } from '@pfmail/common/action-item-facts';
import type { MessageRow } from '@pfmail/common/messages';

export type News = ActionItemFacts | ActionItemUpdate;

export interface Notice<Said extends News = News> extends Provenance, Pick<MessageRow, 'state' | 'snoozedUntil'> {
    /** The same when the message is read again. */
    id: string;
    messageId: string;
    news: Said;
    isFirstFromSender: boolean;
    /** The user's address that is invited, as the organiser spelt it. */
    recipient?: { addressId: string | null; address: string };
    /** Its subject says that it chases or corrects an earlier bill. */
    isFollowUp: boolean;
}

export type InvitationNotice = Notice<Extract<News, { kind: 'invitation' }>>;
export type BillNotice = Notice<Extract<News, { kind: 'bill' }>>;
export type ParcelNotice = Notice<Extract<News, { kind: 'parcel' }>>;

export const isInvitation = (notice: Notice): notice is InvitationNotice => notice.news.kind === 'invitation';
export const isBill = (notice: Notice): notice is BillNotice => notice.news.kind === 'bill';
export const isParcel = (notice: Notice): notice is ParcelNotice => notice.news.kind === 'parcel';

export function isUpdate(news: News): news is ActionItemUpdate {
    return 'status' in news;
}

export function factsIn<Said extends News>(notices: Notice<Said>[]): Exclude<Said, ActionItemUpdate>[] {
    return notices.map(({ news }) => news).filter((news): news is Exclude<Said, ActionItemUpdate> => !isUpdate(news));
}

const PARCEL_STAGES = [undefined, 'shipped', 'delayed', 'out-for-delivery'];

/** Sorts as text, in the order that the senders meant, whatever order the mail came in (RFC 5546 §2.1.5). */
export function revisionOf({ news, writtenAt, receivedAt, isFollowUp, id }: Notice): string {
    const sequence = news.kind === 'invitation' ? news.sequence : 0;
    // A Date header has whole seconds, so two messages can share one.
    const stage = isUpdate(news)
        ? 9
        : news.kind === 'parcel'
          ? PARCEL_STAGES.indexOf(news.progress)
          : Number(isFollowUp);
    return [sequence, Math.max(0, writtenAt), stage, receivedAt, id]
        .map((part) => String(part).padStart(15, '0'))
        .join(' ');
}

export const byRevision = (a: Notice, b: Notice): number => (revisionOf(a) < revisionOf(b) ? -1 : 1);
export const byArrival = (a: Notice, b: Notice): number => a.receivedAt - b.receivedAt || (a.id < b.id ? -1 : 1);

/** A reference without the case and punctuation that differ between two printings of it. */
export function normalised(text: string | undefined): string | undefined {
    return text?.toUpperCase().replace(/[^\p{L}\d]/gu, '') || undefined;
}

/** Whether two references agree, or undefined when either is not known. */
export function agree(a: string | undefined, b: string | undefined): boolean | undefined {
    return a && b ? normalised(a) === normalised(b) : undefined;
}

/** The newest value that any of the items has. */
export function latest<Item, Key extends keyof Item>(items: Item[], key: Key): Item[Key] | undefined {
    return items.findLast((item) => item[key] !== undefined)?.[key];
}
