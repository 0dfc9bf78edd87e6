import { ListingLimitNotice } from '@/components/discover/listing-limit-notice';
import { MatchCard } from '@/components/discover/match-card';
import { MatchSkeleton } from '@/components/discover/match-skeleton';
import { JoinEventButton, WidenRadiusButton } from '@/components/location/empty-state-buttons';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { flattenPages } from '@/hooks/app/query-options';
import { type ProfileFilters, useRankedProfilesQuery } from '@/hooks/discover/use-ranked-profiles';

function EmptyAreaState() {
  return (
    <EmptyState title="No one in your area yet." message="Widen your radius or join an event">
      <WidenRadiusButton />
      <JoinEventButton />
    </EmptyState>
  );
}

function NoResultsState({ onClearFilters }: { onClearFilters: () => void }) {
  return (
    <EmptyState
      icon="search"
      title="No one matches that"
      message="Try another name or neighborhood, or fewer filters."
    >
      <Button label="Show everyone" onPress={onClearFilters} />
    </EmptyState>
  );
}

export function MatchList({
  filters,
  onClearFilters,
}: {
  filters: ProfileFilters;
  onClearFilters: () => void;
}) {
  const viewer = useOwnProfile();
  const query = useRankedProfilesQuery(filters);
  const hasFilters = Object.values(filters).some(Boolean);

  return (
    <>
      <ListingLimitNotice query={query} />
      <PagedList
        query={query}
        items={flattenPages(query.data)}
        getKey={(profile) => profile.userId}
        renderItem={({ item }) => <MatchCard viewer={viewer} profile={item} />}
        skeleton={<MatchSkeleton />}
        emptyState={
          hasFilters ? <NoResultsState onClearFilters={onClearFilters} /> : <EmptyAreaState />
        }
        initialNumToRender={3}
        scrollResetKey={JSON.stringify(filters)}
      />
    </>
  );
}
