import { ValidationError, type Schema } from 'yup';

/** The paths at which the server's own schema would refuse the values. */
export function wrongFields(schema: Schema, values: object): (string | undefined)[] {
    try {
        schema.validateSync(values, { abortEarly: false });
        return [];
    } catch (error) {
        if (error instanceof ValidationError) return error.inner.map(({ path }) => path);
        throw error;
    }
}
