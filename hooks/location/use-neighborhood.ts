import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import type { Coordinates } from '@/server/src/shared/distance';

/** The geohash5 cell center, label and time zone of point. */
export function useNeighborhoodQuery(point: Coordinates | null) {
  const api = useApi();
  const near = point ? `${point.lat.toFixed(6)},${point.lng.toFixed(6)}` : '';
  return useQuery({
    queryKey: ['neighborhoods', near],
    queryFn: () => api.get('/neighborhood', { query: { near } }),
    enabled: point !== null,
  });
}
