import type { NetworkInterfaceInfo } from 'node:os';
import { expect, test } from 'vitest';
import { localNetworkAddress, phoneSettings } from '../../../scripts/phone-settings';

const having = (...addresses: string[]) => addresses.map((address) => ({ address }) as NetworkInterfaceInfo);

test("the home network's address wins over loopback and a container's bridge", () => {
    const interfaces = {
        lo: having('127.0.0.1'),
        bridge: having('172.17.0.1'),
        wifi: having('fe80::1', '192.168.1.20'),
    };
    expect(localNetworkAddress(interfaces)).toBe('192.168.1.20');
});

test('a public address is never chosen', () => {
    expect(localNetworkAddress({ wan: having('203.0.113.9', '172.32.0.1') })).toBeUndefined();
});

test('the app is pointed at the demo on that address', () => {
    expect(phoneSettings('192.168.1.20', '9000').EXPO_PUBLIC_SERVER_URL).toBe('http://192.168.1.20:9000');
});
