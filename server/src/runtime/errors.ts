/** A request that we understand and decline. Its message is written for the user. */
export class Refusal extends Error {
    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
    ) {
        super(message);
    }
}

/** Something that the operator must put right. `pfmail` prints its message without a stack. */
export class SetupError extends Error {}

/** Another mailbox's record gives the same answer as one that does not exist. */
export function orNotFound<Value>(value: Value | null | undefined, what: string): Value {
    if (value === undefined || value === null) throw new Refusal(404, 'not_found', `There is no such ${what}.`);
    return value;
}
