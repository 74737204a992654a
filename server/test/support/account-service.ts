/** A real OpenID provider on loopback. It has no pages: its sign-in step agrees at once, as `subject`. */
import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import Provider from 'oidc-provider';
import { onTestFinished } from 'vitest';

export async function startAccountService(callbackUrl: string, subject: string, name: string) {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    onTestFinished(() => void server.close().closeAllConnections());
    const issuer = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    const provider = new Provider(issuer, {
        clients: [{ client_id: 'mail', token_endpoint_auth_method: 'none', redirect_uris: [callbackUrl] }],
        claims: { profile: ['name'] },
        features: { devInteractions: { enabled: false } },
        findAccount: () => ({ accountId: subject, claims: () => ({ sub: subject, name }) }),
    });

    async function agree(request: IncomingMessage, response: ServerResponse) {
        const grant = new provider.Grant({ accountId: subject, clientId: 'mail' });
        grant.addOIDCScope('openid profile');
        const result = { login: { accountId: subject }, consent: { grantId: await grant.save() } };
        await provider.interactionFinished(request, response, result);
    }
    const answer = provider.callback();
    server.on('request', (request, response) =>
        (request.url?.startsWith('/interaction/') ? agree : answer)(request, response),
    );
    return issuer;
}
