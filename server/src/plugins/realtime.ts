import { createAdapter } from '@socket.io/postgres-adapter';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { Server } from 'socket.io';
import type { AppContext } from '../context.ts';
import { AppError } from '../errors.ts';
import type { ServerEvents } from '../events.ts';
import { authenticateSession } from '../modules/accounts/authenticateSession.ts';

/**
 * Events are addressed to users, whom the emitting operation selects from the database.
 * A socket therefore holds no access rights that could become stale.
 */
export interface Realtime {
  emitToUsers<Name extends keyof ServerEvents>(
    userIds: string[],
    name: Name,
    payload: ServerEvents[Name],
  ): void;
  disconnectSession(sessionId: string): void;
  /** Counts the sockets of this process. */
  countSockets(): number;
}

const MAXIMUM_PAYLOAD_BYTES = 100_000;

export function createSocketServer(app: FastifyInstance, pool: pg.Pool): Server {
  const io = new Server(app.server, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAXIMUM_PAYLOAD_BYTES,
    adapter: createAdapter(pool, {
      errorHandler: error => app.log.error({ err: error }, 'Socket.IO adapter failed'),
    }),
  });
  app.addHook('preClose', async () => {
    // Closing the transports, not the sockets, makes clients reconnect to another process.
    io.engine.close();
    await io.sockets.adapter.close();
  });
  return io;
}

export function createRealtime(io: Server): Realtime {
  function emitLocally(userIds: string[], name: string, payload: unknown): void {
    io.local.to(userIds.map(userId => `user:${userId}`)).emit(name, payload);
  }
  io.on('emitToUsers', emitLocally);

  return {
    emitToUsers(userIds, name, payload) {
      // Socket.IO broadcasts to every socket when the room list is empty.
      if (userIds.length === 0) return;
      // A cluster-wide broadcast would hold local delivery back until PostgreSQL has relayed it.
      emitLocally(userIds, name, payload);
      io.serverSideEmit('emitToUsers', userIds, name, payload);
    },
    countSockets: () => io.engine.clientsCount,
    disconnectSession(sessionId) {
      io.in(`session:${sessionId}`).disconnectSockets(true);
    },
  };
}

export function registerSocketAuthentication(io: Server, context: AppContext): void {
  io.use(async (socket, next) => {
    try {
      const { token } = socket.handshake.auth;
      const session = await authenticateSession(
        context,
        typeof token === 'string' ? token : undefined,
      );
      socket.data = { userId: session.userId, sessionId: session.id };
      next();
    } catch (error) {
      const appError = error instanceof AppError ? error : new AppError('INTERNAL_ERROR');
      next(Object.assign(new Error(appError.code), { data: appError.toDetail() }));
    }
  });

  io.on('connection', socket =>
    socket.join([`user:${socket.data.userId}`, `session:${socket.data.sessionId}`]),
  );
}
