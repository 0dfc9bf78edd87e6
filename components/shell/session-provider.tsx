import { focusManager, useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/app/use-adapters';
import { RecordCacheContext } from '@/hooks/app/use-record-cache';
import { SessionContext, type SessionState, useSession } from '@/hooks/app/use-session';
import { QUERY_RECORDS } from '@/hooks/shell/query-records';
import { createSessionScope } from '@/hooks/shell/session-scope';
import { createQueryClient } from '@/services/api/QueryClientFactory';
import { RecordCache } from '@/services/api/RecordCache';
import { createPersistOptions, storeQueriesNow } from '@/services/storage/QueryPersistence';

type SessionScopeProviderProps = PropsWithChildren<{
  state: SessionState;
  onStateChange: (state: SessionState) => void;
}>;

/** Stores the newest responses as the app leaves the foreground, after which it may be killed. */
function BackgroundCacheWriter() {
  const queryClient = useQueryClient();
  const { storage } = useSession();
  const isRestoring = useIsRestoring();

  useEffect(() => {
    if (isRestoring) return;
    return focusManager.subscribe((isFocused) => {
      if (!isFocused) void storeQueriesNow(queryClient, storage);
    });
  }, [queryClient, storage, isRestoring]);
  return null;
}

function SessionScopeProvider({ state, onStateChange, children }: SessionScopeProviderProps) {
  const adapters = useAdapters();
  const [scope] = useState(() => createSessionScope(adapters, state, onStateChange));
  const [queryClient] = useState(createQueryClient);
  const [recordCache] = useState(() => new RecordCache(queryClient, QUERY_RECORDS));
  const [persistOptions] = useState(() => createPersistOptions(scope.storage));

  return (
    <SessionContext value={scope}>
      <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
        <BackgroundCacheWriter />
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
  const [state, setState] = useState<SessionState>();

  useEffect(() => {
    void tokenStore
      .readSession()
      .catch(() => null)
      .then((session) => setState({ session }));
  }, [tokenStore]);

  if (!state) return null;
  return (
    <SessionScopeProvider key={state.session?.token} state={state} onStateChange={setState}>
      {children}
    </SessionScopeProvider>
  );
}
