import type { ParsedMail } from '../parse';
import type { Findings } from './findings';

/** Finds the cards in a message. `receivedAt` stands in for a missing Date header. */
export async function extractFindings(_mail: ParsedMail, _receivedAt: Date): Promise<Findings> {
    return { actionItems: [], bookings: [], updates: [] };
}
