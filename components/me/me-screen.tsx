import { useScrollToTop } from '@react-navigation/native';
import { useRouter } from 'expo-router';
import { useRef } from 'react';
import { ScrollView } from 'react-native';

import { AccountSection } from '@/components/me/account-section';
import { DataSection } from '@/components/me/data-section';
import { OwnProfileCard } from '@/components/me/own-profile-card';
import { ExpiredMoveInNotice, PausedProfileNotice } from '@/components/me/profile-notices';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { NotificationSettingsSection } from '@/components/notifications/notification-settings-section';
import { DeferredContent } from '@/components/ui/deferred-content';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { QueryBanner } from '@/components/ui/query-content';
import { Screen, useScrollProps } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { useOwnProfile, useOwnProfileQuery } from '@/hooks/account/use-own-profile';
import { usePrivacyQuery } from '@/hooks/account/use-privacy';
import { summarizePrivacy } from '@/utils/privacy';

function SettingsLinks() {
  const router = useRouter();
  const { neighborhoodLabel, radiusKm } = useOwnProfile().searchArea;
  const privacy = usePrivacyQuery().data;
  return (
    <RowGroup>
      <ListRow
        title="Location and radius"
        subtitle={`${neighborhoodLabel} · ${radiusKm} km`}
        icon="location"
        tone="accent"
        onPress={() => router.navigate('/settings/location')}
      />
      <ListRow
        title="Privacy"
        subtitle={privacy ? summarizePrivacy(privacy) : 'Choose who sees what'}
        icon="shield-checkmark"
        tone="success"
        onPress={() => router.navigate('/settings/privacy')}
      />
      <ListRow
        title="Blocked people"
        icon="ban"
        tone="person"
        onPress={() => router.navigate('/settings/blocked')}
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
        <OwnProfileCard profile={profile} />
        <PausedProfileNotice />
        <ExpiredMoveInNotice moveInTo={profile.moveInTo} />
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
