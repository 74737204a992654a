import { blockSender, listBlockedSenders, unblockSender } from '@/junk/blocked-senders';
import { newBlockedSenderSchema } from '@pfmail/common/privacy';
import { checked, idOf, mailboxOf, wholeList, type Routes } from '../requests';

export const blockedSenderRoutes: Routes = (app) => {
    app.get('/blocked-senders', async (request) => wholeList(await listBlockedSenders(mailboxOf(request))));

    app.post('/blocked-senders', (request) =>
        blockSender(mailboxOf(request), checked(newBlockedSenderSchema, request.body)),
    );

    app.delete('/blocked-senders/:id', async (request, reply) => {
        await unblockSender(mailboxOf(request), idOf(request));
        return reply.code(204).send();
    });
};
