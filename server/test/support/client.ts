import { io } from 'socket.io-client';
import { onTestFinished, vi } from 'vitest';
import { WAIT_OPTIONS } from './durations.ts';

/** Adds the HTTP verbs to `send`. Each call resolves to `{ status, body, headers, bytes }`. */
export function createVerbs(send) {
  return {
    send,
    get: path => send('GET', path),
    post: (path, body = {}, headers = {}) => send('POST', path, body, headers),
    put: (path, body) => send('PUT', path, body),
    delete: path => send('DELETE', path),
    upload: (name, bytes) =>
      send('POST', `/files?name=${encodeURIComponent(name)}`, Buffer.from(bytes), {
        'content-type': 'application/octet-stream',
      }),
  };
}

/** Calls the API in process, under `prefix`. */
export function createClient(server, token = undefined, prefix = '') {
  return createVerbs(async (method, path, payload = undefined, headers = {}) => {
    const response = await server.app.inject({
      method,
      url: `${prefix}${path}`,
      payload,
      headers: token ? { authorization: `Bearer ${token}`, ...headers } : headers,
    });
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      body: isJson ? response.json() : null,
      headers: response.headers,
      bytes: response.rawPayload,
    };
  });
}

/** Returns the body of a response that a test needs in order to proceed. */
export async function requireSuccess(responsePromise) {
  const { status, body } = await responsePromise;
  if (status !== 200)
    throw new Error(`Expected status 200, received ${status} ${JSON.stringify(body)}`);
  return body;
}

/** Returns the first page of a list. */
export async function listItems(client, path) {
  return (await requireSuccess(client.get(path))).items;
}

/** Connects a socket for the current test and records its events. */
export async function connectSocket(server, { token, userId }) {
  const socket = io(server.url, {
    auth: { token },
    transports: ['websocket'],
    reconnection: false,
    ca: server.ca,
  });
  onTestFinished(() => socket.close());
  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) => socket.on('connect', resolve).on('connect_error', reject));

  /** Returns the payloads of `name` so far. A marker event first flushes those still in transit. */
  async function getEvents(name) {
    const marker = crypto.randomUUID();
    server.context.realtime.emitToUsers([userId], 'marker', marker);
    await vi.waitUntil(() => events.some(event => event.payload === marker), WAIT_OPTIONS);
    return events.filter(event => event.name === name).map(event => event.payload);
  }
  return { socket, events, getEvents };
}
