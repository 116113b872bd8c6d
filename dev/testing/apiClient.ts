import { buildRequest, endpoints } from '@carnation/contract';
import type {
  Endpoint,
  EndpointInput,
  EndpointResponse,
  ErrorBody,
  Paged,
  Photo,
} from '@carnation/contract';

export interface ApiResponse<Body> {
  status: number;
  headers: Headers;
  body: Body;
}

type ItemOf<E extends Endpoint> = EndpointResponse<E> extends Paged<infer Item> ? Item : never;

export interface ApiClient {
  /** Sends any request with this client's token. */
  fetch(path: string, init?: RequestInit): Promise<Response>;
  /** Resolves to the response whatever its status. */
  send<E extends Endpoint>(
    endpoint: E,
    input?: EndpointInput<E>,
    headers?: Record<string, string>,
  ): Promise<ApiResponse<EndpointResponse<E> & ErrorBody>>;
  /** Resolves to the body, and rejects unless the status is 2xx. */
  call<E extends Endpoint>(endpoint: E, input?: EndpointInput<E>): Promise<EndpointResponse<E>>;
  /** Follows `nextCursor` and resolves to the items of all pages. */
  listAll<E extends Endpoint>(endpoint: E, input?: EndpointInput<E>): Promise<ItemOf<E>[]>;
  sendUpload(file: Buffer): Promise<ApiResponse<Photo & ErrorBody>>;
}

async function readResponse<Body>(response: Response): Promise<ApiResponse<Body>> {
  const { status, headers } = response;
  const isJson = headers.get('content-type')?.includes('json');
  const body =
    status === 204
      ? undefined
      : isJson
        ? await response.json()
        : Buffer.from(await response.arrayBuffer());
  return { status, headers, body };
}

export function createApiClient(serverUrl: string, token?: string): ApiClient {
  const client: ApiClient = {
    fetch: (path, init) =>
      fetch(serverUrl + path, {
        ...init,
        headers: { ...(token && { Authorization: `Bearer ${token}` }), ...init?.headers },
      }),
    async send(endpoint, input, headers) {
      const { method, url, body } = buildRequest(endpoint, input);
      const content = body && {
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(body),
      };
      return readResponse(await client.fetch(url, { method, headers, ...content }));
    },
    async call(endpoint, input) {
      const { status, body } = await client.send(endpoint, input);
      if (status >= 300) {
        throw new Error(
          `${endpoint.method} ${endpoint.path} answered ${status}: ${JSON.stringify(body)}`,
        );
      }
      return body;
    },
    async listAll<E extends Endpoint>(endpoint: E, input?: EndpointInput<E>) {
      const items: ItemOf<E>[] = [];
      let cursor: string | null = null;
      do {
        const page = (await client.call(endpoint, {
          ...input,
          cursor,
        } as unknown as EndpointInput<E>)) as Paged<ItemOf<E>>;
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor);
      return items;
    },
    async sendUpload(file) {
      const body = new FormData();
      body.append('file', new Blob([new Uint8Array(file)]), 'photo.jpg');
      return readResponse(
        await client.fetch(endpoints.createUpload.path, { method: 'POST', body }),
      );
    },
  };
  return client;
}
