import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newDatabase } from './postgres';

const folders: string[] = [];

export function scratchFolder() {
    folders.push(mkdtempSync(join(tmpdir(), 'pfmail-test-')));
    return folders.at(-1)!;
}

export function removeScratchFolders() {
    for (const folder of folders.splice(0)) rmSync(folder, { recursive: true, force: true });
}

process.once('exit', removeScratchFolders);

/** The environment of a new, empty installation on free ports, on the engine that this test run is for. */
export async function newInstallation(): Promise<Record<string, string | undefined>> {
    const postgresUrl = process.env.TEST_POSTGRES_URL;
    return {
        PORT: '0',
        SMTP_PORT: '0',
        DATA_DIR: scratchFolder(),
        DATABASE_URL: postgresUrl && (await newDatabase(postgresUrl)),
    };
}
