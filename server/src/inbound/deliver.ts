/** Files a message that has been read: sorts it, stores it and follows it up, all in the caller's transaction. */
import { sql } from 'kysely';
import type { Arrival } from '@/messages/arrival';
import { storeAttachment } from '@/messages/attachments';
import { storeMessage } from '@/messages/store';
import type { Mailbox, Services } from '@/runtime/services';
import type { GroupCommit } from '@/storage/group-commit';
import { openMailbox } from '@/storage/mailbox-keys';
import { changeMailbox } from '@/storage/scope';
import { FOLLOW_UP_STEPS, SORTING_STEPS } from './steps';

/** Says, inside the transaction, whether this message is still to be delivered. */
type Admit = (mailbox: Mailbox) => Promise<boolean>;

type StepRunner = <Result>(mailbox: Mailbox, step: () => Promise<Result>) => Promise<Result | undefined>;

export async function deliver(
    { log }: Services,
    commit: GroupCommit<Services>,
    arrival: Arrival,
    admit: Admit,
): Promise<void> {
    const { id: messageId, userId } = arrival.message;
    for (const { step, error } of arrival.reading.failures) log.error({ messageId, step, error }, 'reading failed');

    const commitWith = (runStep: StepRunner): Promise<void> =>
        commit(userId, async (services) =>
            changeMailbox(await openMailbox(services, userId), async (mailbox) => {
                if (await admit(mailbox)) await file(mailbox, arrival, runStep);
            }),
        );
    // Savepoints cost time, so only a second try has them: one step's fault must not hold a message back.
    await commitWith((_mailbox, step) => step()).catch(() => commitWith(runOrSkip));
}

async function file(mailbox: Mailbox, arrival: Arrival, runStep: StepRunner): Promise<void> {
    let { message } = arrival;
    for (const step of SORTING_STEPS) {
        message = { ...message, ...(await runStep(mailbox, () => step(mailbox, { ...arrival, message }))) };
    }
    for (const part of arrival.reading.parts) await storeAttachment(mailbox, message.id, part);
    await storeMessage(mailbox, message, arrival.reading);
    for (const step of FOLLOW_UP_STEPS) await runStep(mailbox, () => step(mailbox, { ...arrival, message }));
}

const runOrSkip: StepRunner = async ({ db, log }, step) => {
    await sql`savepoint step`.execute(db);
    try {
        return await step();
    } catch (error) {
        log.error({ error }, 'a delivery step failed and was left out');
        await sql`rollback to savepoint step`.execute(db);
    }
};
