/** The one way that the server calls an address that a sender chose: for pictures, and to unsubscribe. */
import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { isIP } from 'node:net';
import type { Config } from '@/runtime/config';
import type { Destination, Network } from '@/runtime/network';
import { SECOND_MS } from '@pfmail/common/time';
import { isPublicAddress } from './public-address';

type Reach = Pick<Config, 'mode' | 'fetchAllowedHosts'>;

export interface Outside {
    config: Reach;
    network: Network;
}

const TIME_LIMIT_MS = 10 * SECOND_MS;
const MAX_REDIRECTS = 5;
const REDIRECTS = [301, 302, 303, 307, 308];
const WEB_PORTS = [80, 443, 8080, 8443];
/** The same for every user. Some hosts refuse a client that gives no name. */
const USER_AGENT = 'Mozilla/5.0 (compatible; pfmail)';

const portOf = (url: URL): number => Number(url.port || (url.protocol === 'https:' ? 443 : 80));

function isListed({ fetchAllowedHosts }: Reach, url: URL): boolean {
    return fetchAllowedHosts.includes(`${url.hostname}:${portOf(url)}`);
}

/** Local mode opens no connection that it was not given. */
export function isOutOfLocalReach(config: Reach, url: URL): boolean {
    return config.mode === 'local' && !isListed(config, url);
}

/** Follows redirects, checking each. Rejects if the answer is refused, fails, or is too large or too slow. */
export async function download(outside: Outside, url: URL, maxBytes: number, stop: AbortSignal): Promise<Buffer> {
    return withTimeLimit(stop, async (signal) => {
        let target = url;
        for (let redirects = 0; redirects <= MAX_REDIRECTS; redirects++) {
            const response = await send(outside, target, signal);
            if (response.statusCode === 200) return readUpTo(response, maxBytes);
            response.destroy();
            const { location } = response.headers;
            if (!location || !REDIRECTS.includes(response.statusCode ?? 0)) throw new Error('The host refused');
            target = new URL(location, target);
        }
        throw new Error('Too many redirects');
    });
}

/** Rejects unless the host itself accepts the form: a redirect is not followed (RFC 8058 §3.1). */
export async function postForm(outside: Outside, url: URL, form: URLSearchParams): Promise<void> {
    const { statusCode = 0 } = await withTimeLimit(undefined, async (signal) => {
        return (await send(outside, url, signal, form)).destroy();
    });
    if (statusCode < 200 || statusCode > 299) throw new Error('The host refused');
}

async function withTimeLimit<Result>(
    stop: AbortSignal | undefined,
    work: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
    const limit = new AbortController();
    const timer = setTimeout(() => limit.abort(), TIME_LIMIT_MS);
    return work(stop ? AbortSignal.any([stop, limit.signal]) : limit.signal).finally(() => clearTimeout(timer));
}

async function send(outside: Outside, url: URL, signal: AbortSignal, form?: URLSearchParams): Promise<IncomingMessage> {
    const destination = await checkedDestination(outside, url);
    signal.throwIfAborted();
    const call = request({
        createConnection: () => outside.network.connect(destination),
        method: form ? 'POST' : 'GET',
        path: url.pathname + url.search,
        headers: {
            host: url.host,
            'user-agent': USER_AGENT,
            ...(form ? { 'content-type': 'application/x-www-form-urlencoded' } : { accept: 'image/*' }),
        },
        signal,
    });
    // A later error also ends the response, and is met by whoever reads that.
    call.on('error', () => {});
    const [response] = await once(call.end(form?.toString()), 'response', { signal });
    return response;
}

async function checkedDestination({ config, network }: Outside, url: URL): Promise<Destination> {
    const port = portOf(url);
    const isTrusted = isListed(config, url);
    const isWeb = url.protocol === 'http:' || url.protocol === 'https:';
    if (!isWeb || isOutOfLocalReach(config, url) || !(isTrusted || WEB_PORTS.includes(port))) {
        throw new Error('Not an address that may be reached');
    }
    const name = url.hostname.replace(/^\[|\]$/g, '');
    const addresses = isIP(name) ? [name] : await addressesOf(network, name);
    if (!isTrusted && (addresses.length === 0 || !addresses.every(isPublicAddress))) {
        throw new Error('Not a public address');
    }
    // A listed name that DNS does not know, such as localhost, is left to the system.
    return { address: addresses[0] ?? name, port, certifiedName: url.protocol === 'https:' ? name : undefined };
}

async function addressesOf({ resolve }: Network, name: string): Promise<string[]> {
    const records = await resolve(name, 'A')
        .catch(() => resolve(name, 'AAAA'))
        .catch(() => []);
    return records as string[];
}

async function readUpTo(response: IncomingMessage, maxBytes: number): Promise<Buffer> {
    const chunks: Buffer[] = [];
    let size = 0;
    for await (const chunk of response) {
        size += chunk.length;
        if (size > maxBytes) throw new Error('Too large');
        chunks.push(chunk);
    }
    return Buffer.concat(chunks);
}
