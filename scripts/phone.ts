/** Opens the in-memory demo and Expo's server to the local network. Expo prints the QR code for the phone. */
import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { buildServer } from './build-server';
import { EXPO_ENVIRONMENT } from './expo-environment';
import { localNetworkAddress, phoneSettings } from './phone-settings';

const address = process.env.PHONE_HOST ?? localNetworkAddress(networkInterfaces());
if (!address) {
    process.stderr.write(
        "No local network was found. Join the phone's Wi-Fi, or set PHONE_HOST to this computer's address.\n",
    );
    process.exit(1);
}

await buildServer();
const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
const children = [
    spawn(process.execPath, ['dist/server/pfmail.js', 'demo', '--lan'], { stdio: ['ignore', 'inherit', 'inherit'] }),
    spawn(process.execPath, [expo, 'start', ...process.argv.slice(2)], {
        cwd: 'app',
        stdio: 'inherit',
        env: { ...EXPO_ENVIRONMENT, ...phoneSettings(address, process.env.PORT) },
    }),
];

// Neither is of use alone, and the demo must not stay open to the network unseen.
function stop(code: number | null): void {
    process.exitCode ??= code ?? 0;
    for (const child of children) child.kill();
}
for (const child of children) child.once('exit', stop);
for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => stop(0));
