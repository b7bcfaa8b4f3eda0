import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import debounce from 'lodash.debounce';
import { writeBounded } from './boundedCache';

export const OFFLINE_LIFE_MS = 7 * 24 * 60 * 60 * 1000;

export type QueryStorage = Omit<PersistQueryClientOptions, 'queryClient'>;

// Writes are delayed, because most changes follow a tap, whose frame must not wait for the whole cache to be serialised.
const WRITE_AFTER_MS = 500;
const WRITE_WITHIN_MS = 1000;

function createPersister(): QueryStorage['persister'] {
  const stored = createAsyncStoragePersister({ storage: AsyncStorage, key: 'queries', serialize: writeBounded, throttleTime: 0 });
  const persistClient = debounce(stored.persistClient, WRITE_AFTER_MS, { maxWait: WRITE_WITHIN_MS });
  function removeClient() {
    persistClient.cancel();
    return stored.removeClient();
  }
  return { ...stored, persistClient, removeClient };
}

/** Keeps the queries marked `persist`, for reading offline and after a restart. */
export const createQueryStorage = (): QueryStorage => ({
  persister: createPersister(),
  maxAge: OFFLINE_LIFE_MS,
  dehydrateOptions: { shouldDehydrateQuery: query => query.meta?.persist === true && query.state.data !== undefined },
  hydrateOptions: { defaultOptions: { queries: { gcTime: OFFLINE_LIFE_MS } } },
});
