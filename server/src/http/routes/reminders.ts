import { addReminder, cancelReminder, listReminders, markReminderSeen } from '@/reminders/reminders';
import { newReminderSchema } from '@pfmail/common/reminders';
import { checked, idOf, mailboxOf, wholeList, type Routes } from '../requests';

export const reminderRoutes: Routes = (app) => {
    app.get('/reminders', async (request) => wholeList(await listReminders(mailboxOf(request))));

    app.post('/reminders', (request) => addReminder(mailboxOf(request), checked(newReminderSchema, request.body)));

    app.post('/reminders/:id/seen', async (request, reply) => {
        await markReminderSeen(mailboxOf(request), idOf(request));
        return reply.code(204).send();
    });

    app.delete('/reminders/:id', async (request, reply) => {
        await cancelReminder(mailboxOf(request), idOf(request));
        return reply.code(204).send();
    });
};
