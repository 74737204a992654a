/** A command's result goes to standard output. */
export function print(line: string): void {
    process.stdout.write(`${line}\n`);
}

/** Progress and errors go to standard error, so that results can be piped. */
export function report(line: string): void {
    process.stderr.write(`${line}\n`);
}
