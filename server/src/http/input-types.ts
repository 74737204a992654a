/**
 * Checks an input's types before yup sees it. Yup would take a number for text, and its transforms throw on a list or
 * an object where text belongs.
 */
import { ArraySchema, ObjectSchema, type Schema } from 'yup';
import { Refusal } from '@/runtime/errors';

const TYPE_NAMES: Record<string, string> = {
    object: 'an object',
    array: 'a list',
    string: 'text',
    number: 'a number',
    boolean: 'true or false',
};

/** The input without unknown fields. A null that the schema gives no meaning counts as left out. */
export function withKnownTypes(schema: Schema, value: unknown, path = ''): unknown {
    if (value === undefined || value === null) return schema.spec.nullable ? value : undefined;
    if (!hasTypeOf(schema, value)) {
        throw new Refusal(400, 'invalid', `${path || 'The body'} must be ${TYPE_NAMES[schema.type]}.`);
    }
    if (schema instanceof ArraySchema) {
        const items = schema.innerType as Schema;
        return (value as unknown[]).map((item, index) => withKnownTypes(items, item, `${path}[${index}]`));
    }
    if (!(schema instanceof ObjectSchema)) return value;
    const fields = Object.entries(schema.fields as Record<string, Schema>).map(([name, field]) => {
        const given = (value as Record<string, unknown>)[name];
        return [name, withKnownTypes(field, given, path ? `${path}.${name}` : name)];
    });
    return Object.fromEntries(fields.filter(([, given]) => given !== undefined));
}

/** A query string holds only text, so text may stand for a number or a truth value. */
function hasTypeOf(schema: Schema, value: unknown): boolean {
    const isSpelledOut = typeof value === 'string' && schema.type !== 'string';
    return schema.isType(isSpelledOut ? schema.cast(value, { assert: false }) : value);
}
