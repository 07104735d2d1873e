import { once } from 'node:events';
import { createServer, type ServerOptions } from 'node:https';
import type { FastifyInstance } from 'fastify';
import type pg from 'pg';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';

/** Must be called before the app listens. Labels hold route patterns, never ids or text. */
export function collectMetrics(app: FastifyInstance, pool: pg.Pool): Registry {
  const registry = new Registry();
  const registers = [registry];
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Duration of HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers,
  });
  app.addHook('onResponse', async (request, reply) => {
    const labels = {
      method: request.method,
      route: request.routeOptions.url ?? 'unknown',
      status: reply.statusCode,
    };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
  });

  function addGauge(name: string, help: string, getValue: () => number): void {
    new Gauge({
      name,
      help,
      registers,
      collect() {
        this.set(getValue());
      },
    });
  }
  addGauge('database_pool_waiting', 'Queries that wait for a connection', () => pool.waitingCount);
  addGauge('socket_connections', 'Connected sockets', () => app.context.realtime.countSockets());
  return registry;
}

/** Serves the metrics on an address of their own, which the operator keeps off the public network. */
export async function serveMetrics(
  registry: Registry,
  tls: ServerOptions,
  address: { host: string; port: number },
): Promise<void> {
  const server = createServer(tls, async (_request, response) => {
    response.setHeader('content-type', registry.contentType).end(await registry.metrics());
  });
  await once(server.listen(address), 'listening');
}
