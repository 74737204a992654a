/** Building a query costs more than SQLite takes to run it. So those that every message needs are built only once. */
import type { Compilable, CompiledQuery, QueryResult } from 'kysely';
import type { Database, Engine } from './database';
import type { Store } from './scope';

/** Stands for a value while the query is built. */
class Blank {
    constructor(readonly name: string) {}
}

/** `build` may only pass its values on to the query, and every call must name all of them. */
export function prepared<Values extends object, Row>(
    build: (db: Database, values: Values) => Compilable<Row>,
): (store: Store, values: Required<Values>) => Promise<QueryResult<Row>> {
    const queries: Partial<Record<Engine, CompiledQuery<Row>>> = {};
    const blanksFor = (values: object): Values =>
        Object.fromEntries(Object.keys(values).map((name) => [name, new Blank(name)])) as Values;

    return ({ db, engine }, values) => {
        const query = (queries[engine] ??= build(db, blanksFor(values)).compile());
        const filled = (given: unknown): unknown =>
            given instanceof Blank ? values[given.name as keyof Values] : given;
        return db.executeQuery({ ...query, parameters: query.parameters.map(filled) });
    };
}
