/** What this app and its companion apps read and write, each with a session of the same account. */
import type { FastifyRequest } from 'fastify';
import { object } from 'yup';
import { addToCalendar, removeFromCalendar } from '@/companions/calendar';
import { saveAttachments, saveDocuments } from '@/companions/documents';
import { requireCompanion } from '@/companions/links';
import { changeTask, makeTask } from '@/companions/tasks';
import { orNotFound, Refusal } from '@/runtime/errors';
import { idSchema } from '@pfmail/common/api';
import { newEntrySchema, newTaskSchema, taskChangeSchema, type CompanionDocument } from '@pfmail/common/companions';
import { MAX_ATTACHMENT_BYTES } from '@pfmail/common/limits';
import { sendDownload } from '../downloads';
import { checked, idOf, mailboxOf, wholeList, type Routes } from '../requests';
import { uploadOf } from '../uploads';

const LINKS = { calendar: 'linkCalendar', notes: 'linkNotes', documents: 'linkDocs' } as const;

const messageSchema = object({ messageId: idSchema.required() });

async function saveUpload(request: FastifyRequest): Promise<CompanionDocument[]> {
    const upload = await uploadOf(request);
    if (upload.bytes.length > MAX_ATTACHMENT_BYTES) {
        throw new Refusal(413, 'too_large', `A document may be at most ${MAX_ATTACHMENT_BYTES / 2 ** 20} MB.`);
    }
    return saveDocuments(mailboxOf(request), [upload]);
}

export const companionRoutes: Routes = (app) => {
    for (const [name, link] of Object.entries(LINKS)) {
        app.get(`/companions/${name}`, async (request) => {
            const mailbox = mailboxOf(request);
            return wholeList<object>(await (await requireCompanion(mailbox, link)).list(mailbox));
        });

        app.delete(`/companions/${name}/:id`, async (request, reply) => {
            const [mailbox, id] = [mailboxOf(request), idOf(request)];
            if (link === 'linkCalendar') await removeFromCalendar(mailbox, id);
            else await (await requireCompanion(mailbox, link)).remove(mailbox, id);
            return reply.code(204).send();
        });
    }

    app.post('/companions/calendar', (request) =>
        addToCalendar(mailboxOf(request), checked(newEntrySchema, request.body)),
    );

    app.post('/companions/notes', (request) => makeTask(mailboxOf(request), checked(newTaskSchema, request.body)));

    app.patch('/companions/notes/:id', (request) =>
        changeTask(mailboxOf(request), idOf(request), checked(taskChangeSchema, request.body)),
    );

    app.post('/companions/documents', async (request) => {
        if (request.isMultipart()) return wholeList(await saveUpload(request));
        return wholeList(await saveAttachments(mailboxOf(request), checked(messageSchema, request.body).messageId));
    });

    app.get('/companions/documents/:id', async (request, reply) => {
        const mailbox = mailboxOf(request);
        const documents = await requireCompanion(mailbox, 'linkDocs');
        const document = orNotFound(await documents.read(mailbox, idOf(request)), 'document');
        return sendDownload(reply, document, document.bytes);
    });
};
