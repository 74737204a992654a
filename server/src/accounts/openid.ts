/** The real account service: OpenID Connect's code flow, with the app's own PKCE pair (RFC 7636). */
import * as openid from 'openid-client';
import type { AccountServiceConfig } from '@/runtime/config';
import { signInRefused, type AccountService } from './account-service';

export function openIdAccountService({ issuer, clientId, clientSecret }: AccountServiceConfig): AccountService {
    const authentication = clientSecret ? openid.ClientSecretBasic(clientSecret) : openid.None();
    const execute = issuer.protocol === 'http:' ? [openid.allowInsecureRequests] : [];
    let discovered: openid.Configuration | undefined;

    // Discovered at the first sign-in, so that mail keeps arriving while the account service is down.
    async function provider(): Promise<openid.Configuration> {
        return (discovered ??= await openid.discovery(issuer, clientId, undefined, authentication, { execute }));
    }

    return {
        async authorizationUrl({ callbackUrl, state, codeChallenge }) {
            return openid.buildAuthorizationUrl(await provider(), {
                redirect_uri: callbackUrl,
                scope: 'openid profile',
                state,
                code_challenge: codeChallenge,
                code_challenge_method: 'S256',
            }).href;
        },

        async identify({ code, codeVerifier }, callbackUrl) {
            if (!codeVerifier) throw signInRefused();
            const config = await provider();
            const { issuer, userinfo_endpoint: hasUserInfo } = config.serverMetadata();
            const response = new URL(`${callbackUrl}?${new URLSearchParams({ code, iss: issuer })}`);
            const tokens = await openid
                .authorizationCodeGrant(config, response, { pkceCodeVerifier: codeVerifier, idTokenExpected: true })
                .catch((error: unknown) => {
                    throw error instanceof openid.ResponseBodyError ? signInRefused() : error;
                });
            const claims = tokens.claims();
            if (!claims) throw signInRefused();
            // In the code flow, profile claims come from the UserInfo endpoint (OpenID Connect Core §5.4).
            const { name } = hasUserInfo ? await openid.fetchUserInfo(config, tokens.access_token, claims.sub) : claims;
            return { issuer, subject: claims.sub, name: typeof name === 'string' ? name : null };
        },
    };
}
