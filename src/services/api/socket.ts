import { io, type Socket } from 'socket.io-client';
import type { Schema } from '../../types/api';
import { splitServerUrl } from './serverUrl';

export type ServerEvents = Schema<'ServerEvents'>;

export function createSocket(serverUrl: string, token: string): Socket {
  const parts = splitServerUrl(serverUrl);
  return io(parts?.origin, {
    path: `${parts?.basePath}/socket.io`,
    auth: { token },
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
    reconnectionDelayMax: 30_000,
  });
}

/** Returns the unsubscriber. */
export function subscribeToServerEvent<Name extends keyof ServerEvents>(
  socket: Socket,
  name: Name,
  listener: (payload: ServerEvents[Name]) => void,
): () => void {
  socket.on<string>(name, listener);
  return () => socket.off<string>(name, listener);
}
