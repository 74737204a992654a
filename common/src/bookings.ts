import type { BookingFacts } from './booking-facts';

export type Booking = BookingFacts & {
    id: string;
    messageId: string;
};
