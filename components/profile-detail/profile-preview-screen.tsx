import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContactTextRow } from '@/components/connections/contact-text-row';
import { CategoryRow } from '@/components/profile-detail/category-row';
import { HousingCard } from '@/components/profile-detail/housing-card';
import { ProfileIntro } from '@/components/profile-detail/profile-intro';
import { ProfileSkeleton } from '@/components/profile-detail/profile-skeleton';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Notice } from '@/components/ui/notice';
import { QueryContent } from '@/components/ui/query-content';
import { Screen, ScreenScrollView, ScreenSubheader } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { usePrivacyQuery } from '@/hooks/privacy/use-privacy';
import { SCORE_CATEGORIES, type ScoreCategory } from '@/server/src/shared/compatibility-score';
import type { VisibleProfileFields } from '@/server/src/shared/profile-fields';
import { type Audience, redactProfile } from '@/server/src/shared/redaction';
import type { Privacy } from '@/types/api.generated';
import { createCategoryChart } from '@/utils/profile-detail/category-chart';
import { describeCategoryValue, HALF_WEIGHT_PHRASE } from '@/utils/profile-detail/category-phrases';
import { PRIVATE_LABEL } from '@/utils/profiles/profile-labels';

const AUDIENCE_OPTIONS = [
  { value: 'everyone', label: 'Everyone', icon: 'globe-outline' },
  { value: 'mutual', label: 'Mutual follows', icon: 'people' },
] as const;

function HabitRow({
  category,
  profile,
}: {
  category: ScoreCategory;
  profile: VisibleProfileFields;
}) {
  const value = describeCategoryValue(category, profile);
  const chart = createCategoryChart(category, profile);
  const rowProps = { category, accessibleDescription: value ?? PRIVATE_LABEL };

  // Only a step chart conveys a value without a second profile beside it.
  if (value && chart.kind !== 'steps')
    return <CategoryRow {...rowProps} chart={{ kind: 'labels', profileLabel: value }} />;
  return <CategoryRow {...rowProps} chart={chart} phrase={value ?? HALF_WEIGHT_PHRASE} />;
}

function HabitsCard({ profile }: { profile: VisibleProfileFields }) {
  return (
    <Card style={styles.habits}>
      <Text role="heading" variant="title3">
        How you live
      </Text>
      <View role="list">
        {SCORE_CATEGORIES.map((category) => (
          <HabitRow key={category} category={category} profile={profile} />
        ))}
      </View>
    </Card>
  );
}

function ProfilePreview({ privacy, audience }: { privacy: Privacy; audience: Audience }) {
  const navigation = useStackNavigation();
  const ownProfile = useOwnProfile();
  const isMutual = audience === 'mutual';
  const isOnMap = privacy.showOnMap && !privacy.isPaused;
  const profile = {
    ...redactProfile(ownProfile, privacy.fieldVisibility, audience),
    userId: ownProfile.userId,
    searchStatus: ownProfile.searchStatus,
    neighborhoodLabel: isOnMap ? ownProfile.searchArea.neighborhoodLabel : undefined,
    contactText: isMutual ? privacy.contactText : undefined,
    isMutual,
  };

  return (
    <ScreenScrollView>
      {privacy.isPaused && (
        <Notice
          tone="accent"
          icon="pause-circle"
          title={
            ownProfile.searchStatus === 'found'
              ? 'Your profile is no longer listed'
              : 'Your profile is paused'
          }
          message="It isn’t in Discover or on the map. Your connections and people you meet at events can still open it."
        />
      )}
      <ProfileIntro profile={profile} />
      <HousingCard profile={profile} />
      {isMutual && <ContactTextRow profile={profile} />}
      <HabitsCard profile={profile} />
      <Button
        label="Change who sees what"
        icon="shield-checkmark-outline"
        variant="outlined"
        onPress={() => navigation.popTo('Privacy')}
      />
    </ScreenScrollView>
  );
}

export function ProfilePreviewScreen() {
  const privacyQuery = usePrivacyQuery();
  const [audience, setAudience] = useState<Audience>('everyone');

  return (
    <Screen>
      <ScreenHeader title="Profile preview" />
      <ScreenSubheader>
        <SegmentedControl
          label="Show my profile as seen by"
          options={AUDIENCE_OPTIONS}
          value={audience}
          onChange={setAudience}
        />
      </ScreenSubheader>
      <QueryContent query={privacyQuery} skeleton={<ProfileSkeleton />}>
        {(privacy) => <ProfilePreview privacy={privacy} audience={audience} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  habits: { gap: SPACING.xs, paddingVertical: SPACING.lg },
});
