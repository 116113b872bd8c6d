import {
  buildRequest,
  errorBodySchema,
  type Endpoint,
  type EndpointInput,
  type EndpointResponse,
  type ErrorCode,
} from '@carnation/contract';
import { onlineManager } from '@tanstack/react-query';
import axios, { isAxiosError, type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { recordRequestFailure } from '@/stores/recentErrors';
import { useSession } from '@/stores/session';
import { ApiError } from '@/utils/apiError';

const REQUEST_TIMEOUT_MS = 15_000;

interface ClientOptions {
  apiUrl: string;
  /** Called when the server refuses the token of the current session. */
  onSessionExpired(): void;
}

interface CallOptions extends Pick<AxiosRequestConfig, 'data' | 'headers' | 'signal' | 'timeout'> {
  /** Defaults to the token of the current session. */
  token?: string | null;
}

/** Accepts codes that were added to the server after this version of the app. */
const receivedErrorSchema = errorBodySchema.extend({
  code: z.custom<ErrorCode>(code => typeof code === 'string'),
  details: errorBodySchema.shape.details.catch(undefined),
});

const httpClient = axios.create({ timeout: REQUEST_TIMEOUT_MS });
let clientOptions: ClientOptions | undefined;

export function configureClient(options: ClientOptions): void {
  clientOptions = options;
}

function toApiError(error: unknown, route: string): ApiError {
  const response = isAxiosError(error) ? error.response : undefined;
  const body = receivedErrorSchema.safeParse(response?.data).data;
  return body
    ? new ApiError(body.code, { ...body, status: response?.status })
    : new ApiError('unreachable', { message: `${route} failed: ${String(error)}` });
}

/** Sends one request. Rejects only with an `ApiError`, and at once while offline. */
export async function callEndpoint<E extends Endpoint>(
  endpoint: E,
  input: EndpointInput<E>,
  { token = useSession.getState().token, headers, ...config }: CallOptions = {},
): Promise<EndpointResponse<E>> {
  const route = `${endpoint.method} ${endpoint.path}`;
  if (!onlineManager.isOnline()) {
    throw new ApiError('offline', { message: `${route} was not sent: the device is offline` });
  }
  const sessionToken = useSession.getState().token;
  const { method, url, body } = buildRequest(endpoint, input);
  const result = await httpClient
    .request<EndpointResponse<E>>({
      baseURL: clientOptions?.apiUrl,
      method,
      url,
      data: body,
      headers: { ...headers, ...(token === null ? {} : { Authorization: `Bearer ${token}` }) },
      ...config,
    })
    .catch((error: unknown) => toApiError(error, route));

  // A late response must not write one member's data into the next member's cache.
  if (sessionToken !== useSession.getState().token) {
    throw new ApiError('cancelled', { message: `the session changed during ${route}` });
  }
  if (result instanceof ApiError) {
    if (!config.signal?.aborted) {
      recordRequestFailure(endpoint, result);
    }
    if (result.code === 'unauthenticated' && token !== null && token === sessionToken) {
      clientOptions?.onSessionExpired();
    }
    throw result;
  }
  // A captive portal answers 200 with a web page.
  if (typeof result.data === 'string' && result.data !== '' && !endpoint.downloadType) {
    throw new ApiError('unreachable', { message: `the response of ${route} is not JSON` });
  }
  return result.data;
}
