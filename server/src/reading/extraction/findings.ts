import type { ActionItemFacts, ActionItemUpdate, ParcelUpdate } from '@pfmail/common/action-item-facts';
import type { Instant } from '@pfmail/common/api';
import type { BookingFacts, BookingUpdate } from '@pfmail/common/booking-facts';

/** All that a message says about cards. `pfmail inspect` prints it as it is. */
export interface Findings {
    actionItems: ActionItemFacts[];
    bookings: BookingFacts[];
    updates: (ActionItemUpdate | ParcelUpdate | BookingUpdate)[];
    /** The address and date that a forward gives for the message in which these were found. */
    forwarded?: { from: string; writtenAt: Instant };
}
