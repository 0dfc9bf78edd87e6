import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import { getEventKey } from '@/hooks/events/event-cache';

export function useInvitedEventIdQuery(publicCode: string) {
  const api = useApi();

  return useQuery({
    queryKey: ['invitedEventId', publicCode],
    async queryFn({ client }) {
      const event = await api.get('/invitations/{code}', { path: { code: publicCode } });
      client.setQueryData(getEventKey(event.id), event);
      return event.id;
    },
  });
}
