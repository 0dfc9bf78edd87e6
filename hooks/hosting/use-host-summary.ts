import { useQuery } from '@tanstack/react-query';

import { createEventQueryKey } from '@/hooks/app/query-keys';
import { useApi } from '@/hooks/app/use-session';

export function useHostSummaryQuery(eventId: string) {
  const api = useApi();
  return useQuery({
    queryKey: createEventQueryKey({ eventId, resource: 'summary' }),
    queryFn: () => api.get('/events/{id}/summary', { path: { id: eventId } }),
    staleTime: 0,
  });
}
