/** The real server, in a child process. Its methods are those of server/test/support, and all return promises. */
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { waitFor } from '@testing-library/react-native';

const BUNDLE = join(__dirname, '../../../.cache/test-server/for-apps.js');

type Json = ReturnType<typeof JSON.parse>;
type Remote = (...args: unknown[]) => Promise<Json>;

export async function startServer(options: { now?: string | number; env?: Record<string, string> } = {}) {
    const child = fork(BUNDLE, ['--child', JSON.stringify(options)], { execArgv: [] });
    const exited = once(child, 'exit');
    const [{ url }] = await Promise.race([
        once(child, 'message'),
        exited.then(() => Promise.reject(new Error('The server did not start'))),
    ]);

    const waiting: { resolve: (result: Json) => void; reject: (error: Error) => void }[] = [];
    child.on('message', ({ id, result, error }: Json) =>
        error ? waiting[id]!.reject(new Error(error)) : waiting[id]!.resolve(result),
    );
    const remote =
        (method: string, ...leading: unknown[]): Remote =>
        async (...args) => {
            const answer = new Promise((resolve, reject) => {
                child.send({ id: waiting.push({ resolve, reject }) - 1, method, args: [...leading, ...args] });
            });
            // The app runs on meanwhile. Only inside a wait does React expect it to change by itself.
            await waitFor(() => Promise.allSettled([answer]));
            return answer;
        };

    /** Without a name, the person whom the app's Sign in button signs in. */
    async function signIn(...person: [string] | []) {
        const { token, user } = await remote('signIn')(...person);
        const as = (method: string) => remote('as', token, method);
        return {
            token,
            user,
            get: as('get'),
            post: as('post'),
            patch: as('patch'),
            delete: as('delete'),
            list: as('list'),
        };
    }

    return {
        url: url as string,
        signIn,
        deliver: remote('deliver'),
        sendMail: remote('sendMail'),
        authorise: remote('authorise'),
        settle: remote('settle'),
        moveClockTo: remote('moveClockTo'),
        advanceClock: remote('advanceClock'),
        async stop() {
            child.disconnect();
            await exited;
        },
    };
}

export type Server = Awaited<ReturnType<typeof startServer>>;
