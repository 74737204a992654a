/** Folders, labels and filters. A client may choose a new record's id, so that a repeated call adds it once. */
import { boolean, number, object, string, type InferType } from 'yup';
import { idSchema } from './api';
import { recipientSchema } from './sending';

/** Of each kind, in one mailbox. */
export const MAX_ORGANISING_RECORDS = 500;

const nameSchema = string().trim().required().max(60);
const conditionSchema = string()
    .trim()
    .max(320)
    .transform((text: string) => text || undefined);

export const folderSchema = object({ id: idSchema, name: nameSchema });

export const labelSchema = object({ id: idSchema, name: nameSchema, colour: string().trim().required().max(30) });

export const filterSchema = object({
    id: idSchema,
    order: number().integer().min(0).max(1_000_000).default(0),
    conditions: object({
        from: conditionSchema,
        to: conditionSchema,
        subjectContains: conditionSchema,
        hasAttachment: boolean(),
    }).test('some', 'A filter needs at least one condition.', (all) =>
        Object.values(all).some((value) => value !== undefined),
    ),
    actions: object({
        labelId: idSchema.nullable(),
        moveFolderId: idSchema.nullable(),
        archive: boolean().default(false),
        star: boolean().default(false),
        forwardTo: recipientSchema.notRequired().transform((address: string | null) => address || null),
    }),
});

type Stored<Fields> = Fields & { id: string; userId: string };

export type Folder = Stored<InferType<typeof folderSchema>>;
export type Label = Stored<InferType<typeof labelSchema>>;
export type Filter = Stored<InferType<typeof filterSchema>>;
