import { Refusal, SetupError } from '@/runtime/errors';

/** A command's result goes to standard output. */
export function print(line: string): void {
    process.stdout.write(`${line}\n`);
}

export function printTable(rows: unknown[][]): void {
    const widthOf = (column: number): number => Math.max(...rows.map((row) => String(row[column]).length));
    for (const row of rows) {
        const cells = row.map((cell, column) => String(cell).padEnd(widthOf(column)));
        print(cells.join('  ').trimEnd());
    }
}

/** Progress and errors go to standard error, so that results can be piped. */
export function report(line: string): void {
    process.stderr.write(`${line}\n`);
}

/** Says what went wrong, with a stack only for a fault of ours, and makes the command end with status 1. */
export function fail(error: unknown, subject = 'pfmail'): void {
    const isExpected = error instanceof SetupError || error instanceof Refusal || 'code' in Object(error);
    report(`${subject}: ${error instanceof Error ? (isExpected ? error.message : error.stack) : String(error)}`);
    process.exitCode = 1;
}
