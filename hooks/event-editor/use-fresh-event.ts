import { useIsMutating } from '@tanstack/react-query';
import { useState } from 'react';

import { getSaveMutationKey } from '@/hooks/event-editor/use-save-event';
import { useEventQuery } from '@/hooks/events/use-event';

/**
 * A form copies its values once, so data stays undefined until the event has been fetched after
 * mount and no earlier save is pending.
 */
export function useFreshEventQuery(eventId: string) {
  const query = useEventQuery(eventId);
  const isSaving = useIsMutating({ mutationKey: getSaveMutationKey(eventId) }) > 0;
  const [isFresh, setIsFresh] = useState(false);
  if (!isFresh && !isSaving && query.isFetchedAfterMount && query.isSuccess) setIsFresh(true);

  return { ...query, data: isFresh ? query.data : undefined };
}
