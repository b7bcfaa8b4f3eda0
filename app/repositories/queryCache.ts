import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { PersistQueryClientOptions } from '@tanstack/react-query-persist-client';
import { writeBounded } from './boundedCache';

export const OFFLINE_LIFE_MS = 7 * 24 * 60 * 60 * 1000;

export type QueryStorage = Omit<PersistQueryClientOptions, 'queryClient'>;

/** Keeps the queries marked `persist`, for reading offline and after a restart. */
export const createQueryStorage = (): QueryStorage => ({
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'queries', serialize: writeBounded }),
  maxAge: OFFLINE_LIFE_MS,
  dehydrateOptions: { shouldDehydrateQuery: query => query.meta?.persist === true && query.state.data !== undefined },
  hydrateOptions: { defaultOptions: { queries: { gcTime: OFFLINE_LIFE_MS } } },
});
