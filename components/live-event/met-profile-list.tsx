import { useState } from 'react';

import { BrowseEventsButton } from '@/components/live-event/exit-buttons';
import {
  type GuestModeration,
  GuestModerationSheet,
} from '@/components/live-event/guest-moderation-sheet';
import {
  MetGuestCard,
  MetProfileCard,
  MetProfileSkeleton,
} from '@/components/live-event/met-profile-card';
import { CoverHeading } from '@/components/ui/cover-layout';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { SectionTitle } from '@/components/ui/section-title';
import { flattenPages } from '@/hooks/app/query-options';
import { useCanPick } from '@/hooks/live-event/use-can-pick';
import type { useMetProfilesQuery } from '@/hooks/live-event/use-met-profiles';
import type { Event, MetGuest, MetProfile } from '@/types/api.generated';
import { isGuest } from '@/utils/live-event/attendee-status';
import { formatEventCaption } from '@/utils/live-event/format-live-event';
import { formatCount } from '@/utils/text/format-number';

function describePartnerCount(partnerCount: number, canPick: boolean): string {
  const privacyText = `Only you see your notes${canPick ? ' and picks' : ''}.`;
  if (partnerCount === 0) return privacyText;
  return `You met ${formatCount(partnerCount, 'person', 'people')}. ${privacyText}`;
}

function getSortValue({ roundNumber }: MetProfile | MetGuest): number {
  return roundNumber ?? Number.MAX_SAFE_INTEGER;
}

type MetProfileListProps = { event: Event; query: ReturnType<typeof useMetProfilesQuery> };

export function MetProfileList({ event, query }: MetProfileListProps) {
  const canPick = useCanPick(event);
  const [moderation, setModeration] = useState<GuestModeration>();
  const attendees = [...flattenPages(query.data), ...(query.data?.pages[0]?.guests ?? [])].sort(
    (first, second) => getSortValue(first) - getSortValue(second),
  );
  const partnerCount = attendees.filter(({ roundNumber }) => roundNumber !== null).length;

  return (
    <>
      <PagedList
        query={query}
        items={attendees}
        getKey={(attendee) => attendee.userId}
        ListHeaderComponent={
          <CoverHeading
            overline={formatEventCaption(event)}
            title="People I met"
            description={describePartnerCount(partnerCount, canPick)}
          />
        }
        renderItem={({ item, index }) => (
          <Column gap="lg">
            {index === partnerCount && (
              <SectionTitle>{partnerCount > 0 ? 'Also there' : 'Who came'}</SectionTitle>
            )}
            {isGuest(item) ? (
              <MetGuestCard
                event={event}
                guest={item}
                onOpenOptions={() => setModeration({ guest: item, step: 'options' })}
              />
            ) : (
              <MetProfileCard event={event} profile={item} />
            )}
          </Column>
        )}
        skeleton={<MetProfileSkeleton />}
        emptyState={
          <EmptyState
            icon="people"
            title="No one to show"
            message="People appear here once the host has checked them in."
          >
            <BrowseEventsButton />
          </EmptyState>
        }
      />
      {moderation && <GuestModerationSheet {...moderation} onChange={setModeration} />}
    </>
  );
}
