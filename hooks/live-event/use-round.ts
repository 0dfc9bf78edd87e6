import { useQuery } from '@tanstack/react-query';

import { createEventQueryKey } from '@/hooks/app/query-keys';
import { useApi } from '@/hooks/app/use-session';
import { applyProfileChange, type QueryRecords } from '@/services/api/RecordCache';
import type { OwnTable, Round } from '@/types/api.generated';

export function getRoundKey(eventId: string) {
  return createEventQueryKey({ eventId, resource: 'round' });
}

/** Like the server, it shows each table with userId as an unpaired round. */
function removeUser(round: Round, userId: string): Round {
  const clearTable = (table: OwnTable) =>
    table.partner?.userId === userId ? { ...table, tableNumber: null, partner: null } : table;
  const isPartner = (round.partner ?? round.guestPartner)?.userId === userId;
  return {
    ...round,
    ...(isPartner && { partner: undefined, guestPartner: undefined, partnerNote: undefined }),
    startedTables: round.startedTables?.map(clearTable),
    nextTables: round.nextTables?.map(clearTable),
  };
}

export const roundRecords: QueryRecords<Round> = {
  queryKey: createEventQueryKey({ resource: 'round' }),
  listProfiles: ({ partner }) => (partner ? [partner] : []),
  updateProfile(round, change) {
    if (!change.fields) return removeUser(round, change.userId);
    return round.partner ? { ...round, partner: applyProfileChange(round.partner, change) } : round;
  },
  findNote: ({ partner, partnerNote }, userId) =>
    partner?.userId === userId && partnerNote !== undefined ? { text: partnerNote } : undefined,
  updateNote: (round, userId, { text }) =>
    round.partner?.userId === userId ? { ...round, partnerNote: text } : round,
};

export function useRoundQuery(eventId: string, { enabled = true } = {}) {
  const api = useApi();
  return useQuery({
    queryKey: getRoundKey(eventId),
    queryFn: () => api.get('/events/{id}/rounds/current', { path: { id: eventId } }),
    staleTime: 0,
    enabled,
  });
}
