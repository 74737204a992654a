import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';

const gif = (side: string) =>
    Buffer.from(`474946383961${side}00${side}00800000625fffffffff2c00000000010001000002024401003b`, 'hex');
export const PHOTO = gif('40');
const FILES: Record<string, Buffer> = {
    '/photo': PHOTO,
    '/pixel': gif('01'),
    '/drawing': Buffer.from('<svg width="90" height="90" onload="run()"/>'),
    '/huge': Buffer.concat([PHOTO, Buffer.alloc(6 * 1024 * 1024)]),
};

/** A sender's web host on loopback, which records what it is asked. `/go?to=` redirects. */
export async function startSenderHost() {
    const requests: IncomingMessage[] = [];
    const server = createServer((request, response) => {
        requests.push(request);
        const { pathname, searchParams } = new URL(request.url!, 'http://sender.example');
        if (pathname === '/go') response.writeHead(302, { location: searchParams.get('to')! }).end();
        else response.writeHead(FILES[pathname] ? 200 : 404, { 'content-type': 'image/gif' }).end(FILES[pathname]);
    });
    await once(server.listen(0, '127.0.0.1').unref(), 'listening');
    const { port } = server.address() as AddressInfo;
    return { port, host: `127.0.0.1:${port}`, requests, paths: () => requests.map(({ url }) => url).sort() };
}
