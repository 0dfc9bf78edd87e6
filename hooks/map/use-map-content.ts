import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import { queryKeys } from '@/hooks/query-keys';
import type { MapContent } from '@/services/api/generated/ApiSchema';
import { createClusterIndex } from '@/utils/map-clusters';

function indexMapContent({ cells, events }: MapContent) {
  return {
    cells,
    events,
    cellIndex: createClusterIndex(cells),
    eventIndex: createClusterIndex(events),
  };
}

export type IndexedMapContent = ReturnType<typeof indexMapContent>;

export function useMapContentQuery() {
  const api = useApi();
  return useQuery({
    queryKey: queryKeys.map,
    queryFn: () => api.get('/map'),
    select: indexMapContent,
  });
}
