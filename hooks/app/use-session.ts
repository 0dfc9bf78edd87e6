import { createContext, use } from 'react';

import type { ApiClient } from '@/services/api/ApiTypes';
import type { ServerClock } from '@/services/api/ServerClock';
import type { UnconfirmedWrites } from '@/services/api/UnconfirmedWrites';
import type { StoredSession } from '@/services/device/Adapters';
import type { DraftStore } from '@/services/storage/DraftStore';
import type { UserStorage } from '@/services/storage/UserStorage';

/** 'expired' means that the server refused the token. */
export type SessionEndReason = 'signedOut' | 'expired' | 'deleted' | 'deletionUnconfirmed';

export type SessionState = {
  session: StoredSession | null;
  /** Why the previous session ended, while no user is signed in. */
  endReason?: SessionEndReason;
};

export type SessionScope = SessionState & {
  /** A write whose response is lost stays pending in unconfirmedWrites. */
  api: ApiClient;
  /** Returns a client for writes that the user does not wait for. A lost response rejects. */
  createBackgroundApi: (idempotencyKey?: string) => ApiClient;
  unconfirmedWrites: UnconfirmedWrites;
  storage: UserStorage;
  draftStore: DraftStore;
  serverClock: ServerClock;
  /** Removes all stored data, except the drafts and queued writes of the same user. */
  startSession(session: StoredSession): Promise<void>;
  /** Removes the token and the stored data. 'expired' keeps the drafts and queued writes. */
  endSession(reason: SessionEndReason): Promise<void>;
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
