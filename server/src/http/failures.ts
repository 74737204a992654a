/** Every failure is answered as `{error: {code, message}}`. */
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Refusal } from '@/runtime/errors';
import type { Log } from '@/runtime/log';
import type { ErrorBody } from '@pfmail/common/api';

const CODES: Record<number, string> = { 404: 'not_found', 413: 'too_large', 429: 'rate_limited' };

const UNAVAILABLE = new Refusal(503, 'unavailable', 'The server could not do that just now. Try again.');

export function answerFailure(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): FastifyReply {
    const { status, code, message } = asRefusal(error) ?? UNAVAILABLE;
    return reply.code(status).send({ error: { code, message } } satisfies ErrorBody);
}

export function answerFailures(app: FastifyInstance, log: Log): void {
    app.setErrorHandler((error: FastifyError, request, reply) => {
        const { method, routeOptions } = request;
        if (!asRefusal(error)) log.error({ error, method, route: routeOptions.url }, 'a request failed');
        return answerFailure(error, request, reply);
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
