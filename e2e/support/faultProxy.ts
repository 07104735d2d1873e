import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { setTimeout as delay } from 'node:timers/promises';

/** A loopback proxy that applies `chooseFault()` to each request: 'dropRequest', 'dropResponse', 'delay' or none. */
export async function startFaultProxy(targetUrl, chooseFault, delayMs) {
  const proxy = createServer((request, response) => {
    const fault = chooseFault();
    if (fault === 'dropRequest') return response.destroy();

    const { method, headers } = request;
    const upstream = sendRequest(
      `${targetUrl}${request.url}`,
      { method, headers, agent: false },
      async upstreamResponse => {
        // The server has committed by the time it answers.
        if (fault === 'dropResponse')
          return upstreamResponse.resume().on('end', () => response.destroy());
        if (fault === 'delay') await delay(delayMs);
        upstreamResponse.pipe(
          response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers),
        );
      },
    );
    upstream.on('error', () => response.destroy());
    request.pipe(upstream);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    close: () => proxy.close().closeAllConnections(),
  };
}
