import type { NetworkInterfaceInfo } from 'node:os';

/** Home and office networks first. 172.16/12 is often a container's bridge, which a phone cannot reach. */
const PRIVATE_RANGES = [/^192\.168\./, /^10\./, /^172\.(1[6-9]|2\d|3[01])\./];

/** This computer's address on the local network (RFC 1918), if it has one. */
export function localNetworkAddress(interfaces: NodeJS.Dict<NetworkInterfaceInfo[]>): string | undefined {
    const addresses = Object.values(interfaces).flatMap((list) => list?.map(({ address }) => address) ?? []);
    return PRIVATE_RANGES.flatMap((range) => addresses.filter((address) => range.test(address)))[0];
}

/** Tells Expo's server what to put in its QR code, and the app where the demo is. */
export function phoneSettings(address: string, port = '8080'): Record<string, string> {
    return { REACT_NATIVE_PACKAGER_HOSTNAME: address, EXPO_PUBLIC_SERVER_URL: `http://${address}:${port}` };
}
