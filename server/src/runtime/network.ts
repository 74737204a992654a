/** How the server reaches a sender's web host. Tests hand in their own, so that no packet leaves. */
import { connect, isIP, type Socket } from 'node:net';
import { connect as connectSecurely } from 'node:tls';
import type { DnsResolver } from '@/reading/authenticate';

export interface Destination {
    /** The address that was checked. Connecting to it, and not to the name, leaves DNS no second answer to give. */
    address: string;
    port: number;
    /** Set for HTTPS: the name that the certificate must bear. */
    certifiedName?: string;
}

export interface Network {
    resolve: DnsResolver;
    connect(destination: Destination): Socket;
}

export function connectDirectly({ address: host, port, certifiedName }: Destination): Socket {
    if (!certifiedName) return connect({ host, port });
    // An address is not a server name (RFC 6066 §3).
    return connectSecurely({ host, port, servername: isIP(certifiedName) ? undefined : certifiedName });
}
