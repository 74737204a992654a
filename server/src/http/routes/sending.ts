import { listCorrespondents } from '@/outbound/correspondents';
import { saveDraft } from '@/outbound/letters';
import { cancelSend, sendMessage } from '@/outbound/sending';
import { draftSchema, sendSchema } from '@pfmail/common/sending';
import { messageView } from '../message-view';
import { checked, idOf, mailboxOf, wholeList, type Routes } from '../requests';

export const sendingRoutes: Routes = (app) => {
    app.put('/drafts/:id', async (request) => {
        const id = idOf(request);
        await saveDraft(mailboxOf(request), id, checked(draftSchema, request.body));
        return messageView(mailboxOf(request), id);
    });

    app.post('/messages/send', async (request) => {
        const send = checked(sendSchema, request.body);
        await sendMessage(mailboxOf(request), send);
        return messageView(mailboxOf(request), send.id);
    });

    app.post('/messages/:id/cancel', async (request) => {
        const id = idOf(request);
        await cancelSend(mailboxOf(request), id);
        return messageView(mailboxOf(request), id);
    });

    app.get('/correspondents', async (request) => wholeList(await listCorrespondents(mailboxOf(request))));
};
