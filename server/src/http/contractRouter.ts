import { pipeline } from 'node:stream/promises';
import {
  acceptsIdempotencyKey,
  IDEMPOTENCY_KEY_HEADER,
  idempotencyHeadersSchema,
} from '@carnation/contract';
import type { Endpoint, HttpMethod } from '@carnation/contract';
import { Router } from 'express';
import type { Request, Response } from 'express';
import { z } from 'zod';
import { requireAccess } from '../access/accountState';
import { authenticate, parseBearerToken } from '../access/authenticate';
import { createCapacity } from '../core/capacity';
import type { Capacity } from '../core/capacity';
import type { AccountContext, ServerContext } from '../core/context';
import { parseInput } from '../core/errors';
import { withRateLimit } from '../core/rateLimiter';
import { runIdempotentRequest } from '../modules/idempotency/service';
import { getReservedUploadBytes } from './loadShedding';
import { readRequestInput } from './requestInput';
import type { Download, PublicContext, Route } from './route';

function readIdempotencyKey(endpoint: Endpoint, request: Request): string | undefined {
  return acceptsIdempotencyKey(endpoint)
    ? parseInput(idempotencyHeadersSchema, request.headers)[IDEMPOTENCY_KEY_HEADER]
    : undefined;
}

async function runRoute(
  serverContext: ServerContext,
  uploadCapacity: Capacity,
  { endpoint, handle }: Route,
  request: Request,
  response: Response,
): Promise<unknown> {
  const callHandler = async (context: AccountContext | PublicContext): Promise<unknown> => {
    const releaseBytes = uploadCapacity.reserve(
      endpoint.isUpload ? getReservedUploadBytes(request) : 0,
    );
    try {
      const input = (await readRequestInput(endpoint, request, response)) as never;
      const idempotencyKey = readIdempotencyKey(endpoint, request);
      return await (idempotencyKey && 'viewer' in context
        ? runIdempotentRequest(context, { endpoint, idempotencyKey, input }, transaction =>
            handle(transaction as never, input),
          )
        : handle(context as never, input));
    } finally {
      releaseBytes();
    }
  };

  if (endpoint.access === 'public') {
    return callHandler({ ...serverContext, ipAddress: request.ip ?? '' });
  }
  const context = await authenticate(
    serverContext,
    parseBearerToken(request.headers.authorization),
  );
  const { viewer, rateLimiter } = context;
  requireAccess(viewer, endpoint.access);
  await rateLimiter.consume(endpoint.method === 'GET' ? 'reads' : 'writes', viewer.id);
  return endpoint.rateLimit
    ? withRateLimit(rateLimiter, endpoint.rateLimit, viewer.id, () => callHandler(context))
    : callHandler(context);
}

async function sendResult(endpoint: Endpoint, result: unknown, response: Response): Promise<void> {
  if (endpoint.downloadType) {
    const { fileName, content } = result as Download;
    await pipeline(content, response.attachment(fileName).type(endpoint.downloadType));
    return;
  }
  // Parsing drops every field that the contract does not list.
  const body = endpoint.response.parse(result);
  if (body === undefined) {
    response.status(204).end();
  } else {
    response.status(endpoint.isCreation ? 201 : 200).json(body);
  }
}

function countPathParams({ endpoint }: Route): number {
  return endpoint.path.split(':').length - 1;
}

export function createContractRouter(context: ServerContext, routes: Route[]): Router {
  const router = Router();
  const uploadCapacity = createCapacity('UPLOAD_BUFFER_MB', context.config.uploadBufferBytes);
  // A literal path such as /groups/joined must be tried before /groups/:id.
  for (const route of routes.toSorted(
    (first, second) => countPathParams(first) - countPathParams(second),
  )) {
    const { method, path } = route.endpoint;
    let compiledEndpoint: Endpoint | undefined;
    router[method.toLowerCase() as Lowercase<HttpMethod>](path, async (request, response) => {
      const result = await runRoute(context, uploadCapacity, route, request, response);
      compiledEndpoint ??= { ...route.endpoint, response: z.compile(route.endpoint.response) };
      await sendResult(compiledEndpoint, result, response);
    });
  }
  return router;
}
