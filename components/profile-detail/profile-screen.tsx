import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProfileMenu } from '@/components/moderation/profile-menu';
import { FloatingHeader } from '@/components/profile-detail/floating-header';
import { ProfileDetails } from '@/components/profile-detail/profile-details';
import { ProfileSkeleton } from '@/components/profile-detail/profile-skeleton';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { QueryContent } from '@/components/ui/query-content';
import { Redirect } from '@/components/ui/redirect';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { CARD_GAP, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useCloseScreen } from '@/hooks/app/use-close-screen';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useProfileQuery } from '@/hooks/profiles/use-profile';

/** The scroll offset at which the name reaches the header. */
const NAME_SCROLL_OFFSET = 64;

type ProfileScreenProps = {
  userId: string;
  /** The event from which the profile was opened. A follow records it. */
  sourceEventId?: string;
};
type ProfileContentProps = ProfileScreenProps & { onBlocked: (firstName: string) => void };

function ProfileContent({ userId, sourceEventId, onBlocked }: ProfileContentProps) {
  const query = useProfileQuery(userId);
  const profile = query.data;
  const hasBanner = useIsOffline() || query.isError;
  const [isScrolled, setIsScrolled] = useState(false);

  return (
    <>
      <FloatingHeader
        title={profile?.firstName}
        isOpaque={isScrolled && profile !== undefined && !hasBanner}
        trailing={
          profile && (
            <ProfileMenu profile={profile} onBlocked={() => onBlocked(profile.firstName)} />
          )
        }
      />
      {hasBanner && <View style={styles.headerSpacer} />}
      <QueryContent query={query} skeleton={<ProfileSkeleton />}>
        {(loadedProfile) => (
          <ProfileDetails
            profile={loadedProfile}
            sourceEventId={sourceEventId}
            onScroll={({ nativeEvent }) =>
              setIsScrolled(nativeEvent.contentOffset.y > NAME_SCROLL_OFFSET)
            }
          />
        )}
      </QueryContent>
    </>
  );
}

function BlockedContent({ firstName }: { firstName: string }) {
  const closeScreen = useCloseScreen();
  const title = `${firstName} is blocked`;
  useAnnouncement(title);

  return (
    <>
      <ScreenHeader />
      <ScreenScrollView>
        <EmptyState
          icon="shield-checkmark"
          tone="success"
          title={title}
          message="You won’t see each other on Housewarm. To undo this, open Blocked people in Me."
        >
          <Button label="Done" onPress={closeScreen} />
        </EmptyState>
      </ScreenScrollView>
    </>
  );
}

export function ProfileScreen({ userId, sourceEventId }: ProfileScreenProps) {
  const [blockedName, setBlockedName] = useState<string>();
  if (useOwnProfile().userId === userId) return <Redirect name="ProfilePreview" />;

  return (
    <Screen>
      {blockedName ? (
        <BlockedContent firstName={blockedName} />
      ) : (
        <ProfileContent userId={userId} sourceEventId={sourceEventId} onBlocked={setBlockedName} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerSpacer: { height: MIN_TOUCH_SIZE + CARD_GAP },
});
