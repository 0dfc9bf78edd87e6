import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { cacheWriteResult } from '@/hooks/app/query-cache';
import { createEventQueryKey } from '@/hooks/app/query-keys';
import { useApi } from '@/hooks/app/use-session';
import type { ApiClient } from '@/services/api/ApiTypes';
import { applyProfileChange, type QueryRecords } from '@/services/api/RecordCache';
import type { Round } from '@/types/api.generated';

export function getRoundKey(eventId: string) {
  return createEventQueryKey({ eventId, resource: 'round' });
}

export const roundRecords: QueryRecords<Round> = {
  queryKey: createEventQueryKey({ resource: 'round' }),
  listProfiles: ({ partner }) => (partner ? [partner] : []),
  updateProfile: (round, change) =>
    round.partner ? { ...round, partner: applyProfileChange(round.partner, change) } : round,
};

type RoundCommand =
  { type: 'start'; roundNumber: number } | { type: 'pause' | 'resume' | 'finish' };

export function useRoundQuery(eventId: string) {
  const api = useApi();
  return useQuery({
    queryKey: getRoundKey(eventId),
    queryFn: () => api.get('/events/{id}/rounds/current', { path: { id: eventId } }),
    staleTime: 0,
  });
}

function sendCommand(api: ApiClient, eventId: string, command: RoundCommand): Promise<Round> {
  const path = { id: eventId };
  switch (command.type) {
    case 'start':
      return api.post('/events/{id}/rounds', { path, body: { roundNumber: command.roundNumber } });
    case 'pause':
    case 'resume':
      return api.patch('/events/{id}/rounds/current', {
        path,
        body: { isPaused: command.type === 'pause' },
      });
    case 'finish':
      return api.post('/events/{id}/rounds/finish', { path });
  }
}

/** onApplied runs even if the stream's update has already unmounted the calling component. */
export function useRoundCommand(eventId: string, onApplied?: () => void) {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getRoundKey(eventId);

  return useMutation({
    mutationFn: (command: RoundCommand) => sendCommand(api, eventId, command),
    async onSuccess(round) {
      await cacheWriteResult(queryClient, queryKey, round);
      onApplied?.();
    },
    onError: () =>
      void queryClient.invalidateQueries({ queryKey: createEventQueryKey({ eventId }) }),
  });
}
