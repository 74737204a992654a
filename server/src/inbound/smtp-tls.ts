import { readFile } from 'node:fs/promises';
import type { Config } from '@/runtime/config';

/**
 * The operator's certificate for STARTTLS, or else a self-signed one made at start-up. Senders accept that for
 * opportunistic encryption (RFC 7435), and smtp-server's built-in key is public.
 */
export async function smtpCertificate({ smtpTls, mailDomain }: Config): Promise<{ key: string; cert: string }> {
    if (smtpTls)
        return { key: await readFile(smtpTls.keyFile, 'utf8'), cert: await readFile(smtpTls.certFile, 'utf8') };
    const { generate } = await import('selfsigned');
    const pair = await generate([{ name: 'commonName', value: mailDomain }], { keyType: 'ec', algorithm: 'sha256' });
    return { key: pair.private, cert: pair.cert };
}
