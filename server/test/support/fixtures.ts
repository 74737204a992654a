import { onTestFinished } from 'vitest';
import { startTestServer, type TestServerOptions } from './server';

/** A server that stops when the test ends. */
export async function testServer(options?: TestServerOptions) {
    const server = await startTestServer(options);
    onTestFinished(server.stop);
    return server;
}

/** The usual start of a test: a server, and Ann with her address. */
export async function serverWithAnn(options?: TestServerOptions & { timeZone?: string }) {
    const server = await testServer(options);
    return { server, ann: await server.newUser('ann.lee', options?.timeZone) };
}
