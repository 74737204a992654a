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

/** Runs what a setting steers, so that a failure names the setting. */
export async function withSetting<Result>(name: string, work: () => Promise<Result>): Promise<Result> {
    try {
        return await work();
    } catch (error) {
        if (error instanceof SetupError) throw error;
        throw new SetupError(`${name} cannot be used: ${reasonOf(error as Error)}.`);
    }
}

/** A failed fetch, or a host with several addresses, gives an error that says nothing itself. */
function reasonOf(error: Error): string {
    const inner = error instanceof AggregateError ? error.errors[0] : error.cause;
    return inner instanceof Error ? reasonOf(inner) : error.message;
}

/** Another mailbox's record gives the same answer as one that does not exist. */
export function orNotFound<Value>(value: Value | null | undefined, what: string): Value {
    if (value === undefined || value === null) throw new Refusal(404, 'not_found', `There is no such ${what}.`);
    return value;
}
