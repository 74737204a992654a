/** A bucket of an S3-compatible store, which every node can reach. */
import { subtle } from 'node:crypto';
import { AwsClient } from 'aws4fetch';
import { MINUTE_MS } from '@pfmail/common/time';
import type { BlobStore } from './blob-store';

export interface Bucket {
    /** With the bucket's name in its host or its path, and without a final slash. */
    url: string;
    region: string;
    accessKeyId: string;
    secretAccessKey: string;
}

/** For answers of 5xx and 429. */
const RETRIES = 3;
const TIME_LIMIT_MS = 2 * MINUTE_MS;

export function s3BlobStore({ url, ...credentials }: Bucket): BlobStore {
    const client = new AwsClient({ ...credentials, service: 's3', retries: RETRIES });

    async function call(location: string, request: RequestInit): Promise<Buffer> {
        const signal = AbortSignal.timeout(TIME_LIMIT_MS);
        const response = await client.fetch(`${url}/${location}`, { ...request, redirect: 'manual', signal });
        const body = Buffer.from(await response.arrayBuffer());
        if (response.ok) return body;
        const code = /<Code>(\w+)<\/Code>/.exec(body.toString())?.[1] ?? 'S3Error';
        throw Object.assign(new Error(`The S3 store answered ${response.status} ${code}`), { code });
    }

    return {
        // One database serves every node, so it keeps only what is too small to be worth a request.
        inlineBytes: 32 * 1024,
        async write(location, bytes) {
            const body = bytes as Buffer<ArrayBuffer>;
            // With the hash signed, the store refuses bytes that were damaged on the way.
            const hash = Buffer.from(await subtle.digest('SHA-256', body)).toString('hex');
            await call(location, { method: 'PUT', headers: { 'x-amz-content-sha256': hash }, body });
        },
        read: (location) => call(location, { method: 'GET' }),
        remove: async (location) => void (await call(location, { method: 'DELETE' })),
    };
}
