import { HostEventBanner } from '@/components/hosting/host-event-banner';
import { AttendeeEventBanner } from '@/components/live-event/live-event-banner';
import { useAccount } from '@/hooks/account/use-account';
import { useOwnLiveEvent } from '@/hooks/live-event/use-own-live-event';

/** Leads to the live round, or to round control for the host, while the user has a live event. */
export function OwnEventBanner() {
  const account = useAccount();
  const event = useOwnLiveEvent();
  if (!event) return null;
  const Banner = event.hostId === account.id ? HostEventBanner : AttendeeEventBanner;
  return <Banner event={event} />;
}
