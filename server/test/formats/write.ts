/** Writes this format's kept data folder. Run it before each release: `npx tsx server/test/formats/write.ts`. */
import { cpSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readMessage } from '@/reading/read-message';
import type { Reader } from '@/reading/reading';
import { recordsResolver } from '@/runtime/dns';
import { FORMAT_VERSION } from '@/storage/migrate';
import { MESSAGE_STATES } from '@pfmail/common/messages';
import { buildServer } from '../../../scripts/build-server';
import type { TestUser } from '../support/client';
import { startTestServer, type TestServer } from '../support/server';
import { dumpTables } from '../support/tables';
import { answerTo, KEPT_FOLDERS, publicOrigin, WRITTEN_AT, type Answers } from './answers';
import { fillMailbox } from './mailbox';

const RECORDS = `/me /addresses /folders /labels /filters /blocked-senders /vacation /correspondents /action-items?all=1
    /reminders /bookings /companions/calendar /companions/notes /companions/documents /search?q=quince /search?q=allot`;

async function pathsOf(server: TestServer, user: TestUser): Promise<string[]> {
    const idsIn = async (path: string): Promise<string[]> => (await user.get(path)).items.map(({ id }) => id);
    const paths = RECORDS.split(/\s+/);
    for (const id of await idsIn('/companions/documents')) paths.push(`/companions/documents/${id}`);
    for (const list of [...MESSAGE_STATES, ...(await idsIn('/folders'))]) paths.push(`/messages?folder=${list}`);
    const messages = server.running.services.db.selectFrom('messages').select('id').where('userId', '=', user.user.id);
    for (const { id } of await messages.execute()) {
        const { attachments } = await user.get(`/messages/${id}`);
        paths.push(`/messages/${id}`, ...attachments.map(({ id }) => `/attachments/${id}`));
    }
    return paths;
}

await buildServer();
let read: Reader = (task) => readMessage(task, recordsResolver(server.dns));
const server = await startTestServer({ now: WRITTEN_AT, overrides: { publicOrigin, read: (task) => read(task) } });
const ann = await server.newUser('ann.lee', 'Europe/London');
const bob = await server.newUser('bob.ray');
await fillMailbox(server, ann, bob);

// An upgrade may find mail in the spool.
read = () => Promise.reject(new Error('Left in the spool'));
await server.sendMail({ to: bob.email, subject: 'Spooled', text: 'Still waiting.' });

const answers: Answers = { token: ann.token, byPath: {} };
for (const path of await pathsOf(server, ann)) answers.byPath[path] = await answerTo(server, ann.token, path);
for (const [table, rows] of Object.entries(await dumpTables(server.running.services))) {
    if (rows.length === 0) process.stderr.write(`The table ${table} is empty. Fill it in mailbox.ts, if it lasts.\n`);
}
await server.stop();

const folder = join(KEPT_FOLDERS, String(FORMAT_VERSION));
rmSync(folder, { recursive: true, force: true });
cpSync(server.env.DATA_DIR!, join(folder, 'data'), { recursive: true });
rmSync(join(folder, 'data', 'lock'));
writeFileSync(join(folder, 'answers.json'), `${JSON.stringify(answers, null, 1)}\n`);
