import type { ActionItemFacts } from '@pfmail/common/action-item-facts';
import type { ParsedMail } from '../parse';
import { readBills } from './bills';
import { readBookings } from './bookings/bookings';
import { readInvitations } from './calendar/invitations';
import type { Letter } from './documents/letter';
import { type FailureListener, lettersOf } from './documents/letters';
import type { Findings } from './findings';
import { readParcels } from './parcels';

type Extractor = (letter: Letter) => Partial<Findings>;

const EXTRACTORS: Extractor[] = [readInvitations, readBills, readBookings, readParcels];

function rethrow(error: unknown): never {
    throw error;
}

/**
 * Finds the cards in a message. `receivedAt` stands in for a missing Date header. When a file or an extractor
 * fails, `onFailure` hears of it and the other findings are kept; without a listener the failure is thrown.
 */
export async function extractFindings(
    mail: ParsedMail,
    receivedAt: Date,
    onFailure: FailureListener = rethrow,
): Promise<Findings> {
    const findings: Findings = { actionItems: [], bookings: [], updates: [] };
    for (const letter of await lettersOf(mail, receivedAt, onFailure)) {
        const bookingsBefore = findings.bookings.length;
        let isMeeting = false;
        for (const extractor of EXTRACTORS) {
            // A meeting about an invoice or a delivery is neither.
            if (isMeeting && (extractor === readBills || extractor === readParcels)) continue;
            // What arrives in a booking is the traveller.
            if (extractor === readParcels && findings.bookings.length > bookingsBefore) continue;
            try {
                const { actionItems = [], bookings = [], updates = [] } = extractor(letter);
                isMeeting ||= [...actionItems, ...updates].some(({ kind }) => kind === 'invitation');
                findings.actionItems.push(...actionItems);
                findings.bookings.push(...bookings);
                findings.updates.push(...updates);
                if (letter.isForwarded && actionItems.length + bookings.length + updates.length > 0)
                    findings.forwarded ??= { from: letter.from.address, writtenAt: letter.writtenAt.toISOString() };
            } catch (error) {
                onFailure(error);
            }
        }
    }
    // A booking's price is no bill unless a day is set for paying it.
    const isBookingsPrice = (item: ActionItemFacts): boolean =>
        item.kind === 'bill' && !item.dueDate && findings.bookings.length > 0;
    return { ...findings, actionItems: findings.actionItems.filter((item) => !isBookingsPrice(item)) };
}
