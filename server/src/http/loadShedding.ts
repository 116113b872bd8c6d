import { MAX_UPLOAD_BYTES } from '@carnation/contract';
import type { Request, RequestHandler } from 'express';
import onFinished from 'on-finished';
import { createCapacity, OverloadError } from '../core/capacity';
import type { ServerContext } from '../core/context';

/** A request that its client abandons releases its slot, but its query still waits for the pool. */
const MAX_WAITING_QUERY_COUNT = 5000;
/** Bounds the number of small files that wait to be decoded. */
const MIN_RESERVED_UPLOAD_BYTES = 1024 ** 2;

export function createRequestLimiter({ config, pool }: ServerContext): RequestHandler {
  const capacity = createCapacity('MAX_CONCURRENT_REQUESTS', config.maxConcurrentRequestCount);
  return (_request, response, next) => {
    if (pool.waitingCount >= MAX_WAITING_QUERY_COUNT) {
      throw new OverloadError('its limit of waiting queries');
    }
    onFinished(response, capacity.reserve());
    next();
  };
}

/** Returns the share of UPLOAD_BUFFER_MB that an upload takes. A chunked body counts as the largest. */
export function getReservedUploadBytes(request: Request): number {
  const declaredBytes = Number(request.get('content-length') ?? MAX_UPLOAD_BYTES);
  return Math.min(MAX_UPLOAD_BYTES, Math.max(MIN_RESERVED_UPLOAD_BYTES, declaredBytes));
}
