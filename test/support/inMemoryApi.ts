import type { paths, Schema } from '../../src/types/api';

export const SERVER_URL = 'https://office.test';
export const testConfig = { defaultServerUrl: SERVER_URL, allowsPlainHttp: false };

type Route = `${'GET' | 'POST' | 'PUT' | 'DELETE'} ${keyof paths}`;

export function createErrorResponse(status, code: Schema<'ErrorCode'>, params = {}) {
  return Response.json({ code, params }, { status });
}

export function createUser(id = 'user-a'): Schema<'User'> {
  return { id, email: `${id}@example.la`, phone: null, displayName: 'Noy T.', language: 'en' };
}

/** Answers `fetch` from `handlers`, and holds no business rule. A route with no handler is unreachable. */
export function installInMemoryApi(
  handlers: Partial<Record<Route, (request: Request) => unknown>> = {},
) {
  const api = { handlers, requests: [] };
  global.fetch = async request => {
    const target = `${request.method} ${request.url.slice(SERVER_URL.length).split('?')[0]}`;
    const route = Object.keys(api.handlers).find(route =>
      new RegExp(`^${route.replace(/\{\w+\}/g, '[^/]+')}$`).test(target),
    );
    if (!route) throw new TypeError('Network request failed');
    api.requests.push({ route, headers: Object.fromEntries(request.headers) });
    const result = await api.handlers[route](request);
    return result instanceof Response ? result : Response.json(result);
  };
  return api;
}
