/** The HTTP server: the API at the root, the web app under /app, and the socket. */
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import { endSession } from '@/accounts/sessions';
import { Refusal } from '@/runtime/errors';
import type { Services } from '@/runtime/services';
import { MINUTE_MS } from '@pfmail/common/time';
import { answerFailure, answerFailures } from './failures';
import { serveLiveUpdates, type LiveUpdates } from './live-updates';
import { isAllowedCaller } from './local-guard';
import { sharedRateStore } from './rate-store';
import { requireSession, tokenOf } from './requests';
import { MAILBOX_ROUTES, PUBLIC_ROUTES } from './routes';
import { serveWebApp } from './web-app';

/** On every answer, unless a route says otherwise: nothing that the API sends can run, load anything or be cached. */
const SAFE_HEADERS = {
    'content-security-policy': "default-src 'none'; sandbox",
    'x-content-type-options': 'nosniff',
    'x-dns-prefetch-control': 'off',
    'referrer-policy': 'no-referrer',
    'cache-control': 'no-store',
};

export interface Api {
    app: FastifyInstance;
    live: LiveUpdates;
    routes: { method: string; url: string }[];
}

export async function createApi(services: Services, webRoot: string): Promise<Api> {
    const { config, log } = services;
    const app = Fastify({
        trustProxy: config.trustProxy,
        requestTimeout: 10 * MINUTE_MS,
        frameworkErrors: answerFailure,
    });
    const live = await serveLiveUpdates(app.server, services);
    const routes: Api['routes'] = [];

    app.addHook('onRoute', ({ method, url }) => void routes.push({ method: String(method), url }));
    app.addHook('preClose', () => live.close());
    app.addHook('onRequest', async (request, reply) => {
        reply.headers(SAFE_HEADERS);
        if (!isAllowedCaller(config, request.headers)) {
            throw new Refusal(403, 'local_only', 'This server is in local mode, and answers only on localhost.');
        }
    });
    answerFailures(app, log);
    // The one server of an SQLite database can count in memory.
    const store = services.engine === 'postgres' ? sharedRateStore(services) : undefined;
    await app.register(rateLimit, { global: false, store });
    await serveWebApp(app, webRoot);

    for (const addRoutes of PUBLIC_ROUTES) await addRoutes(app, services);
    await app.register(async (app) => {
        app.addHook('onRequest', (request) => requireSession(services, request));
        app.delete('/auth/session', async (request, reply) => {
            await endSession(services, tokenOf(request));
            live.disconnect(tokenOf(request));
            return reply.code(204).send();
        });
        for (const addRoutes of MAILBOX_ROUTES) await addRoutes(app, services);
    });
    return { app, live, routes };
}
