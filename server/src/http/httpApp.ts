import { sql } from 'drizzle-orm';
import express from 'express';
import type { Express, RequestHandler } from 'express';
import helmet from 'helmet';
import type { ServerContext } from '../core/context';
import { NotFoundError } from '../core/errors';
import type { Logger } from '../core/logger';
import type { ServerModule } from '../core/serverModule';
import { createContractRouter } from './contractRouter';
import { createErrorHandler } from './errorHandler';
import { createRequestLimiter } from './loadShedding';
import { createOpenApiDocument } from './openApi';

/** Logs the route pattern and never the URL, which can hold ids and search text. */
function createRequestLogger(logger: Logger): RequestHandler {
  return (request, response, next) => {
    const startMs = performance.now();
    response.on('finish', () => {
      const durationMs = Math.round(performance.now() - startMs);
      logger.info(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs,
        },
        'request',
      );
    });
    next();
  };
}

export function createHttpApp(
  context: ServerContext,
  modules: ServerModule[],
  middleware: RequestHandler[],
): Express {
  const app = express();
  app
    .set('etag', false)
    .set('x-powered-by', false)
    .set('trust proxy', context.config.trustedProxies);
  app.use(
    createRequestLogger(context.logger),
    helmet({ crossOriginResourcePolicy: { policy: 'cross-origin' } }),
    ...middleware,
  );
  app.use((_request, response, next) => {
    // Keeps responses out of the phone's HTTP cache, which sign-out does not clear.
    response.setHeader('Cache-Control', 'no-store');
    next();
  });
  app.use(
    createRequestLimiter(context),
    createContractRouter(
      context,
      modules.flatMap(module => module.routes ?? []),
    ),
  );
  app.use(modules.flatMap(module => module.createRouter?.(context) ?? []));

  let openApiDocument: object | undefined;
  app.get('/openapi.json', (_request, response) => {
    response.json((openApiDocument ??= createOpenApiDocument(context.config.publicUrl)));
  });
  app.get('/health', async (_request, response) => {
    await context.db.execute(sql`select`);
    response.json({ status: 'ok' });
  });
  app.use(() => {
    throw new NotFoundError();
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
