import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { type PropsWithChildren, useEffect, useState } from 'react';

import { useAdapters } from '@/hooks/app/use-adapters';
import { RecordCacheContext } from '@/hooks/app/use-record-cache';
import { SessionContext, type SessionState } from '@/hooks/app/use-session';
import { QUERY_RECORDS } from '@/hooks/shell/query-records';
import { createSessionScope } from '@/hooks/shell/session-scope';
import { createQueryClient } from '@/services/api/QueryClientFactory';
import { RecordCache } from '@/services/api/RecordCache';
import { createPersistOptions } from '@/services/storage/QueryPersistence';

type SessionScopeProviderProps = PropsWithChildren<{
  state: SessionState;
  onStateChange: (state: SessionState) => void;
}>;

function SessionScopeProvider({ state, onStateChange, children }: SessionScopeProviderProps) {
  const adapters = useAdapters();
  const [scope] = useState(() => createSessionScope(adapters, state, onStateChange));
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
