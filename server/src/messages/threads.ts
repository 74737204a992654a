import { v5 as nameBasedId } from 'uuid';
import type { Mailbox } from '@/runtime/services';

/** Messages that descend from the same first message share a thread, whichever of them arrives first. */
export function threadIdOf({ key }: Mailbox, firstMessageId: string): string {
    return nameBasedId(key.digest('thread', firstMessageId), nameBasedId.URL);
}
