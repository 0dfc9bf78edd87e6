import { cacheWriteResult } from '@/hooks/app/query-cache';
import { getHostStateKey } from '@/hooks/hosting/host-state-query';
import type { ApiClient } from '@/services/api/ApiTypes';
import type { QueuedWrite, WriteKind } from '@/services/write-queue/WriteKind';
import { applyHostAction } from '@/utils/hosting/apply-host-action';
import type { HostAction, HostState } from '@/utils/hosting/host-state';

type HostPayload = { eventId: string; action: HostAction };
export type HostWrite = QueuedWrite<HostPayload>;

function sendAction(api: ApiClient, { payload, occurredAt }: HostWrite): Promise<unknown> {
  const { eventId, action } = payload;
  const path = { id: eventId };
  switch (action.type) {
    case 'setAttendance': {
      const { userId, attendance, confirmsCapacityIncrease } = action;
      return api.put('/events/{id}/attendees/{userId}', {
        path: { ...path, userId },
        body: { attendance, confirmsCapacityIncrease, occurredAt },
      });
    }
    case 'addWalkIn': {
      const { walkInId: id, firstName, role, confirmsCapacityIncrease } = action;
      return api.post('/events/{id}/walk-ins', {
        path,
        body: { id, firstName, role, isAdult: true, confirmsCapacityIncrease, occurredAt },
      });
    }
    case 'removeAttendee':
      return api.delete('/events/{id}/attendees/{userId}', {
        path: { ...path, userId: action.userId },
        query: { occurredAt },
      });
    case 'startRound':
      return api.post('/events/{id}/rounds', {
        path,
        body: { roundNumber: action.roundNumber, planId: action.planId, startedAt: occurredAt },
      });
    case 'pauseRound':
    case 'resumeRound':
      return api.patch('/events/{id}/rounds/current', {
        path,
        body: {
          roundNumber: action.roundNumber,
          isPaused: action.type === 'pauseRound',
          occurredAt,
        },
      });
    case 'finishRounds':
      return api.post('/events/{id}/rounds/finish', {
        path,
        body: { roundNumber: action.roundNumber, occurredAt },
      });
  }
}

function describeRefusal({ action }: HostPayload): string {
  switch (action.type) {
    case 'setAttendance':
      return `${action.firstName} wasn’t ${action.attendance === 'checkedIn' ? 'checked in' : 'updated'}.`;
    case 'addWalkIn':
      return `${action.firstName} wasn’t added.`;
    case 'removeAttendee':
      return `${action.firstName} wasn’t removed.`;
    case 'startRound':
      return `This phone’s round ${action.roundNumber} wasn’t saved.`;
    case 'pauseRound':
      return `Round ${action.roundNumber} wasn’t paused.`;
    case 'resumeRound':
      return `Round ${action.roundNumber} wasn’t resumed.`;
    case 'finishRounds':
      return 'The rounds weren’t finished.';
  }
}

export const hostWrite: WriteKind<HostPayload> = {
  name: 'hostAction',
  getLane: ({ eventId }) => `hosting/${eventId}`,
  async send(write, { api, recordCache }) {
    const { eventId, action } = write.payload;
    await sendAction(api, write);
    await cacheWriteResult<HostState>(
      recordCache.queryClient,
      getHostStateKey(eventId),
      (state) => state && applyHostAction(state, action, write.occurredAt),
    );
  },
  describeRefusal,
};

export function selectEventWrites(writes: HostWrite[], eventId: string): HostWrite[] {
  return writes.filter(({ payload }) => payload.eventId === eventId);
}

export function applyHostWrites(state: HostState, writes: HostWrite[]): HostState {
  return writes.reduce(
    (result, { payload, occurredAt }) => applyHostAction(result, payload.action, occurredAt),
    state,
  );
}
