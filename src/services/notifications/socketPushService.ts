import { endpoints, type PushMessage } from '@carnation/contract';
import axios from 'axios';
import type { AppServices } from '../appServices';
import type { PushListener, PushService } from '../push';
import { getSocket } from '../realtime/socket';
import { readStoredSession } from '../storedSession';

const REQUEST_TIMEOUT_MS = 15_000;
/** The session was revoked, or the member was banned. */
const REFUSAL_STATUSES = [401, 403];

export type PushDependencies = Pick<AppServices, 'apiUrl' | 'secureStorage' | 'storage'>;

export interface SocketPushService extends PushService {
  /** Fetches the current message and passes it to the listeners. Never rejects. */
  refresh(): Promise<void>;
}

/** Reads the token from storage, because a background task runs without `App` and its client. */
async function fetchPushMessage(dependencies: PushDependencies): Promise<PushMessage> {
  const { token, hasMarker } = await readStoredSession(dependencies);
  if (token === null || !hasMarker) {
    return { notifications: [] };
  }
  const { path, response } = endpoints.getPushMessage;
  const { status, data } = await axios.get<unknown>(dependencies.apiUrl + path, {
    headers: { Authorization: `Bearer ${token}` },
    timeout: REQUEST_TIMEOUT_MS,
    validateStatus: code => code === 200 || REFUSAL_STATUSES.includes(code),
  });
  return status === 200 ? response.parse(data) : { notifications: [] };
}

/** Delivers without a push vendor: each signal and each reconnect of the socket causes a fetch. */
export function createSocketPushService(
  dependencies: PushDependencies,
  createToken: () => string,
): SocketPushService {
  const listeners = new Set<PushListener>();
  /** Identifies the current registration. Null after `unregister`. */
  let registration: object | null = {};
  let lastRefresh = Promise.resolve();
  let isRefreshQueued = false;

  async function deliverMessage(): Promise<void> {
    isRefreshQueued = false;
    const requestRegistration = registration;
    const message = requestRegistration && (await fetchPushMessage(dependencies));
    if (message && requestRegistration === registration) {
      await Promise.all([...listeners].map(listener => listener(message)));
    }
  }

  /** Requests run in sequence, so that an older response cannot follow a newer one. */
  function refresh(): Promise<void> {
    if (!isRefreshQueued) {
      isRefreshQueued = true;
      // A failed request loses nothing: the next response contains the same notifications.
      lastRefresh = lastRefresh.then(deliverMessage).catch(() => undefined);
    }
    return lastRefresh;
  }

  function removeSocketListeners(): void {
    getSocket().off('push.changed', refresh).off('connect', refresh);
  }

  return {
    refresh,
    async register() {
      registration ??= {};
      removeSocketListeners();
      getSocket().on('push.changed', refresh).on('connect', refresh);
      void refresh();
      return createToken();
    },
    async unregister() {
      registration = null;
      removeSocketListeners();
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
