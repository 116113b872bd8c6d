import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import type { ErrorBody } from '@carnation/contract';
import { io } from 'socket.io-client';
import { startChatClient } from '../../src/services/chat/chatClient';
import type { ChatClient } from '../../src/services/chat/chatClient';
import type { ChatOptions } from '../../src/services/chat/types';
import { maintainConnection } from '../../src/services/realtime/maintainConnection';
import { ApiError } from '../../src/utils/apiError';
import { createApiClient } from '../testing/apiClient';
import type { ApiResponse } from '../testing/apiClient';
import { createSessionServices } from '../testing/sessionServices';

export interface ChatDevice extends Pick<ChatOptions, 'socket' | 'storage'> {
  client: ChatClient;
  stop(): void;
}

async function readBody<Body>(request: Promise<ApiResponse<Body & ErrorBody>>): Promise<Body> {
  const { status, body } = await request.catch((error: unknown) => {
    throw new ApiError('unreachable', { message: String(error) });
  });
  if (status >= 300) {
    throw new ApiError(body.code, { status, message: body.message });
  }
  return body;
}

/** Runs the app's chat client and reconnection logic in Node. A photo's `uri` is a file path. */
export async function startChatDevice(
  serverUrl: string,
  { id, token }: { id: string; token: string },
  overrides: Partial<ChatOptions> = {},
): Promise<ChatDevice> {
  const api = createApiClient(serverUrl, token);
  const services = createSessionServices(serverUrl);
  const options: ChatOptions = {
    memberId: id,
    appVersion: services.device.appVersion,
    socket: io(serverUrl, {
      autoConnect: false,
      forceNew: true,
      transports: ['websocket'],
      reconnectionDelay: 50,
    }),
    storage: services.storage,
    photoPicker: services.photoPicker,
    callEndpoint: (endpoint, input) => readBody(api.send(endpoint, input)),
    uploadPhoto: async ({ uri }) => readBody(api.sendUpload(await readFile(uri))),
    createUuid: randomUUID,
    ...overrides,
  };
  const { socket, storage } = options;
  const controller = new AbortController();
  const stop = (): void => controller.abort();
  const client = await startChatClient(options, controller.signal);
  controller.signal.addEventListener(
    'abort',
    maintainConnection(socket, { token, network: services.network, onRefused: stop }),
  );
  return { client, socket, storage, stop };
}
