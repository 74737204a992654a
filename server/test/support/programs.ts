/** Programs from outside npm that some tests need. */
import { spawnSync } from 'node:child_process';
import { accessSync, constants, existsSync, readdirSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const DEBIAN_POSTGRES = '/usr/lib/postgresql';

/** Debian keeps servers off PATH. */
function folders() {
    const postgres = existsSync(DEBIAN_POSTGRES) ? readdirSync(DEBIAN_POSTGRES) : [];
    const path = process.env.PATH?.split(delimiter) ?? [];
    return [...postgres.map((version) => join(DEBIAN_POSTGRES, version, 'bin')), ...path, '/usr/sbin'];
}

function isExecutable(file: string) {
    try {
        accessSync(file, constants.X_OK);
        return true;
    } catch {
        return false;
    }
}

/** Says that tests are skipped for want of something, and how to get it. Under CI that is a failure. */
export function reportMissing(what: string, howToGet: string): undefined {
    const message = `${what} is missing, so the tests that need it are skipped. To get it: ${howToGet}`;
    if (process.env.CI) throw new Error(message);
    process.stderr.write(`${message}\n`);
}

export function pathOfProgram(name: string) {
    return folders()
        .map((folder) => join(folder, name))
        .find(isExecutable);
}

/** The program's path, for `describe.skipIf(!path)`. */
export function findProgram(name: string, howToGet: string) {
    return pathOfProgram(name) ?? reportMissing(name, howToGet);
}

/** The system's Python, if it has this module. Another Python on PATH would not see Debian's packages. */
export function findPythonWith(module: string) {
    const python = '/usr/bin/python3';
    const hasModule = spawnSync(python, ['-c', `import ${module}`]).status === 0;
    return hasModule ? python : reportMissing(`Python's ${module}`, `apt-get install python3-${module}`);
}
