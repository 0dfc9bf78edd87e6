import { onlineManager } from '@tanstack/react-query';

import { isDeletionRequested } from '@/hooks/account/use-account-deletion';
import type { SessionEndReason, SessionScope, SessionState } from '@/hooks/app/use-session';
import { type ApiClientOptions, createApiClient } from '@/services/api/ApiClient';
import { ServerClock } from '@/services/api/ServerClock';
import { UnconfirmedWrites } from '@/services/api/UnconfirmedWrites';
import type { Adapters, StoredSession } from '@/services/device/Adapters';
import { DraftStore } from '@/services/storage/DraftStore';
import { clearUserData, UserStorage } from '@/services/storage/UserStorage';

export function createSessionScope(
  { apiUrl, httpAdapter, tokenStore }: Adapters,
  state: SessionState,
  onStateChange: (state: SessionState) => void,
): SessionScope {
  const { session } = state;
  const storage = new UserStorage(session?.userId ?? 'signed-out');
  const serverClock = new ServerClock(storage);
  void serverClock.restoreOffset();
  const unconfirmedWrites = new UnconfirmedWrites();
  let isCurrentScope = true;

  /** Returns false if the scope was closed before, as for a 401 that follows a sign-out. */
  async function closeScope(nextSession: StoredSession | null): Promise<boolean> {
    if (!isCurrentScope) return false;
    isCurrentScope = false;
    try {
      await (nextSession ? tokenStore.writeSession(nextSession) : tokenStore.deleteSession());
    } catch (error) {
      isCurrentScope = true;
      throw error;
    }
    storage.close();
    unconfirmedWrites.close();
    return true;
  }

  async function startSession(nextSession: StoredSession): Promise<void> {
    if (!(await closeScope(nextSession))) return;
    await clearUserData({ keepUnsentDataOf: nextSession.userId });
    onStateChange({ session: nextSession });
  }

  async function endSession(reason: SessionEndReason): Promise<void> {
    if (!(await closeScope(null))) return;
    // A deletion revokes the session, so a 401 is the only answer after its response was lost.
    const isDeleted = reason === 'expired' && (await isDeletionRequested(storage));
    const endReason = isDeleted ? 'deleted' : reason;
    await clearUserData(endReason === 'expired' ? { keepUnsentDataOf: session?.userId } : {});
    onStateChange({ session: null, endReason });
  }

  const apiOptions: ApiClientOptions = {
    apiUrl,
    httpAdapter,
    token: session?.token,
    onReachabilityChange: (isReachable) => onlineManager.setOnline(isReachable),
    onClockSample: (sample) => serverClock.addSample(sample),
    onUnauthorized: session ? () => void endSession('expired') : undefined,
  };
  return {
    ...state,
    // The server records an Idempotency-Key only for a signed-in user.
    api: createApiClient(session ? { ...apiOptions, unconfirmedWrites } : apiOptions),
    createBackgroundApi: (idempotencyKey) => createApiClient({ ...apiOptions, idempotencyKey }),
    unconfirmedWrites,
    storage,
    draftStore: new DraftStore(storage),
    serverClock,
    startSession,
    endSession,
  };
}
