/**
 * Whom the user may want to write to, read from their newest mail when Compose opens. No address book is kept, so
 * delivery pays nothing for it, a huge mailbox costs no more than a modest one, and deleted mail is forgotten.
 */
import { fromRecord, type StoredMessage } from '@/messages/stored-message';
import type { Mailbox } from '@/runtime/services';
import type { MessageState } from '@pfmail/common/messages';
import { recipientsOf, type Correspondent } from '@pfmail/common/sending';

const NEWEST_READ: [MessageState, number][] = [
    ['sent', 500],
    ['inbox', 250],
    ['archived', 250],
];
const MAX_CORRESPONDENTS = 500;
/** Writing to someone once says more than many messages from them. */
const WRITTEN_TO_WEIGHT = 100;
const TAKES_NO_REPLIES = /^[^@]*(no[-_.]?reply|do[-_.]?not[-_.]?reply|mailer-daemon)/i;

async function newestOf(mailbox: Mailbox, list: MessageState, count: number): Promise<StoredMessage[]> {
    const records = await mailbox.db
        .selectFrom('messages')
        .selectAll()
        .where('userId', '=', mailbox.userId)
        .where('list', '=', list)
        .orderBy('listedAt', 'desc')
        .limit(count)
        .execute();
    return records.map((record) => fromRecord(mailbox, record));
}

function peopleOf({ isOutgoing, to, from, fromName, details }: StoredMessage): Correspondent[] {
    if (isOutgoing) return recipientsOf({ ...details, to }).map((email) => ({ email, name: '' }));
    return from && !TAKES_NO_REPLIES.test(from) ? [{ email: from, name: fromName }] : [];
}

/** The likeliest first. */
export async function listCorrespondents(mailbox: Mailbox): Promise<Correspondent[]> {
    const known = new Map<string, Correspondent & { weight: number }>();
    for (const [list, count] of NEWEST_READ) {
        for (const message of await newestOf(mailbox, list, count)) {
            for (const { email, name } of peopleOf(message)) {
                const person = known.get(email.toLowerCase()) ?? { email, name, weight: 0 };
                person.name ||= name;
                person.weight += message.isOutgoing ? WRITTEN_TO_WEIGHT : 1;
                known.set(email.toLowerCase(), person);
            }
        }
    }
    return [...known.values()]
        .sort((a, b) => b.weight - a.weight)
        .slice(0, MAX_CORRESPONDENTS)
        .map(({ email, name }) => ({ email, name }));
}
