import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Server } from 'node:http';
import express from 'express';
import type { Request } from 'express';
import { collectDefaultMetrics, Counter, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '../core/context';
import type { StopCallback } from '../core/serverModule';
import { registerStateGauges } from './stateGauges';

/** Labels by route pattern and never by URL, which can hold ids and search text. */
function observeRequests(apiServer: Server, registry: Registry): void {
  const histogram = new Histogram({
    name: 'carnation_http_request_duration_seconds',
    help: 'Duration of answered HTTP requests.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2.5, 10],
    registers: [registry],
  });
  apiServer.prependListener('request', (request, response) => {
    const stopTimer = histogram.startTimer();
    response.on('finish', () => {
      const route = (request as Request).route?.path ?? 'none';
      stopTimer({ method: request.method, route, status: response.statusCode });
    });
  });
}

function observeMessages({ subscriptions }: ServerContext, registry: Registry): void {
  const counter = new Counter({
    name: 'carnation_messages_total',
    help: 'Chat messages stored.',
    registers: [registry],
  });
  subscriptions.push({
    'messages.committed': (_context, { messageCount }) => counter.inc(messageCount),
  });
}

/** Serves `/metrics` on METRICS_HOST and METRICS_PORT, without authentication. */
export async function startMetricsServer(
  context: ServerContext,
  apiServer: Server,
): Promise<StopCallback> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerStateGauges(context, registry);
  observeRequests(apiServer, registry);
  observeMessages(context, registry);

  const app = express();
  app.get('/metrics', async (_request, response) => {
    response.type(registry.contentType).end(await registry.metrics());
  });
  const server = createServer(app).listen(context.config.metricsPort, context.config.metricsHost);
  await once(server, 'listening');
  return async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  };
}
