/** Tells a user's open apps what changed, over socket.io. */
import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { hashOfToken, userIdOfSession } from '@/accounts/sessions';
import { Refusal } from '@/runtime/errors';
import type { Services } from '@/runtime/services';
import type { Change } from '@pfmail/common/api';
import { isAllowedCaller } from './local-guard';

/** A burst of mail is one event in this time, not one for each message. */
const GATHER_MS = 100;

export interface LiveUpdates {
    publish(userId: string, change: Change): void;
    disconnect(token: string): void;
    close(): void;
}

export function serveLiveUpdates(httpServer: HttpServer, services: Services): LiveUpdates {
    const io = new Server<object, { changed(change: Change): void }>(httpServer, {
        serveClient: false,
        maxHttpBufferSize: 4096,
        allowRequest: (request, answer) => answer(null, isAllowedCaller(services.config, request.headers)),
    });
    io.use(async (socket, next) => {
        try {
            const token = String(socket.handshake.auth.token);
            await socket.join([await userIdOfSession(services, token), hashOfToken(token)]);
            next();
        } catch (error) {
            next(new Error(error instanceof Refusal ? error.code : 'unavailable'));
        }
    });

    const gathered = new Set<string>();
    return {
        publish(userId, change) {
            const key = `${userId} ${change.topic} ${change.id}`;
            if (gathered.has(key)) return;
            gathered.add(key);
            setTimeout(() => {
                gathered.delete(key);
                io.to(userId).emit('changed', change);
            }, GATHER_MS).unref();
        },
        disconnect: (token) => io.in(hashOfToken(token)).disconnectSockets(true),
        // Closing the transports, rather than the sockets, leaves the apps trying to reconnect.
        close: () => void io.engine.close(),
    };
}
