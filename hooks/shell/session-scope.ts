import { onlineManager } from '@tanstack/react-query';

import { isDeletionRequested } from '@/hooks/account/use-account-deletion';
import { setWriteUnfinished } from '@/hooks/app/unfinished-writes';
import type { SessionEndReason, SessionScope, SessionState } from '@/hooks/app/use-session';
import { SECOND_MS } from '@/server/src/shared/durations';
import { type ApiClientOptions, createApiClient } from '@/services/api/ApiClient';
import { ServerClock } from '@/services/api/ServerClock';
import { UnconfirmedWrites } from '@/services/api/UnconfirmedWrites';
import type { Adapters, StoredSession } from '@/services/device/Adapters';
import { DraftStore } from '@/services/storage/DraftStore';
import { clearUserData, UserStorage } from '@/services/storage/UserStorage';

const DELETION_RESPONSE_TIMEOUT_MS = 2 * SECOND_MS;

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
  const draftStore = new DraftStore(storage);
  unconfirmedWrites.subscribe(() =>
    setWriteUnfinished(draftStore, 'unconfirmedWrite', unconfirmedWrites.hasWrites()),
  );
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

  async function resolveEndReason(reason: SessionEndReason): Promise<SessionEndReason> {
    if (reason !== 'expired' || !(await isDeletionRequested(storage))) return reason;
    // A deletion revokes the session, so a 401 can arrive before the response that confirms it.
    await new Promise((resolve) => setTimeout(resolve, DELETION_RESPONSE_TIMEOUT_MS));
    return 'deletionUnconfirmed';
  }

  async function endSession(reason: SessionEndReason): Promise<void> {
    const endReason = await resolveEndReason(reason);
    if (!(await closeScope(null))) return;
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
    draftStore,
    serverClock,
    startSession,
    endSession,
  };
}
