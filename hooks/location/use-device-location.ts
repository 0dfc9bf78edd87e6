import { useMutation } from '@tanstack/react-query';

import { useAdapters } from '@/hooks/app/use-adapters';
import type { Coordinates } from '@/server/src/shared/distance';

export type LocationFailure = 'denied' | 'unavailable';

/** requestLocation asks for permission if necessary, and passes the position to onFound. */
export function useDeviceLocation(onFound: (point: Coordinates) => void) {
  const { getCurrentLocation } = useAdapters();
  const { mutate, reset, data, isPending, isError } = useMutation({
    mutationFn: () => getCurrentLocation(),
  });
  const status = isError ? 'unavailable' : data?.status;
  const failure: LocationFailure | undefined = status === 'found' ? undefined : status;

  function requestLocation() {
    mutate(undefined, {
      onSuccess(result) {
        if (result.status === 'found') onFound(result.point);
      },
    });
  }

  return {
    requestLocation,
    /** Clears failure and ignores a pending request. Call it when the user picks a point. */
    resetLocation: reset,
    isLocating: isPending,
    failure,
  };
}
