/** Serves the exported web app under /app. A path that is not a file is one of its screens. */
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Beside the bundled server, in dist/. */
export const BUNDLED_WEB_APP = fileURLToPath(new URL('../web', import.meta.url));

/** A message's frame inherits this, so it also bars a body from loading anything from a sender. */
const POLICY = [
    "default-src 'self'",
    "style-src 'self' 'unsafe-inline'",
    "img-src 'self' data: blob:",
    "object-src 'none'",
    "base-uri 'self'",
    "form-action 'none'",
    "frame-ancestors 'none'",
].join('; ');

export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
    await app.register(fastifyStatic, { root, serve: false, preCompressed: true, cacheControl: false });
    app.get('/', (_request, reply) => reply.redirect('/app/'));
    app.get('/app', (_request, reply) => reply.redirect('/app/'));
    app.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
        const path = request.params['*'];
        const hasHashInName = /^(_expo|assets)\//.test(path);
        return reply
            .header('content-security-policy', POLICY)
            .header('service-worker-allowed', '/app')
            .header('cache-control', hasHashInName ? 'public, max-age=31536000, immutable' : 'no-cache')
            .sendFile(/\.\w+$/.test(path) ? path : 'index.html');
    });
}
