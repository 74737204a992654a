import { Readable } from 'node:stream';
import { object, string } from 'yup';
import { getExport, listExports, readExport, startExport } from '@/exports/exports';
import { FORMATS } from '@/exports/formats';
import { orNotFound } from '@/runtime/errors';
import { openMailbox } from '@/storage/mailbox-keys';
import { idSchema } from '@pfmail/common/api';
import { newExportSchema } from '@pfmail/common/exports';
import { sendDownload } from '../downloads';
import { checked, idOf, mailboxOf, wholeList, type Routes } from '../requests';

const linkSchema = object({ user: idSchema.required(), id: idSchema.required(), secret: string().required() });

export const exportRoutes: Routes = (app) => {
    app.get('/exports', async (request) => wholeList(await listExports(mailboxOf(request))));
    app.post('/exports', (request) => startExport(mailboxOf(request), checked(newExportSchema, request.body).format));
    app.get('/exports/:id', (request) => getExport(mailboxOf(request), idOf(request)));
};

export const exportFileRoutes: Routes = (app, services) => {
    app.get('/export-file', async (request, reply) => {
        const { user, id, secret } = checked(linkSchema, request.query);
        const mailbox = orNotFound(await openMailbox(services, user).catch(() => null), 'export');
        const { format, sizeBytes, pieces } = await readExport(mailbox, id, secret);
        // With a length, a download that is cut short shows as failed.
        reply.header('content-length', sizeBytes);
        return sendDownload(reply, FORMATS[format], Readable.from(pieces, { objectMode: false }));
    });
};
