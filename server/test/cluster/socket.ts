import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';

/** A socket as the app opens it, with what it has heard and how often it has connected. */
export async function openSocket(url: string, token: string) {
    const socket = io(url, { transports: ['websocket'], auth: { token }, forceNew: true });
    onTestFinished(() => void socket.disconnect());
    const changes: unknown[] = [];
    let connections = 0;
    socket.on('changed', (change) => changes.push(change)).on('connect', () => connections++);
    await expect.poll(() => socket.connected).toBe(true);
    return { socket, changes, connections: () => connections };
}
