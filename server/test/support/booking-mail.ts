/** Mail that gives bookings, as plain data for `deliver`, so that the app's and the browser's tests can send it too. */
import { markedUp } from '../../src/demo/reservations';

export { flight, stay, table, train } from '../../src/demo/reservations';

export const TRAVEL = 'Skylark Travel <trips@skylark.example>';

export function confirmation(...reservations: object[]) {
    return { from: TRAVEL, subject: 'Your booking is confirmed', html: markedUp('Thank you.', ...reservations) };
}

export function change(...reservations: object[]) {
    return { ...confirmation(...reservations), subject: 'Your booking has been updated' };
}

/** It gives only the reference. */
export function cancellation(reference: string) {
    return {
        from: TRAVEL,
        subject: 'Your booking has been cancelled',
        text: `Your booking has been cancelled.\nBooking reference: ${reference}`,
    };
}
