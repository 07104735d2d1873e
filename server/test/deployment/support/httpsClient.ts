import { once } from 'node:events';
import { request as sendRequest } from 'node:https';
import { buffer } from 'node:stream/consumers';
import { createVerbs } from '../../support/client.ts';

/** Has the interface of the in-process test client, over TLS with the certificate verified. */
export function createHttpsClient(baseUrl, ca, token) {
  return createVerbs(async (method, path, payload = undefined, headers = {}) => {
    const request = sendRequest(`${baseUrl}${path}`, {
      method,
      ca,
      agent: false,
      signal: AbortSignal.timeout(30_000),
      headers: {
        ...(payload && { 'content-type': 'application/json' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...headers,
      },
    }).end(Buffer.isBuffer(payload) ? payload : JSON.stringify(payload));
    const [response] = await once(request, 'response');
    const bytes = await buffer(response);
    const isJson = response.headers['content-type']?.startsWith('application/json');
    return {
      status: response.statusCode,
      body: isJson ? JSON.parse(bytes) : null,
      headers: response.headers,
      bytes,
    };
  });
}
