/** A PostgreSQL server of the tests' own, on loopback, and a new database in it for each test server. */
import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import pg from 'pg';
import { freePort } from './ports';
import { findProgram } from './programs';

export const findPostgres = () => findProgram('initdb', 'install PostgreSQL, as with "apt-get install postgresql"');

/** PostgreSQL refuses to run as root. */
function owner() {
    if (process.getuid?.() !== 0) return undefined;
    const id = (flag: string) => Number(execFileSync('id', [flag, 'nobody']));
    return { uid: id('-u'), gid: id('-g') };
}

export async function startPostgres(initdb: string, { isDurable = false } = {}) {
    const folder = mkdtempSync(join(tmpdir(), 'pfmail-postgres-'));
    const user = owner();
    if (user) chownSync(folder, user.uid, user.gid);
    const run = (program: string, ...args: string[]) =>
        execFileSync(join(dirname(initdb), program), ['-D', folder, ...args], {
            ...user,
            cwd: folder,
            stdio: 'ignore',
        });

    const port = await freePort();
    const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=300 -c fsync=${isDurable}`;
    const start = () => void run('pg_ctl', '-w', '-o', settings, 'start');
    const halt = () => void run('pg_ctl', '-w', '-m', 'immediate', 'stop');
    run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-sync');
    start();
    return {
        url: `postgres://postgres@127.0.0.1:${port}/postgres`,
        start,
        halt,
        stop() {
            halt();
            rmSync(folder, { recursive: true });
        },
    };
}

export async function newDatabase(serverUrl: string) {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(`create database ${name}`).finally(() => client.end());
    return new URL(name, serverUrl).href;
}
