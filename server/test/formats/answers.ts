/** What a kept data folder is judged by: all that the API told its owner when the folder was written. */
import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { apiClient } from '../support/client';
import type { TestServer } from '../support/server';

export const KEPT_FOLDERS = fileURLToPath(new URL('kept', import.meta.url));

export const WRITTEN_AT = '2027-03-10T09:00:00Z';

/** Links in the answers must not depend on the port. */
export const publicOrigin = () => 'https://mail.test';

export interface Answers {
    token: string;
    byPath: Record<string, unknown>;
}

/** A file is known by its hash. */
export async function answerTo(server: TestServer, token: string, path: string) {
    const answer = await apiClient(() => server.url, token).get(path);
    return Buffer.isBuffer(answer) ? { sha256: createHash('sha256').update(answer).digest('hex') } : answer;
}
