import { object, string, type InferType } from 'yup';
import type { BillFacts, InvitationFacts, ParcelFacts } from './action-item-facts';
import type { Day, Instant } from './api';
import { isCalendarDay } from './time';

export type ActionItemStatus = 'open' | 'answered' | 'reminded' | 'dismissed' | 'expired';

export const RSVPS = ['yes', 'maybe', 'no'] as const;
export type Rsvp = (typeof RSVPS)[number];

/** `done` is Paid or Got it. `removed` is "Not a bill" or "Remove without replying". */
export const DISMISSALS = ['done', 'removed'] as const;
export type Dismissal = (typeof DISMISSALS)[number];

/** How a later message ended the card. */
export type Outcome = 'cancelled' | 'paid' | 'delivered';

export interface CardSender {
    name: string;
    domain: string;
    /** The domain or, at a mail provider where anyone can have an address, the address. */
    party: string;
    /** Nothing had come from this sender before. */
    isFirst: boolean;
    isAuthenticated: boolean;
}

interface CardState {
    id: string;
    /** The newest message about it. */
    messageId: string;
    /** Every message about it, oldest first. */
    messageIds: string[];
    status: ActionItemStatus;
    title: string;
    sender: CardSender;
    outcome?: Outcome;
    dismissal?: Dismissal;
    /** Its message is snoozed, which hides the card until then. */
    snoozedUntil?: Instant;
}

export interface Invitation extends Omit<InvitationFacts, 'title' | 'attendees' | 'isFloating'>, CardState {
    /** The user's address that was invited, and that answers. */
    attendee: string;
    rsvp?: Rsvp;
    /** The answer that could not be delivered, which leaves the invitation unanswered. */
    failedRsvp?: Rsvp;
    /** The title of an accepted meeting at the same time. */
    clashesWith?: string;
    /** The values that the last move replaced. */
    previous?: Partial<Pick<InvitationFacts, 'eventStart' | 'eventEnd' | 'location' | 'recurrenceRule'>>;
}

export interface Bill extends BillFacts, CardState {
    /** Noon in UTC on dueDate, for clients that want a moment. The rules use dueDate. */
    dueAt?: Instant;
    /** When the user tapped "Remind me". */
    remindedAt?: Instant;
    /** The dueDate whose reminder the user has seen. A new day reminds again. */
    reminderSeenFor?: Day;
    isCorrected?: boolean;
    previous?: Pick<BillFacts, 'amount' | 'dueDate'>;
}

export interface Parcel extends ParcelFacts, CardState {
    /** When its newest message was written. A parcel with no day expires by this. */
    lastNewsAt: Instant;
    previous?: { arrivalDate?: Day };
}

export type ActionItem = Invitation | Bill | Parcel;
export type ActionItemKind = ActionItem['kind'];

/** The body of `POST /action-items/:id/rsvp`. */
export const rsvpSchema = object({ rsvp: string().oneOf(RSVPS).required() });

export const billCorrectionSchema = object({
    amount: string().matches(/^\d{1,12}(\.\d{1,3})?$/, 'amount must be a decimal, such as 42.50'),
    currency: string().matches(/^[A-Z]{3}$/, 'currency must be an ISO 4217 code, such as EUR'),
    dueDate: string().test(
        'day',
        'dueDate must be a day, such as 2027-03-09',
        (day) => day === undefined || isCalendarDay(day),
    ),
});
export type BillCorrection = InferType<typeof billCorrectionSchema>;

/** The body of `PATCH /action-items/:id`. A null dismissal brings the card back. */
export const actionItemChangeSchema = billCorrectionSchema.shape({ dismissal: string().oneOf(DISMISSALS).nullable() });
export type ActionItemChange = InferType<typeof actionItemChangeSchema>;
