import { expect, test } from 'vitest';
import { fillDemo } from '@/demo/fill-demo';
import { apiClient } from '../support/client';
import { testServer } from '../support/fixtures';
import type { TestServer } from '../support/server';
import { dumpTables } from '../support/tables';

/** Every other route needs a session. `/proxy` is guarded by its signature instead. */
const PUBLIC_ROUTES = [
    'GET /',
    'GET /app',
    'GET /app/*',
    'GET /health',
    'GET /auth/authorize',
    'GET /auth/callback',
    'POST /auth/session',
    'GET /proxy',
    'GET /export-file',
];
const UNUSED_ID = '00000000-0000-7000-8000-000000000000';
const PARAMETER = /:\w+|\*/g;

function privateRoutes(server: TestServer) {
    return server.running.routes
        .flatMap(({ method, url }) => method.split(',').map((method) => ({ method, url, name: `${method} ${url}` })))
        .filter(({ method, name }) => method !== 'HEAD' && !PUBLIC_ROUTES.includes(name));
}

/** The first and last id of each of a user's tables, and of each kind of record in a shared table. */
function sampleIds(tables: Awaited<ReturnType<typeof dumpTables>>, userId: string) {
    const groups = new Map<string, string[]>();
    for (const [table, rows] of Object.entries(tables)) {
        for (const row of rows.filter((row) => row.userId === userId && typeof row.id === 'string')) {
            const group = `${table}/${row.kind}`;
            groups.set(group, [...(groups.get(group) ?? []), String(row.id)]);
        }
    }
    return [...new Set([...groups.values()].flatMap((ids) => [ids[0]!, ids.at(-1)!]))];
}

test('every route but the public ones needs a session', async () => {
    const server = await testServer();
    const routes = privateRoutes(server);
    expect(routes.length).toBeGreaterThan(20);
    for (const client of [server.anonymous, apiClient(() => server.url, 'made-up')]) {
        for (const { method, url, name } of routes) {
            expect.soft((await client.call(method, url.replace(PARAMETER, UNUSED_ID))).status, name).toBe(401);
        }
    }
});

test('no route shows or changes anything of another mailbox', async () => {
    const server = await testServer();
    const { services } = server.running;
    const { userId } = await fillDemo(services, server.settle);
    await server.settle();
    const subjects = (await (await server.signIn()).list()).map((row) => row.subject);
    const annsRows = async () =>
        Object.values(await dumpTables(services))
            .flat()
            .filter((row) => row.userId === userId || row.id === userId);
    const before = await annsRows();
    const ids = sampleIds(await dumpTables(services), userId);
    expect(ids.length).toBeGreaterThan(5);
    const bob = await server.newUser('bob.stone');

    for (const { method, url, name } of privateRoutes(server)) {
        if (name.startsWith('DELETE') && !url.includes(':')) continue; // It would end Bob's session or account.
        for (const id of ids) {
            const query = new URLSearchParams({ folder: id, messageId: id, q: subjects[0] });
            const fields = { messageId: id, isRead: true, rsvp: 'yes', source: 'manual', disabled: true };
            const body = method === 'GET' ? undefined : fields;
            const answer = await bob.call(method, `${url.replace(PARAMETER, id)}?${query}`, body);
            const text = Buffer.isBuffer(answer.body) ? `${answer.body}` : JSON.stringify(answer.body);

            expect.soft(answer.status, name).toBeLessThan(500);
            expect.soft(answer.status, name).not.toBe(401);
            expect
                .soft(
                    [userId, ...subjects].filter((secret) => text.includes(secret)),
                    name,
                )
                .toEqual([]);
            if (url.includes(':') && answer.status < 400) {
                const unknown = await bob.call(method, url.replace(PARAMETER, UNUSED_ID), body);
                expect.soft(unknown.status, `${name} treats another's id as an unknown one`).toBeLessThan(400);
            }
        }
    }
    await server.settle();
    const after = await annsRows();
    expect(after).toHaveLength(before.length);
    expect(after).toEqual(expect.arrayContaining(before));
});
