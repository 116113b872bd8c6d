import { DAY_MS } from '@carnation/contract';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type { AppServices } from '@/services/appServices';
import { registerSignOutCleanup } from '@/stores/session';
import { boundPersistedCache } from './boundPersistedCache';
import { queryClient } from './queryClient';

const MAX_CACHE_AGE_MS = 30 * DAY_MS;
/** Without it, the throttle's leading call would serialise the cache inside the tap that changed it. */
const SERIALIZATION_DELAY_MS = 400;

/** Restores the query cache from storage, then saves its changes until the next sign-out. */
export async function startQueryPersistence({ storage, device }: AppServices): Promise<void> {
  let isStopped = false;
  const persister = createAsyncStoragePersister({
    key: 'queryCache',
    storage: {
      getItem: key => storage.getItem(key),
      removeItem: key => storage.removeItem(key),
      // Writes are throttled, so one can be due after sign-out has cleared the storage.
      setItem: (key, value) => (isStopped ? undefined : storage.setItem(key, value)),
    },
    async serialize(client) {
      await new Promise<void>(resolve => setTimeout(resolve, SERIALIZATION_DELAY_MS));
      return JSON.stringify({
        ...client,
        clientState: { mutations: [], queries: boundPersistedCache(client.clientState.queries) },
      });
    },
  });
  const [unsubscribe, restoration] = persistQueryClient({
    queryClient,
    persister,
    maxAge: MAX_CACHE_AGE_MS,
    buster: device.appVersion,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => !!meta?.isPersisted && state.data !== undefined,
    },
  });
  const unregisterCleanup = registerSignOutCleanup(() => {
    isStopped = true;
    unsubscribe();
    unregisterCleanup();
  });
  // The library deletes an unreadable cache before it rejects. The app then starts without one.
  await restoration.catch(() => undefined);
}
