import { createContext, use } from 'react';

import type { ApiClient } from '@/services/api/ApiTypes';
import { ServerClock } from '@/services/api/ServerClock';
import type { StoredSession } from '@/services/device/Adapters';
import type { UserStorage } from '@/services/storage/UserStorage';

export type SessionScope = {
  session: StoredSession | null;
  api: ApiClient;
  storage: UserStorage;
  serverClock: ServerClock;
  startSession(session: StoredSession): Promise<void>;
  /** Removes the token and the user's data from the phone, and returns to Welcome. */
  endSession(): Promise<void>;
};

export const SessionContext = createContext<SessionScope | null>(null);

export function useSession(): SessionScope {
  const scope = use(SessionContext);
  if (!scope) throw new Error('useSession requires a SessionProvider');
  return scope;
}

export function useApi(): ApiClient {
  return useSession().api;
}
