import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView } from 'react-native';

import { AccountSection } from '@/components/me/account-section';
import { DataSection } from '@/components/me/data-section';
import { OwnProfileCard } from '@/components/me/own-profile-card';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { NotificationSettingsSection } from '@/components/notifications/notification-settings-section';
import { RoomLink } from '@/components/room-editor/room-link';
import { SearchStatusCard } from '@/components/search-status/search-status-card';
import { DeferredContent } from '@/components/ui/deferred-content';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { QueryBanner } from '@/components/ui/query-content';
import { Screen, useScrollProps } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useOwnProfile, useOwnProfileQuery } from '@/hooks/account/use-own-profile';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { usePrivacyQuery, useUnsavedPrivacyChanges } from '@/hooks/privacy/use-privacy';
import { summarizePrivacy } from '@/utils/privacy/privacy';
import { summarizeDealbreakers } from '@/utils/profiles/dealbreaker-labels';

function SettingsLinks() {
  const navigation = useStackNavigation();
  const profile = useOwnProfile();
  const { neighborhoodLabel, radiusKm } = profile.searchArea;
  const isHolder = profile.role === 'holder';
  const privacy = usePrivacyQuery().data;
  const privacySummary = privacy ? summarizePrivacy(privacy) : 'Choose who sees what';
  const unsavedChanges = useUnsavedPrivacyChanges();
  return (
    <RowGroup>
      {isHolder && <RoomLink />}
      <ListRow
        title="Dealbreakers"
        subtitle={summarizeDealbreakers(profile)}
        icon="hand-left"
        tone="event"
        onPress={() => navigation.navigate('Dealbreakers')}
      />
      <ListRow
        title="Location and radius"
        subtitle={`${neighborhoodLabel} · ${radiusKm} km`}
        icon="location"
        tone="accent"
        onPress={() => navigation.navigate('EditLocation')}
      />
      <ListRow
        title="Privacy"
        subtitle={unsavedChanges ? 'Your last change isn’t saved yet' : privacySummary}
        icon="shield-checkmark"
        tone="success"
        onPress={() => navigation.navigate('Privacy')}
      />
      <ListRow
        title="Blocked people"
        icon="ban"
        tone="person"
        onPress={() => navigation.navigate('BlockedProfiles')}
      />
    </RowGroup>
  );
}

export function MeScreen() {
  const profile = useOwnProfile();
  const profileQuery = useOwnProfileQuery();
  const scrollProps = useScrollProps();
  const scrollRef = useRef<ScrollView>(null);
  useScrollToTop(scrollRef);

  return (
    <Screen>
      <TabHeader title="Me">
        <NotificationBell />
      </TabHeader>
      <QueryBanner query={profileQuery} />
      <ScrollView ref={scrollRef} {...scrollProps}>
        <SearchStatusCard />
        <OwnProfileCard profile={profile} />
        <SettingsLinks />
        <NotificationSettingsSection />
        <DeferredContent>
          <DataSection />
          <AccountSection />
        </DeferredContent>
      </ScrollView>
    </Screen>
  );
}
