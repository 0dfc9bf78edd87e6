import { StyleSheet, View } from 'react-native';

import { ListingLimitNotice } from '@/components/discover/listing-limit-notice';
import { MatchCard } from '@/components/discover/match-card';
import { MatchSkeleton } from '@/components/discover/match-skeleton';
import { JoinEventButton, WidenRadiusButton } from '@/components/location/empty-state-buttons';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconFact } from '@/components/ui/icon-fact';
import { PagedList } from '@/components/ui/paged-list';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { flattenPages } from '@/hooks/app/query-options';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { type ProfileFilters, useRankedProfilesQuery } from '@/hooks/discover/use-ranked-profiles';
import type { HiddenProfiles } from '@/types/api.generated';
import { describeHiddenProfiles, summarizeHiddenProfiles } from '@/utils/discover/hidden-profiles';
import { listDealbreakerLabels } from '@/utils/profiles/dealbreaker-labels';

function EmptyAreaState() {
  const navigation = useStackNavigation();
  const hasDealbreakers = listDealbreakerLabels(useOwnProfile()).length > 0;
  return (
    <EmptyState title="No one in your area yet." message="Widen your radius or join an event">
      <WidenRadiusButton />
      <JoinEventButton />
      {hasDealbreakers && (
        <TextButton
          label="Review my dealbreakers"
          onPress={() => navigation.navigate('Dealbreakers')}
        />
      )}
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

function AllHiddenState({
  hiddenProfiles,
  onShow,
}: {
  hiddenProfiles: HiddenProfiles;
  onShow: () => void;
}) {
  return (
    <EmptyState
      icon="eye-off"
      title="No one quite fits yet"
      message={describeHiddenProfiles(hiddenProfiles)}
    >
      <Button label="Show them anyway" onPress={onShow} />
      <JoinEventButton />
    </EmptyState>
  );
}

function HiddenProfilesSummary({ hiddenProfiles }: { hiddenProfiles: HiddenProfiles }) {
  return (
    <View style={styles.summary}>
      <IconFact icon="eye-off-outline" label={summarizeHiddenProfiles(hiddenProfiles)} />
    </View>
  );
}

type MatchListProps = {
  filters: ProfileFilters;
  onClearFilters: () => void;
  onShowHiddenProfiles: () => void;
};

export function MatchList({ filters, onClearFilters, onShowHiddenProfiles }: MatchListProps) {
  const viewer = useOwnProfile();
  const query = useRankedProfilesQuery(filters);
  const hasFilters = Object.values(filters).some(Boolean);
  const profiles = flattenPages(query.data);
  const hiddenProfiles = query.data?.pages[0]?.hiddenProfiles;

  function renderEmptyState() {
    if (hiddenProfiles?.count)
      return <AllHiddenState hiddenProfiles={hiddenProfiles} onShow={onShowHiddenProfiles} />;
    return hasFilters ? <NoResultsState onClearFilters={onClearFilters} /> : <EmptyAreaState />;
  }

  return (
    <>
      <ListingLimitNotice query={query} />
      <PagedList
        query={query}
        items={profiles}
        getKey={(profile) => profile.userId}
        renderItem={({ item }) => <MatchCard viewer={viewer} profile={item} />}
        skeleton={<MatchSkeleton />}
        emptyState={renderEmptyState()}
        ListHeaderComponent={
          hiddenProfiles && profiles.length > 0 ? (
            <HiddenProfilesSummary hiddenProfiles={hiddenProfiles} />
          ) : null
        }
        initialNumToRender={3}
        scrollResetKey={JSON.stringify(filters)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  summary: { marginBottom: -SPACING.xs, paddingHorizontal: SPACING.xs },
});
