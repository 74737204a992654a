/** Folders, labels and filters. A client may choose a new record's id, so that a repeated call adds it once. */
import { boolean, number, object, string, type InferType } from 'yup';
import { idSchema } from './api';
import { oneLineSchema, pastedAddressSchema } from './fields';
import { MAX_NAME_LENGTH } from './record-names';
import { recipientSchema } from './sending';

/** Of each kind, in one mailbox. */
export const MAX_ORGANISING_RECORDS = 500;
export const MAX_CONDITION_LENGTH = 320;

const nameSchema = oneLineSchema.trim().required().max(MAX_NAME_LENGTH);
const conditionSchema = string()
    .trim()
    .max(MAX_CONDITION_LENGTH)
    .transform((text: string) => text || undefined);

export const folderSchema = object({ id: idSchema, name: nameSchema });

export const labelSchema = object({ id: idSchema, name: nameSchema, colour: oneLineSchema.trim().required().max(30) });

export const filterSchema = object({
    id: idSchema,
    order: number().integer().min(0).max(Number.MAX_SAFE_INTEGER),
    conditions: object({
        from: pastedAddressSchema.concat(conditionSchema),
        to: pastedAddressSchema.concat(conditionSchema),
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
    }).test('some', 'A filter needs at least one action.', (all) => Object.values(all).some(Boolean)),
});

type Stored<Fields> = Fields & { id: string; userId: string };

export type Folder = Stored<InferType<typeof folderSchema>>;
export type Label = Stored<InferType<typeof labelSchema>>;
export type Filter = Stored<InferType<typeof filterSchema>> & { order: number };

/** The order that puts a new filter last. */
export function orderAfter(filters: { order: number }[]): number {
    return Math.max(-1, ...filters.map(({ order }) => order)) + 1;
}
