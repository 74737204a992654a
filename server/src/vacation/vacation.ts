/** A mailbox's vacation reply, and whom it has answered lately. */
import { announce, type Mailbox } from '@/runtime/services';
import { sealedCollection } from '@/storage/collections';
import { changeMailbox } from '@/storage/scope';
import { DAY_MS } from '@pfmail/common/time';
import { NO_VACATION, VACATION_REPLY_DAYS, type Vacation, type VacationFields } from '@pfmail/common/vacation';

const ONLY = 'vacation';
const vacations = sealedCollection<{ id: string; fields: VacationFields }>('vacation');

/** By a keyed hash of the sender. */
const answered = sealedCollection<{ id: string; until: number }>('vacation-answered');

const keyOf = ({ key }: Mailbox, sender: string): string => key.digest('vacation-answered', sender.toLowerCase());

export async function readVacation(mailbox: Mailbox): Promise<Vacation> {
    return { ...((await vacations.find(mailbox, ONLY))?.fields ?? NO_VACATION), userId: mailbox.userId };
}

export function saveVacation(mailbox: Mailbox, fields: VacationFields): Promise<Vacation> {
    return changeMailbox(mailbox, async (mailbox) => {
        await vacations.put(mailbox, { id: ONLY, fields });
        for (const { id, until } of await answered.list(mailbox)) {
            if (until <= mailbox.clock.now()) await answered.remove(mailbox, id);
        }
        announce(mailbox, { topic: 'vacation' });
        return readVacation(mailbox);
    });
}

export async function wasAnsweredLately(mailbox: Mailbox, sender: string): Promise<boolean> {
    return ((await answered.find(mailbox, keyOf(mailbox, sender)))?.until ?? 0) > mailbox.clock.now();
}

export function noteAnswered(mailbox: Mailbox, sender: string): Promise<void> {
    const until = mailbox.clock.now() + VACATION_REPLY_DAYS * DAY_MS;
    return answered.put(mailbox, { id: keyOf(mailbox, sender), until });
}
