import { useQuery } from '@tanstack/react-query';

import { queryKeyPrefixes } from '@/hooks/app/query-keys';
import { useApi } from '@/hooks/app/use-session';
import type { QueryRecords } from '@/services/api/RecordCache';
import type { MapContent } from '@/types/api.generated';
import { createClusterIndex } from '@/utils/map/map-clusters';

export const MAP_CONTENT_KEY = [...queryKeyPrefixes.events, 'map'];

export const mapContentRecords: QueryRecords<MapContent> = {
  queryKey: MAP_CONTENT_KEY,
  listEvents: ({ events }) => events,
  mapEvents: (content, transform) => ({
    ...content,
    events: content.events.flatMap((event) => transform(event) ?? []),
  }),
};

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
    queryKey: MAP_CONTENT_KEY,
    queryFn: () => api.get('/map'),
    select: indexMapContent,
  });
}
