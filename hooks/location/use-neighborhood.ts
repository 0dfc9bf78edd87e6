import { useQuery } from '@tanstack/react-query';

import { useApi } from '@/hooks/app/use-session';
import type { Coordinates } from '@/server/src/shared/distance';

/** The names, geohash5 cell center and time zone of point. A user's own point isApproximate. */
export function useNeighborhoodQuery(
  point: Coordinates | null,
  { isApproximate }: { isApproximate: boolean },
) {
  const api = useApi();
  const near = point ? `${point.lat.toFixed(6)},${point.lng.toFixed(6)}` : '';
  return useQuery({
    queryKey: ['neighborhoods', near, isApproximate],
    queryFn: () => api.get('/neighborhood', { query: { near, isApproximate } }),
    enabled: point !== null,
  });
}
