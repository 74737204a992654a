import { object, string } from 'yup';
import { changeMessage, discardMessage } from '@/messages/changes';
import { listMessages } from '@/messages/lists';
import { toMessageRow } from '@/messages/stored-message';
import { isListName } from '@pfmail/common/message-lists';
import { MESSAGE_STATES, messageChangeSchema } from '@pfmail/common/messages';
import { messageView } from '../message-view';
import { checked, idOf, mailboxOf, type Routes } from '../requests';

const listSchema = object({
    folder: string()
        .lowercase()
        .transform((folder: string) => folder || undefined)
        .default('inbox')
        .test(
            'list',
            `folder must be a folder's id, label:ID, inbox:CATEGORY or one of: ${MESSAGE_STATES.join(', ')}`,
            isListName,
        ),
    cursor: string(),
});

export const messageRoutes: Routes = (app) => {
    app.get('/messages', (request) => {
        const { folder, cursor } = checked(listSchema, request.query);
        return listMessages(mailboxOf(request), folder, cursor);
    });

    app.get('/messages/:id', (request) => messageView(mailboxOf(request), idOf(request)));

    app.patch('/messages/:id', async (request) => {
        const change = checked(messageChangeSchema, request.body);
        return toMessageRow(await changeMessage(mailboxOf(request), idOf(request), change));
    });

    app.delete('/messages/:id', async (request, reply) => {
        await discardMessage(mailboxOf(request), idOf(request));
        return reply.code(204).send();
    });
};
