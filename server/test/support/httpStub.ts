import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

/** A loopback HTTP server for the current test that records requests and answers with `status`. */
export async function startHttpStub(status) {
  const requests = [];
  const server = createServer(async (request, response) => {
    requests.push({
      url: new URL(request.url, 'http://stub'),
      headers: request.headers,
      body: await text(request),
    });
    response.writeHead(status).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close());
  return { url: `http://127.0.0.1:${server.address().port}`, requests };
}
