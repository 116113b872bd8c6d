import type { Readable } from 'node:stream';
import type { Endpoint, EndpointResponse, ParsedInput } from '@carnation/contract';
import type { AccountContext, RequestContext, ServerContext } from '../core/context';

export interface PublicContext extends ServerContext {
  ipAddress: string;
}

export interface Download {
  fileName: string;
  content: Readable;
}

type ContextOf<E extends Endpoint> = E['access'] extends 'public'
  ? PublicContext
  : E['access'] extends 'signedIn' | 'notBanned'
    ? AccountContext
    : RequestContext;
type InputOf<E extends Endpoint> = ParsedInput<E> &
  (E extends { isUpload: true } ? { file: Buffer } : unknown);
type ResultOf<E extends Endpoint> = E extends { downloadType: string }
  ? Download
  : EndpointResponse<E>;

export interface Route {
  endpoint: Endpoint;
  handle: (context: never, input: never) => unknown;
}

/** The router checks the session, access level, rate limits and input before it calls `handle`. */
export function defineRoute<E extends Endpoint>(
  endpoint: E,
  handle: (context: ContextOf<E>, input: InputOf<E>) => Promise<ResultOf<E>> | ResultOf<E>,
): Route {
  return { endpoint, handle };
}
