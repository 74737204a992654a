/** What features are handed. It is put together in `startup/`, and tests swap the parts that reach outside. */
import type { Assistant } from '@/assistant/assistant';
import type { Companions } from '@/companions/companions';
import type { MessageListener } from '@/messages/stored-message';
import type { Reader } from '@/reading/reading';
import type { PostingsMerger } from '@/search/postings-thread';
import { afterCommit, type MailboxIdentity, type Storage } from '@/storage/scope';
import type { Change } from '@pfmail/common/api';
import type { Config } from './config';
import type { Log } from './log';
import type { Network } from './network';

export interface Services extends Storage {
    config: Config;
    log: Log;
    /** New for each run of the process. */
    nodeId: string;
    /** The mailbox that belongs to no person: it holds the server's own secrets, and mail for the postmaster. */
    operatorId: string;
    read: Reader;
    mergePostings: PostingsMerger;
    network: Network;
    assistant: Assistant;
    companions: Companions;
    messageListeners: MessageListener[];
    publish(userId: string, change: Change): void;
    /** Where users reach this server, such as `https://mail.example`. */
    publicOrigin(): string;
}

/** The services, for one user. Nearly every feature function takes this first. */
export type Mailbox = Services & MailboxIdentity;

/** Tells the user's open apps, once the change is committed. */
export function announce(mailbox: Mailbox, change: Change): void {
    afterCommit(mailbox, () => mailbox.publish(mailbox.userId, change));
}
