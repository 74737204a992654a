import { object } from 'yup';
import { readAttachment } from '@/messages/attachments';
import { storeUpload, uploadDocument } from '@/outbound/uploads';
import { idSchema } from '@pfmail/common/api';
import { sendDownload } from '../downloads';
import { checked, idOf, mailboxOf, type Routes } from '../requests';
import { uploadOf } from '../uploads';

const documentSchema = object({ documentId: idSchema.required() });

export const attachmentRoutes: Routes = (app) => {
    app.post('/attachments', async (request) => {
        const mailbox = mailboxOf(request);
        if (!request.isMultipart()) return uploadDocument(mailbox, checked(documentSchema, request.body).documentId);
        const { id, ...file } = await uploadOf(request);
        return storeUpload(mailbox, file, id);
    });

    app.get('/attachments/:id', async (request, reply) => {
        const attachment = await readAttachment(mailboxOf(request), idOf(request));
        return sendDownload(reply, attachment, attachment.bytes);
    });
};
