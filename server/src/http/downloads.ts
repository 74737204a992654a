import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';

/** Sends a stranger's file so that a browser saves it, and can never run it as a page of our origin. */
export function sendDownload(
    reply: FastifyReply,
    { filename, mime }: { filename: string; mime: string },
    content: Buffer | Readable,
): FastifyReply {
    // RFC 8187 §3.2: URLSearchParams escapes all that must be, but for the star, and writes a space as a plus.
    const encoded = new URLSearchParams({ '': filename })
        .toString()
        .slice(1)
        .replace(/\+/g, '%20')
        .replace(/\*/g, '%2A');
    return reply.type(mime).header('content-disposition', `attachment; filename*=UTF-8''${encoded}`).send(content);
}
