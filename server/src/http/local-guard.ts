import type { IncomingHttpHeaders } from 'node:http';
import { LOOPBACK_NAMES, type Config } from '@/runtime/config';

/**
 * In local mode anyone who reaches the port can sign in. So a web page from elsewhere must not, whether by a
 * cross-origin request or by pointing a name of its own at 127.0.0.1.
 */
export function isAllowedCaller({ mode, demo }: Config, { host = '', origin }: IncomingHttpHeaders): boolean {
    if (mode === 'real') return true;
    const isOwnHost = demo === 'lan' || LOOPBACK_NAMES.includes(host.replace(/:\d+$/, '').toLowerCase());
    return isOwnHost && (origin === undefined || origin === `http://${host}`);
}
