import { useAccount, useIsHost } from '@/hooks/account/use-account';
import { flattenPages } from '@/hooks/app/query-options';
import { useServerTime } from '@/hooks/app/use-current-time';
import { useOwnEventsQuery } from '@/hooks/events/use-own-events';
import { useHostStateQuery } from '@/hooks/hosting/use-host-state';
import { DAY_MS, MINUTE_MS } from '@/server/src/shared/durations';
import { isEventActive } from '@/utils/events/event-state';

function HostStateObserver({ eventId }: { eventId: string }) {
  useHostStateQuery(eventId);
  return null;
}

/** From a day before each hosted event, keeps its attendees and plan stored on the phone. */
export function HostStatePrefetch() {
  const account = useAccount();
  const isHost = useIsHost();
  const now = useServerTime(MINUTE_MS);
  return flattenPages(useOwnEventsQuery().data)
    .filter((event) => isHost && event.hostId === account.id && isEventActive(event))
    .filter(({ startsAt }) => Date.parse(startsAt) - now <= DAY_MS)
    .map(({ id }) => <HostStateObserver key={id} eventId={id} />);
}
