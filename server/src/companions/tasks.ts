/** Tasks in the notes app. Each is made from a message, and links back to it. */
import { v7 as newId } from 'uuid';
import { getMessage } from '@/messages/store';
import { orNotFound } from '@/runtime/errors';
import type { Mailbox } from '@/runtime/services';
import { changeMailbox } from '@/storage/scope';
import type { NewTask, Task, TaskChange } from '@pfmail/common/companions';
import { linkToMessage, requireCompanion, requireRoomAmong } from './links';

export function makeTask(mailbox: Mailbox, { id = newId(), messageId, title }: NewTask): Promise<Task> {
    return changeMailbox(mailbox, async (mailbox) => {
        const notes = await requireCompanion(mailbox, 'linkNotes');
        const repeated = await notes.find(mailbox, id);
        if (repeated) return repeated;
        const { subject, fromName, from } = await getMessage(mailbox, messageId);
        requireRoomAmong(await notes.list(mailbox), 'tasks');
        const link = linkToMessage(mailbox, messageId);
        const task = { id, title: title ?? (subject || fromName || from), isDone: false, messageId, link };
        await notes.put(mailbox, task);
        return task;
    });
}

export function changeTask(mailbox: Mailbox, id: string, change: TaskChange): Promise<Task> {
    return changeMailbox(mailbox, async (mailbox) => {
        const notes = await requireCompanion(mailbox, 'linkNotes');
        const before = orNotFound(await notes.find(mailbox, id), 'task');
        const after = { ...before, title: change.title ?? before.title, isDone: change.isDone ?? before.isDone };
        await notes.put(mailbox, after);
        return after;
    });
}
