import { AuthRequest, makeRedirectUri } from 'expo-auth-session';
import { Platform } from 'react-native';
import { serverUrl } from '@/stores/useDeviceStore';
import { useSessionStore } from '@/stores/useSessionStore';
import { APP_SCHEME, SIGNED_IN_PATH } from '@pfmail/common/accounts';

/** The authorization code flow with PKCE (RFC 7636), through our server. Closing the browser is no failure. */
export async function authorise(): Promise<void> {
    const path = Platform.OS === 'web' ? `app/${SIGNED_IN_PATH}` : SIGNED_IN_PATH;
    const redirectUri = makeRedirectUri({ scheme: APP_SCHEME, path });
    // The server puts its own client id and scopes in the request that it passes on.
    const request = new AuthRequest({ clientId: APP_SCHEME, redirectUri });
    const result = await request.promptAsync({ authorizationEndpoint: `${serverUrl()}/auth/authorize` });
    if (result.type === 'error') throw result.error;
    if (result.type !== 'success') return;
    const code = result.params.code ?? '';
    await useSessionStore.getState().signIn({ code, codeVerifier: request.codeVerifier, redirectUri });
}
