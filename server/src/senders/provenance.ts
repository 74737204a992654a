/** Whose word a message's findings are, when it was given, and whether it counts. All cards go by this. */
import type { Arrival } from '@/messages/arrival';
import type { MessageState } from '@pfmail/common/messages';
import type { Sender } from './sender';

export interface Provenance {
    sender: Sender;
    /** For a forward, when the message inside it was written. Never later than its arrival. */
    writtenAt: number;
    receivedAt: number;
    /** It is in Junk or went straight to Trash, so it has no say in any other message's card. */
    isMuted: boolean;
}

/** Tidying a receipt or a cancellation into Trash does not bring its card back. Calling it junk does. */
export const isMutedIn = (state: MessageState, wasMuted: boolean): boolean =>
    state === 'junk' || (state === 'trash' && wasMuted);

/** `before` is what an earlier reading of the same message gave. */
export function provenanceOf({ message, reading, sender }: Arrival, before: Provenance | undefined): Provenance {
    const { forwarded } = reading.findings;
    const receivedAt = Date.parse(message.receivedAt);
    const writtenAt = forwarded ? Date.parse(forwarded.writtenAt) : (reading.heading.writtenAt ?? receivedAt);
    return {
        sender,
        writtenAt: Math.min(writtenAt, receivedAt),
        receivedAt,
        isMuted: isMutedIn(message.state, before?.isMuted ?? true),
    };
}
