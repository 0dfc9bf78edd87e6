import { Notice } from '@/components/ui/notice';
import { ScreenSubheader } from '@/components/ui/screen';
import type { PagedQuery } from '@/hooks/app/query-options';
import { useFocusedAnnouncement } from '@/hooks/app/use-announcement';
import { isRateLimited } from '@/hooks/discover/use-ranked-profiles';

const TITLE = 'That’s a lot of profiles at once';

/** Explains the wait while a ranked query retries after a 429. */
export function ListingLimitNotice({ query }: { query: PagedQuery }) {
  const isWaiting = isRateLimited(query.failureReason);
  useFocusedAnnouncement(isWaiting ? TITLE : undefined);
  if (!isWaiting) return null;
  return (
    <ScreenSubheader>
      <Notice tone="accent" icon="time" title={TITLE} message="More will load within a minute." />
    </ScreenSubheader>
  );
}
