import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import { cacheWriteResult } from '@/hooks/query-cache';
import { queryKeys } from '@/hooks/query-keys';
import type { ApiClient } from '@/services/api/ApiTypes';
import type { Round } from '@/services/api/generated/ApiSchema';

/** receivedAt is the phone's time when the response arrived. It is cached with the round. */
export type ReceivedRound = Round & { receivedAt: number };

type RoundCommand =
  { type: 'start'; roundNumber: number } | { type: 'pause' | 'resume' | 'finish' };

function addReceiptTime(round: Round): ReceivedRound {
  return { ...round, receivedAt: Date.now() };
}

export function useRoundQuery(eventId: string) {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.currentRound(eventId),
    queryFn: () =>
      api.get('/events/{id}/rounds/current', { path: { id: eventId } }).then(addReceiptTime),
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
  const queryKey = queryKeys.currentRound(eventId);

  return useMutation({
    mutationFn: (command: RoundCommand) => sendCommand(api, eventId, command).then(addReceiptTime),
    async onSuccess(round) {
      await cacheWriteResult(queryClient, queryKey, round);
      onApplied?.();
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: queryKeys.event(eventId) }),
  });
}
