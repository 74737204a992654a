/** Sign-in: the app → /auth/authorize → the account service → /auth/callback → the app → /auth/session. */
import type { FastifyRequest } from 'fastify';
import { object, string } from 'yup';
import { localAccountService } from '@/accounts/account-service';
import { startSession } from '@/accounts/sessions';
import { changeAccount, readUser, userIdFor } from '@/accounts/users';
import { Refusal } from '@/runtime/errors';
import { openMailbox } from '@/storage/mailbox-keys';
import { APP_SCHEME, SIGNED_IN_PATH, signInSchema, type Session } from '@pfmail/common/accounts';
import { MINUTE_MS } from '@pfmail/common/time';
import { checked, type Routes } from '../requests';

const SIGN_INS_A_MINUTE = { real: 30, local: 1000 };

const authorizeSchema = object({
    redirect_uri: string().required(),
    state: string().required().max(512),
    code_challenge: string().required().max(128),
});
const callbackSchema = object({ state: string().required(), code: string(), error: string().default('access_denied') });

export const signInRoutes: Routes = async (app, services) => {
    const { mode, demo, publicUrl, accountService: provider } = services.config;
    const accounts = provider
        ? (await import('@/accounts/openid')).openIdAccountService(provider)
        : localAccountService;
    const limited = { config: { rateLimit: { max: SIGN_INS_A_MINUTE[mode], timeWindow: MINUTE_MS } } };
    const originOf = (request: FastifyRequest): string => publicUrl?.origin ?? `http://${request.host}`;
    const callbackOf = (request: FastifyRequest): string => `${originOf(request)}/auth/callback`;

    /** A code is only ever sent to our own apps. Expo Go, which can run the demo, has a scheme of its own. */
    function ownApp(request: FastifyRequest, uri: string): string {
        const apps = [`${APP_SCHEME}://${SIGNED_IN_PATH}`, `${originOf(request)}/app/${SIGNED_IN_PATH}`];
        if (apps.includes(uri) || (demo && /^exp:\/\/[\w.:/-]+$/.test(uri))) return uri;
        throw new Refusal(400, 'invalid', `redirect_uri must be ${apps.join(' or ')}.`);
    }

    app.get('/auth/authorize', limited, async (request, reply) => {
        const query = checked(authorizeSchema, request.query);
        const state = new URLSearchParams({ app: ownApp(request, query.redirect_uri), state: query.state }).toString();
        const callbackUrl = callbackOf(request);
        return reply.redirect(
            await accounts.authorizationUrl({ callbackUrl, state, codeChallenge: query.code_challenge }),
        );
    });

    app.get('/auth/callback', async (request, reply) => {
        const { state, code, error } = checked(callbackSchema, request.query);
        const carried = new URLSearchParams(state);
        const outcome = new URLSearchParams(code ? { code } : { error });
        outcome.set('state', carried.get('state') ?? '');
        return reply.redirect(`${ownApp(request, carried.get('app') ?? '')}?${outcome}`);
    });

    app.post('/auth/session', limited, async (request): Promise<Session> => {
        const signIn = checked(signInSchema, request.body);
        const identity = await accounts.identify(signIn, callbackOf(request));
        const mailbox = await openMailbox(services, await userIdFor(services, identity));
        if (signIn.timeZone) await changeAccount(mailbox, { timeZone: signIn.timeZone });
        return { token: await startSession(services, mailbox.userId), user: await readUser(mailbox) };
    });
};
