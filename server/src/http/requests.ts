/** What every route needs from a request: its mailbox, and its input checked. */
import type { FastifyInstance, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { object, ValidationError, type InferType, type Schema } from 'yup';
import { userIdOfSession } from '@/accounts/sessions';
import { Refusal } from '@/runtime/errors';
import type { Mailbox, Services } from '@/runtime/services';
import { openMailbox } from '@/storage/mailbox-keys';
import { idSchema, type Page } from '@pfmail/common/api';
import { MINUTE_MS } from '@pfmail/common/time';
import { withKnownTypes } from './input-types';

export type Routes = (app: FastifyInstance, services: Services) => void | Promise<void>;

const mailboxes = new WeakMap<FastifyRequest, Mailbox>();

export function tokenOf(request: FastifyRequest): string {
    return /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

export async function requireSession(services: Services, request: FastifyRequest): Promise<void> {
    mailboxes.set(request, await openMailbox(services, await userIdOfSession(services, tokenOf(request))));
}

export function mailboxOf(request: FastifyRequest): Mailbox {
    const mailbox = mailboxes.get(request);
    if (!mailbox) throw new Error('This route is not behind requireSession');
    return mailbox;
}

/** Options for a route that one mailbox may call only so often. */
export function limitedPerMailbox(callsAMinute: number): RouteShorthandOptions {
    const keyGenerator = (request: FastifyRequest): string => mailboxOf(request).userId;
    return { config: { rateLimit: { max: callsAMinute, timeWindow: MINUTE_MS, keyGenerator } } };
}

/** The input as the schema casts it, without unknown fields. */
export function checked<Shape extends Schema>(schema: Shape, input: unknown): InferType<Shape> {
    try {
        return schema.validateSync(withKnownTypes(schema, input ?? {}));
    } catch (error) {
        throw error instanceof ValidationError ? new Refusal(400, 'invalid', error.message) : error;
    }
}

const idParameterSchema = object({ id: idSchema.required() });

/** The `:id` of the path. */
export function idOf(request: FastifyRequest): string {
    return checked(idParameterSchema, request.params).id;
}

export function wholeList<Item>(items: Item[]): Page<Item> {
    return { items, nextCursor: null };
}
