/** Tells a user's open apps what changed, over socket.io. */
import type { Server as HttpServer } from 'node:http';
import { Server } from 'socket.io';
import { hashOfToken, userIdOfSession } from '@/accounts/sessions';
import { Refusal } from '@/runtime/errors';
import type { Services } from '@/runtime/services';
import type { Change } from '@pfmail/common/api';
import { isAllowedCaller } from './local-guard';
import { joinOtherNodes, type News } from './other-nodes';

/** A burst of mail is one event in this time, not one for each message. */
const GATHER_MS = 100;

export interface LiveUpdates {
    publish(userId: string, change: Change): void;
    disconnect(token: string): void;
    close(): Promise<void>;
}

export async function serveLiveUpdates(httpServer: HttpServer, services: Services): Promise<LiveUpdates> {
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
            // An app tries again after a lost connection, but not after a refusal.
            if (error instanceof Refusal) next(new Error(error.code));
            else socket.conn.close();
        }
    });

    function tellOwnSockets(news: News): void {
        if ('change' in news) io.to(news.userId).emit('changed', news.change);
        else io.in(news.endedSession).disconnectSockets(true);
    }
    /** Closing the transports, not the sockets, makes the apps reconnect, show their token again, and reload. */
    const closeTransports = (): void => io.sockets.sockets.forEach((socket) => socket.conn.close());
    const otherNodes = await joinOtherNodes(services, tellOwnSockets, closeTransports);

    function tellAll(list: News[]): void {
        list.forEach(tellOwnSockets);
        otherNodes.tell(list);
    }

    const gathered = new Map<string, News>();
    let gathering: NodeJS.Timeout | undefined;
    function tellGathered(): void {
        clearTimeout(gathering);
        gathering = undefined;
        if (gathered.size > 0) tellAll([...gathered.values()]);
        gathered.clear();
    }

    return {
        publish(userId, change) {
            gathered.set(`${userId} ${change.topic} ${change.id}`, { userId, change });
            gathering ??= setTimeout(tellGathered, GATHER_MS).unref();
        },
        disconnect: (token) => tellAll([{ endedSession: hashOfToken(token) }]),
        close() {
            tellGathered();
            io.engine.close();
            return otherNodes.close();
        },
    };
}
