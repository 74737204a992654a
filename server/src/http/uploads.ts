/** A file sent as a form, with an optional `id` and `filename` beside it. */
import multipart from '@fastify/multipart';
import type { FastifyRequest } from 'fastify';
import { object, string } from 'yup';
import type { Upload } from '@/outbound/uploads';
import { Refusal } from '@/runtime/errors';
import { idSchema } from '@pfmail/common/api';
import { MAX_ATTACHMENT_BYTES } from '@pfmail/common/limits';
import { checked, type Routes } from './requests';

/** React Native percent-encodes the name in a file's own header, so the app gives it in a field. */
const fieldsSchema = object({ id: idSchema, filename: string() });

async function readForm(request: FastifyRequest): Promise<{ file?: Upload; fields: object }> {
    const fields = new Map<string, unknown>();
    let file: Upload | undefined;
    for await (const part of request.parts()) {
        if (part.type === 'field') fields.set(part.fieldname, part.value);
        else file = { filename: part.filename, mime: part.mimetype, bytes: await part.toBuffer() };
    }
    return { file, fields: Object.fromEntries(fields) };
}

export async function uploadOf(request: FastifyRequest): Promise<Upload & { id?: string }> {
    // Reading fails only when the form is malformed or cut short.
    const form = await readForm(request).catch(() => undefined);
    if (!form?.file) throw new Refusal(400, 'invalid', 'The form must hold one whole file.');
    const { id, filename = form.file.filename } = checked(fieldsSchema, form.fields);
    return { ...form.file, filename, id };
}

export const acceptUploads: Routes = async (app) => {
    // A longer file is cut one byte past the limit, and then refused for its size.
    const limits = { fileSize: MAX_ATTACHMENT_BYTES + 1, files: 1, fields: 10, fieldSize: 4096 };
    await app.register(multipart, { limits, throwFileSizeLimit: false });
};
