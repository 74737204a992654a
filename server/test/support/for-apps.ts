/**
 * The test server for the app's tests, bundled by `scripts/build.ts test-server`. Playwright imports it. Jest, whose
 * globals are a phone's, runs it as a child process and calls it by messages.
 */
import { apiClient, type TestUser } from './client';
import { startTestServer, type TestServerOptions } from './server';
import type { Mail } from './smtp';

export { startTestServer };

async function answerParent(options: TestServerOptions) {
    const server = await startTestServer(options);
    const as = (token: string, method: 'list', ...args: []) => apiClient(() => server.url, token)[method](...args);
    // A user's functions do not survive a message.
    const deliver = (user: TestUser, mail: Mail) =>
        server.deliver({ ...user, ...apiClient(() => server.url, user.token) }, mail);
    const methods = { ...server, as, deliver };

    process.on('message', async ({ id, method, args }: { id: number; method: 'settle'; args: [] }) => {
        try {
            process.send!({ id, result: await methods[method](...args) });
        } catch (error) {
            process.send!({ id, error: String(error) });
        }
    });
    process.once('disconnect', () => process.exit());
    process.send!({ url: server.url });
}

if (process.argv[2] === '--child') await answerParent(JSON.parse(process.argv[3]!));
