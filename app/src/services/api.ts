import axios, { isAxiosError } from 'axios';
import { t } from 'i18next';
import type { ErrorBody } from '@pfmail/common/api';
import { SECOND_MS } from '@pfmail/common/time';

export const api = axios.create({ timeout: 30 * SECOND_MS });

interface ApiHooks {
    serverUrl: () => string;
    token: () => string | null;
    onUnauthorised: () => void;
    /** Called as each call begins. The function returned is told at its end whether the server was there. */
    watchContact: () => (isReachable: boolean) => void;
}

const GATEWAY_FAILURES = [502, 503, 504];

/** Hands the client what it needs from the stores, which sit above it. */
export function configureApi(hooks: ApiHooks): void {
    const reports = new WeakMap<object, (isReachable: boolean) => void>();
    api.interceptors.request.use((request) => {
        reports.set(request, hooks.watchContact());
        const token = hooks.token();
        request.baseURL = hooks.serverUrl();
        if (token) request.headers.Authorization = `Bearer ${token}`;
        return request;
    });
    api.interceptors.response.use(
        (response) => {
            reports.get(response.config)?.(true);
            return response;
        },
        (error: unknown) => {
            if (!isAxiosError(error) || axios.isCancel(error)) throw error;
            if (error.config) reports.get(error.config)?.(!isUnreachable(error));
            // A late answer to an earlier session must not end the present one.
            const isThisSession = error.config?.headers.Authorization === `Bearer ${hooks.token()}`;
            if (statusOf(error) === 401 && isThisSession) hooks.onUnauthorised();
            throw error;
        },
    );
}

export function statusOf(error: unknown): number | undefined {
    return isAxiosError(error) ? error.response?.status : undefined;
}

export function isUnreachable(error: unknown): boolean {
    return isAxiosError(error) && (!error.response || GATEWAY_FAILURES.includes(error.response.status));
}

/** The code and message with which the server refused a call. */
export function refusalOf(error: unknown): ErrorBody['error'] | undefined {
    return isAxiosError<Partial<ErrorBody> | undefined>(error) ? error.response?.data?.error : undefined;
}

/** A sentence for the user about a failed call. */
export function describeError(error: unknown): string {
    return refusalOf(error)?.message ?? t(isUnreachable(error) ? 'common.unreachable' : 'common.unexpected');
}

/** A DELETE that is safe to repeat: what is gone already counts as deleted. */
export function deleteOnce(url: string): Promise<unknown> {
    return api.delete(url, { validateStatus: (status) => status < 300 || status === 404 });
}
