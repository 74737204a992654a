import { Refusal } from '@/runtime/errors';
import type { SignInRequest } from '@pfmail/common/accounts';
import type { Identity } from './users';

export interface AuthorizationRequest {
    /** Our own `/auth/callback`, the one redirect address that the account service needs to know. */
    callbackUrl: string;
    state: string;
    codeChallenge: string;
}

/** The family account service, or its local stand-in. */
export interface AccountService {
    authorizationUrl(request: AuthorizationRequest): Promise<string>;
    identify(request: SignInRequest, callbackUrl: string): Promise<Identity>;
}

export const signInRefused = (): Refusal =>
    new Refusal(401, 'sign_in_refused', 'The account service did not accept this sign-in. Try again.');

export const localIdentity = (person?: string): Identity => ({
    issuer: 'local',
    subject: person ? `local:${person}` : 'local',
    name: person ?? null,
});

/** Agrees at once. The code `local` is a fixed person, and `local:NAME` is another. */
export const localAccountService: AccountService = {
    authorizationUrl: async ({ callbackUrl, state }) =>
        `${callbackUrl}?${new URLSearchParams({ code: 'local', state })}`,
    async identify({ code }) {
        const match = /^local(?::(.{1,100}))?$/.exec(code);
        if (!match) throw signInRefused();
        return localIdentity(match[1]);
    },
};
