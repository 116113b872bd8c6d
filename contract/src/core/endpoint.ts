import { z } from 'zod';
import type { AccessLevel } from './access';
import type { RateLimitName } from './limits';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface Endpoint {
  summary: string;
  method: HttpMethod;
  /** Express-style path. Each `:name` segment is a key of `params`. */
  path: string;
  access: AccessLevel;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodObject;
  /** Allowlist of the response. `z.void()` answers 204. */
  response: z.ZodType;
  /** Answers 201 instead of 200, and accepts an idempotency key unless it is an upload. */
  isCreation?: true;
  /** Applies per account in addition to `reads` or `writes`. Failed requests are not counted. */
  rateLimit?: RateLimitName;
  /** The request is multipart/form-data with one field named `file`. */
  isUpload?: true;
  /** Media type of a response that is a file instead of JSON. */
  downloadType?: string;
}

type InputOf<Schema> = Schema extends z.ZodType ? z.input<Schema> : unknown;
type OutputOf<Schema> = Schema extends z.ZodType ? z.output<Schema> : unknown;

/** What a client passes: path parameters, query and body in one flat object. */
export type EndpointInput<E extends Endpoint> = object &
  InputOf<E['params']> &
  InputOf<E['query']> &
  InputOf<E['body']>;

/** `EndpointInput` after validation, normalisation and defaults. */
export type ParsedInput<E extends Endpoint> = object &
  OutputOf<E['params']> &
  OutputOf<E['query']> &
  OutputOf<E['body']>;

export type EndpointResponse<E extends Endpoint> = z.output<E['response']>;

export function defineEndpoint<const E extends Endpoint>(endpoint: E): E {
  return endpoint;
}

export const IDEMPOTENCY_KEY_HEADER = 'idempotency-key';

export const idempotencyHeadersSchema = z.object({
  [IDEMPOTENCY_KEY_HEADER]: z
    .uuid()
    .optional()
    .describe('A request with the key and input of an earlier one returns the earlier response'),
});

export function acceptsIdempotencyKey({ isCreation, isUpload }: Endpoint): boolean {
  return !!isCreation && !isUpload;
}

export interface EndpointRequest {
  method: HttpMethod;
  /** Path and query string, relative to the API address. */
  url: string;
  body: Record<string, unknown> | undefined;
}

/** Distributes the fields of `input` over the path, query string and body of `endpoint`. */
export function buildRequest<E extends Endpoint>(
  endpoint: E,
  input?: EndpointInput<E>,
): EndpointRequest {
  const values: Record<string, unknown> = { ...input };
  const pickEntries = (schema?: z.ZodObject): [string, unknown][] =>
    Object.entries(values).filter(
      ([key, value]) => schema && key in schema.shape && value !== undefined,
    );
  const path = endpoint.path.replace(/:(\w+)/g, (_, key: string) =>
    encodeURIComponent(String(values[key])),
  );
  const queryString = pickEntries(endpoint.query)
    .filter(([, value]) => value !== null && String(value) !== '')
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join('&');
  return {
    method: endpoint.method,
    url: queryString ? `${path}?${queryString}` : path,
    body: endpoint.body && Object.fromEntries(pickEntries(endpoint.body)),
  };
}
