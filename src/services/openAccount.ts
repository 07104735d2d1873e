import type { QueryClient } from '@tanstack/react-query';
import type { Socket } from 'socket.io-client';
import type { Device } from '../device/types';
import { createApiClient, type ApiClient, type ApiClientOptions } from './api/apiClient';
import { createConnection, type Connection } from './api/connection';
import { createSocket } from './api/socket';
import { createQueryCache } from './cache/queryCache';
import { createFileStore, type FileStore } from './files/fileStore';
import { createFormDrafts, type FormDrafts } from './formDrafts';
import { createActionQueue, type ActionQueue } from './queue/actionQueue';
import { sendAction } from './queue/actions';
import { createStoredValue } from './storedValue';

/** The services of one signed-in user on one server. Everything that they store is scoped to both. */
export interface AccountServices {
  userId: string;
  api: ApiClient;
  createApi(options: Pick<ApiClientOptions, 'idempotencyKey' | 'timeoutMs'>): ApiClient;
  connection: Connection;
  socket: Socket;
  queryClient: QueryClient;
  files: FileStore;
  queue: ActionQueue;
  formDrafts: FormDrafts;
  /** Reconnects, sends waiting actions and refreshes what is on screen. */
  catchUp(): void;
  /** Brings the stored files back within their limits. */
  evictFiles(): Promise<void>;
  close(): void;
  /** Closes the services and deletes what they stored, except queued actions and their files. */
  erase(): Promise<void>;
}

export interface AccountOptions {
  serverUrl: string;
  token: string;
  userId: string;
  onUnauthenticated(): void;
}

export async function openAccount(
  device: Device,
  { serverUrl, token, userId, onUnauthenticated }: AccountOptions,
): Promise<AccountServices> {
  const scope = `${serverUrl}|${userId}`;
  // The probe is authenticated, so that it also detects a revoked session.
  const connection = createConnection(() => api.GET('/me'));
  const apiOptions: ApiClientOptions = {
    serverUrl,
    token,
    onResult(error) {
      connection.reportReachability(error?.code !== 'UNREACHABLE');
      if (error?.code === 'UNAUTHENTICATED') onUnauthenticated();
    },
  };
  const createApi: AccountServices['createApi'] = options =>
    createApiClient({ ...apiOptions, ...options });
  const api = createApi({});
  const socket = createSocket(serverUrl, token);
  const cache = createQueryCache(device.storage, `cache|${scope}`);
  const { queryClient } = cache;
  const files = createFileStore(device, scope, apiOptions);
  const formDrafts = createFormDrafts(device.storage, `forms|${scope}`);
  const queue = createActionQueue({
    storedItems: createStoredValue(device.storage, `queue|${scope}`),
    send: action =>
      sendAction(
        { api: createApi({ idempotencyKey: action.id }), queryClient, files, socket },
        action,
      ),
  });
  const listQueuedFileKeys = (): string[] =>
    queue.store.getState().items.flatMap(item => item.fileKeys ?? []);

  const evictFiles = (): Promise<void> => files.evict(listQueuedFileKeys());

  function catchUp(): void {
    queue.flush();
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    // Disconnecting first skips the remainder of the socket's own reconnection delay.
    if (!socket.connected) socket.disconnect().connect();
  }

  await Promise.all([cache.restore(), queue.restore(), formDrafts.restore()]);
  evictFiles().catch(() => {});

  socket.on('connect', catchUp);
  socket.on('connect_error', connection.probe);
  socket.on('disconnect', connection.probe);
  const unsubscribers = [
    connection.store.subscribe(({ isOnline }) => isOnline && catchUp()),
    device.subscribeToNetworkChange(connection.probe),
    // A refusal means that the action was taken on stale data.
    queue.subscribeToOutcomes(
      ({ orgId, refusal }) => refusal && queryClient.invalidateQueries({ queryKey: [orgId] }),
    ),
  ];
  catchUp();

  function close(): void {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    connection.close();
    queue.close();
    socket.close();
    cache.close();
  }

  async function erase(): Promise<void> {
    close();
    await Promise.all([cache.erase(), formDrafts.erase(), files.erase(listQueuedFileKeys())]);
  }

  return {
    userId,
    api,
    createApi,
    connection,
    socket,
    queryClient,
    files,
    queue,
    formDrafts,
    catchUp,
    evictFiles,
    close,
    erase,
  };
}
