import { createHash, randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { startAccountService } from '../support/account-service';
import { apiClient } from '../support/client';
import { testServer } from '../support/fixtures';
import { realModeSettings } from '../support/real-mode';

const PUBLIC_URL = 'https://mail.test';
const APP = 'pfmail://signed-in';
const newVerifier = () => randomBytes(32).toString('base64url');

async function realServer() {
    const issuer = await startAccountService(`${PUBLIC_URL}/auth/callback`, 'family-7', 'Ann Lee');
    const server = await testServer({ env: realModeSettings(issuer) });

    /** Follows the redirects as a browser would, until the app is reopened. */
    async function authorize(verifier: string) {
        const challenge = createHash('sha256').update(verifier).digest('base64url');
        const query = new URLSearchParams({ redirect_uri: APP, state: 'app-state', code_challenge: challenge });
        const cookies: string[] = [];
        let location = `${PUBLIC_URL}/auth/authorize?${query}`;
        while (!location.startsWith(APP)) {
            const url = location.replace(PUBLIC_URL, server.url);
            const response = await fetch(url, { redirect: 'manual', headers: { cookie: cookies.join('; ') } });
            expect([302, 303], await response.text()).toContain(response.status);
            cookies.unshift(...response.headers.getSetCookie().map((cookie) => cookie.split(';')[0]!));
            location = new URL(response.headers.get('location')!, url).href;
        }
        return Object.fromEntries(new URL(location).searchParams);
    }
    const exchange = (code?: string, codeVerifier?: string) =>
        server.anonymous.call('POST', '/auth/session', { code, codeVerifier });
    return { server, authorize, exchange };
}

test('sign-in with PKCE gives a session, and its code works once', async () => {
    const { server, authorize, exchange } = await realServer();
    const verifier = newVerifier();
    const { code, state } = await authorize(verifier);
    expect(state).toBe('app-state');

    const { body } = await exchange(code, verifier);
    const user = await apiClient(() => server.url, body.token).get('/me');
    expect(user).toMatchObject({ accountSubject: 'family-7', name: 'Ann Lee', hasMailbox: false });
    expect((await exchange(code, verifier)).status).toBe(401);
});

test('a wrong or missing verifier is refused, and so is the code of local mode', async () => {
    const { authorize, exchange } = await realServer();
    const { code } = await authorize(newVerifier());
    const refused = { status: 401, body: { error: { code: 'sign_in_refused' } } };
    expect(await exchange(code)).toMatchObject(refused);
    expect(await exchange(code, newVerifier())).toMatchObject(refused);
    expect(await exchange('local')).toMatchObject(refused);
    expect(await exchange('local', newVerifier())).toMatchObject(refused);
});

test('a code is never sent to another app', async () => {
    const { server } = await realServer();
    const state = new URLSearchParams({ app: 'https://elsewhere.example/', state: 'x' }).toString();
    const answer = await server.anonymous.call('GET', `/auth/callback?${new URLSearchParams({ code: 'c', state })}`);
    expect(answer.status).toBe(400);
});
