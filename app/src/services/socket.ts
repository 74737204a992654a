import { io } from 'socket.io-client';
import type { Change } from '@pfmail/common/api';

interface SocketListeners {
    onConnect: () => void;
    onChange: (change: Change) => void;
    /** The server ended or refused the connection, which socket.io does not retry. */
    onDropped: () => void;
}

export interface LiveConnection {
    reopen: () => void;
    close: () => void;
}

export function openLiveConnection(serverUrl: string, token: string, listeners: SocketListeners): LiveConnection {
    const socket = io(serverUrl, { transports: ['websocket'], auth: { token }, forceNew: true });
    const reportIfDropped = (): void => {
        if (!socket.active) listeners.onDropped();
    };
    socket.on('connect', listeners.onConnect);
    socket.on('changed', listeners.onChange);
    socket.on('connect_error', reportIfDropped);
    socket.on('disconnect', reportIfDropped);
    return { reopen: () => socket.connect(), close: () => socket.off().disconnect() };
}
