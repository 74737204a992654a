import type { FastifyInstance } from 'fastify';
import type { Schema } from 'yup';
import { removeFolder, removeLabel } from '@/organising/filing';
import { filters, folders, labels, type Records } from '@/organising/records';
import { filterSchema, folderSchema, labelSchema } from '@pfmail/common/organising';
import { checked, idOf, mailboxOf, wholeList, type Routes } from '../requests';

function addRecordRoutes<Item>(app: FastifyInstance, records: Records<Item>, schema: Schema): void {
    const path = `/${records.topic}`;
    app.get(path, async (request) => wholeList(await records.list(mailboxOf(request))));

    app.post(path, (request) => records.save(mailboxOf(request), checked(schema, request.body)));

    app.patch(`${path}/:id`, async (request) => {
        const id = idOf(request);
        const before = await records.get(mailboxOf(request), id);
        return records.save(mailboxOf(request), checked(schema, { ...before, ...Object(request.body), id }));
    });

    app.delete(`${path}/:id`, async (request, reply) => {
        await records.get(mailboxOf(request), idOf(request));
        await records.remove(mailboxOf(request), idOf(request));
        return reply.code(204).send();
    });
}

export const organisingRoutes: Routes = (app) => {
    addRecordRoutes(app, { ...folders, remove: removeFolder }, folderSchema);
    addRecordRoutes(app, { ...labels, remove: removeLabel }, labelSchema);
    addRecordRoutes(app, filters, filterSchema);
};
