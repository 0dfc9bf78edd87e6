import { onlineManager } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/app/use-adapters';
import { RecordCacheContext } from '@/hooks/app/use-record-cache';
import { SessionContext, type SessionScope } from '@/hooks/app/use-session';
import { QUERY_RECORDS } from '@/hooks/shell/query-records';
import { createApiClient } from '@/services/api/ApiClient';
import { createQueryClient } from '@/services/api/QueryClientFactory';
import { RecordCache } from '@/services/api/RecordCache';
import { ServerClock } from '@/services/api/ServerClock';
import type { Adapters, StoredSession } from '@/services/device/Adapters';
import { createPersistOptions } from '@/services/storage/QueryPersistence';
import { clearUserData, UserStorage } from '@/services/storage/UserStorage';

type SessionProps = {
  session: StoredSession | null;
  onSessionChange: (session: StoredSession | null) => void;
};

function createSessionScope(
  adapters: Adapters,
  { session, onSessionChange }: SessionProps,
): SessionScope {
  const { apiUrl, httpAdapter, tokenStore } = adapters;
  const storage = new UserStorage(session?.userId ?? 'signed-out');
  const serverClock = new ServerClock();
  let isCurrentScope = true;

  async function replaceSession(nextSession: StoredSession | null): Promise<void> {
    // A late 401 for an earlier session must not end the current one.
    if (!isCurrentScope) return;
    await (nextSession ? tokenStore.writeSession(nextSession) : tokenStore.deleteSession());
    isCurrentScope = false;
    storage.close();
    await clearUserData();
    onSessionChange(nextSession);
  }

  const api = createApiClient({
    apiUrl,
    httpAdapter,
    token: session?.token,
    onReachabilityChange: (isReachable) => onlineManager.setOnline(isReachable),
    onServerTime: (serverTime) => serverClock.setTime(serverTime),
    onUnauthorized: session ? () => void replaceSession(null) : undefined,
  });
  return {
    session,
    api,
    storage,
    serverClock,
    startSession: replaceSession,
    endSession: () => replaceSession(null),
  };
}

function SessionScopeProvider({ children, ...sessionProps }: PropsWithChildren<SessionProps>) {
  const adapters = useAdapters();
  const [scope] = useState(() => createSessionScope(adapters, sessionProps));
  const [queryClient] = useState(createQueryClient);
  const [recordCache] = useState(() => new RecordCache(queryClient, QUERY_RECORDS));
  const [persistOptions] = useState(() => createPersistOptions(scope.storage));

  return (
    <SessionContext value={scope}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <RecordCacheContext value={recordCache}>{children}</RecordCacheContext>
      </PersistQueryClientProvider>
    </SessionContext>
  );
}

/**
 * Gives each session its own API client, query cache and storage. The children remount when the
 * session changes, so no state or late response of one user reaches the next.
 */
export function SessionProvider({ children }: PropsWithChildren) {
  const { tokenStore } = useAdapters();
  const [session, setSession] = useState<StoredSession | null>();

  useEffect(() => {
    tokenStore.readSession().then(setSession, () => setSession(null));
  }, [tokenStore]);

  if (session === undefined) return null;
  return (
    <SessionScopeProvider key={session?.token} session={session} onSessionChange={setSession}>
      {children}
    </SessionScopeProvider>
  );
}
