import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  type Persister,
  type PersistQueryClientOptions,
  persistQueryClientSave,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { z } from 'zod';

import { DAY_MS } from '@/server/src/shared/durations';
import { clearUserEntries, type UserStorage } from '@/services/storage/UserStorage';

declare module '@tanstack/react-query' {
  interface Register {
    /** 'required' data is stored ahead of all other data, and 'none' is never stored. */
    queryMeta: { persistence?: 'required' | 'none' };
  }
}

export const CACHE_LIFETIME_MS = 14 * DAY_MS;
// An AsyncStorage entry holds about 2 MB on Android, and a UTF-16 code unit takes up to 3 bytes.
export const MAX_CACHE_LENGTH = 600_000;

const CACHE_KEY = 'query-cache';
const SERIALIZATION_DELAY_MS = 250;

const storedCacheSchema = z.object({
  clientState: z.object({
    queries: z.array(z.object({ state: z.object({ dataUpdatedAt: z.number() }) })),
  }),
});

type PersistedQuery = PersistedClient['clientState']['queries'][number];

/** Sorts required queries first, and then the most recently updated. */
function comparePriority(first: PersistedQuery, second: PersistedQuery): number {
  const getRank = ({ meta }: PersistedQuery) => (meta?.persistence === 'required' ? 0 : 1);
  return getRank(first) - getRank(second) || second.state.dataUpdatedAt - first.state.dataUpdatedAt;
}

/** A time in the future means that the phone's clock was set back. */
function isExpired({ state }: Pick<PersistedQuery, 'state'>): boolean {
  return Math.abs(Date.now() - state.dataUpdatedAt) > CACHE_LIFETIME_MS;
}

/** A query whose refetch failed still has its last data, and is restored as a success. */
function removeFetchError(query: PersistedQuery): PersistedQuery {
  return {
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Keeps the most recently updated queries that fit in MAX_CACHE_LENGTH. */
function serializeCache(client: PersistedClient): string {
  const queriesByPriority = client.clientState.queries.map(removeFetchError).sort(comparePriority);

  const queries: PersistedQuery[] = [];
  let totalLength = 0;
  for (const query of queriesByPriority) {
    const queryLength = JSON.stringify(query).length;
    if (totalLength + queryLength > MAX_CACHE_LENGTH) continue;
    totalLength += queryLength;
    queries.push(query);
  }
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

/** The persister's maxAge cannot expire a query, because every save renews its timestamp. */
async function restoreCache(storage: UserStorage): Promise<PersistedClient | undefined> {
  const client = await storage.getJson<PersistedClient>(CACHE_KEY);
  if (!client || !storedCacheSchema.safeParse(client).success) {
    await storage.removeItem(CACHE_KEY);
    return undefined;
  }
  const queries = client.clientState.queries.filter((query) => !isExpired(query));
  return { ...client, clientState: { queries, mutations: [] } };
}

function createPersister(storage: UserStorage): Persister {
  let latestClient: PersistedClient;
  const persister = createAsyncStoragePersister({
    storage,
    key: CACHE_KEY,
    async serialize() {
      // The persister calls this as soon as a new screen starts a fetch, ahead of its first frame.
      await new Promise((resolve) => setTimeout(resolve, SERIALIZATION_DELAY_MS));
      // The snapshot from before the delay would overwrite a newer one from storeQueriesNow.
      return serializeCache(latestClient);
    },
  });
  return {
    ...persister,
    persistClient(client) {
      latestClient = client;
      return persister.persistClient(client);
    },
    restoreClient: () => restoreCache(storage),
  };
}

/** Keeps drafts, which the server cannot send again. */
export function clearStoredQueries(): Promise<void> {
  return clearUserEntries(CACHE_KEY);
}

export function createPersistOptions(
  storage: UserStorage,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  return {
    persister: createPersister(storage),
    maxAge: CACHE_LIFETIME_MS,
    // Another app version may expect other response shapes.
    buster: Constants.expoConfig?.version,
    dehydrateOptions: {
      shouldDehydrateQuery: (query) =>
        query.state.data !== undefined && query.meta?.persistence !== 'none' && !isExpired(query),
    },
  };
}

/** Stores the cache without the persister's timers, which do not run in a suspended app. */
export function storeQueriesNow(queryClient: QueryClient, storage: UserStorage): Promise<void> {
  const { persister, ...options } = createPersistOptions(storage);
  const persistClient = (client: PersistedClient) =>
    storage.setItem(CACHE_KEY, serializeCache(client));
  return persistQueryClientSave({
    ...options,
    queryClient,
    persister: { ...persister, persistClient },
  });
}
