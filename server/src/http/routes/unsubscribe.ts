import { unsubscribe } from '@/unsubscribe/unsubscribe';
import { messageView } from '../message-view';
import { idOf, mailboxOf, type Routes } from '../requests';

export const unsubscribeRoutes: Routes = (app) => {
    app.post('/messages/:id/unsubscribe', async (request) => {
        await unsubscribe(mailboxOf(request), idOf(request));
        return messageView(mailboxOf(request), idOf(request));
    });
};
