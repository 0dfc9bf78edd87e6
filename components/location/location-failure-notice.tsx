import { Notice } from '@/components/ui/notice';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import type { LocationFailure } from '@/hooks/location/use-device-location';

const FAILURE_TITLES: Record<LocationFailure, string> = {
  denied: 'Location access is off',
  unavailable: 'We couldn’t find your location',
};

/** Sits beside a map on which the user can pick the point instead. */
export function LocationFailureNotice({ failure }: { failure: LocationFailure }) {
  const { openSystemSettings } = useAdapters();
  const settingsAction = { label: 'Settings', onPress: () => void openSystemSettings() };
  useAnnouncement(FAILURE_TITLES[failure]);

  return (
    <Notice
      tone="accent"
      icon="navigate"
      title={FAILURE_TITLES[failure]}
      message="Tap the map to pick a spot instead."
      action={failure === 'denied' ? settingsAction : undefined}
    />
  );
}
