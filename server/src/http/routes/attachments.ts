import { readAttachment } from '@/messages/attachments';
import { sendDownload } from '../downloads';
import { idOf, mailboxOf, type Routes } from '../requests';

export const attachmentRoutes: Routes = (app) => {
    app.get('/attachments/:id', async (request, reply) => {
        const attachment = await readAttachment(mailboxOf(request), idOf(request));
        return sendDownload(reply, attachment, attachment.bytes);
    });
};
