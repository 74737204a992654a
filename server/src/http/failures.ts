/** Every failure is answered as `{error: {code, message}}`. */
import type { FastifyError, FastifyInstance } from 'fastify';
import { Refusal } from '@/runtime/errors';
import type { Log } from '@/runtime/log';
import type { ErrorBody } from '@pfmail/common/api';

const CODES: Record<number, string> = { 404: 'not_found', 413: 'too_large', 429: 'rate_limited' };

export function answerFailures(app: FastifyInstance, log: Log): void {
    app.setErrorHandler((error: FastifyError, request, reply) => {
        const refusal = asRefusal(error);
        if (!refusal) log.error({ error, method: request.method, route: request.routeOptions.url }, 'a request failed');
        const { status, code, message } = refusal ?? {
            status: 503,
            code: 'unavailable',
            message: 'The server could not do that just now. Try again.',
        };
        return reply.code(status).send({ error: { code, message } } satisfies ErrorBody);
    });
    app.setNotFoundHandler(() => {
        throw new Refusal(404, 'not_found', 'There is no such route.');
    });
}

/** Fastify and its plugins mark the client's faults with a status below 500. */
function asRefusal(error: FastifyError): Refusal | undefined {
    if (error instanceof Refusal) return error;
    const status = error.statusCode ?? 500;
    return status < 500 ? new Refusal(status, CODES[status] ?? 'invalid', error.message) : undefined;
}
