import { cancelSend, sendMessage } from '@/outbound/sending';
import { sendSchema } from '@pfmail/common/sending';
import { messageView } from '../message-view';
import { checked, idOf, mailboxOf, type Routes } from '../requests';

export const sendingRoutes: Routes = (app) => {
    app.post('/messages/send', async (request) => {
        const send = checked(sendSchema, request.body);
        await sendMessage(mailboxOf(request), send);
        return messageView(mailboxOf(request), send.id);
    });

    app.post('/messages/:id/cancel', async (request) => {
        await cancelSend(mailboxOf(request), idOf(request));
        return messageView(mailboxOf(request), idOf(request));
    });
};
