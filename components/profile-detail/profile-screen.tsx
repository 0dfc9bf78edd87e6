import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ModerationSheet, type ModerationStep } from '@/components/moderation/moderation-sheet';
import { FloatingHeader } from '@/components/profile-detail/floating-header';
import { ProfileDetails } from '@/components/profile-detail/profile-details';
import { hasGallery } from '@/components/profile-detail/profile-intro';
import { ProfileSkeleton } from '@/components/profile-detail/profile-skeleton';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { QueryContent, QueryFailure } from '@/components/ui/query-content';
import { Redirect } from '@/components/ui/redirect';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TextButton } from '@/components/ui/text-button';
import { CARD_GAP, MIN_TOUCH_SIZE } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useCloseScreen } from '@/hooks/app/use-close-screen';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useProfileQuery } from '@/hooks/profiles/use-profile';
import { isResourceUnavailable } from '@/services/api/ApiErrors';
import { getTargetTitle, type ModerationTarget } from '@/utils/moderation/moderation-target';

/** The scroll offset at which the name reaches the header. */
const NAME_SCROLL_OFFSET = 64;
/** The scroll offset at which the avatar below a gallery reaches the header. */
const GALLERY_SCROLL_OFFSET = 120;

type ProfileScreenProps = {
  userId: string;
  /** The event from which the profile was opened. A follow records it. */
  sourceEventId?: string;
};
type ProfileContentProps = ProfileScreenProps & { onBlocked: (targetTitle: string) => void };

function ProfileContent({ userId, sourceEventId, onBlocked }: ProfileContentProps) {
  const query = useProfileQuery(userId);
  const profile = query.data;
  const hasBanner = useIsOffline() || query.isError;
  const [isScrolled, setIsScrolled] = useState(false);
  const [moderationStep, setModerationStep] = useState<ModerationStep>();
  const [target, setTarget] = useState<ModerationTarget>({ userId });
  const opaqueHeaderOffset = hasGallery(profile) ? GALLERY_SCROLL_OFFSET : NAME_SCROLL_OFFSET;
  const isUnavailable = isResourceUnavailable(query.error);

  /** target keeps the name, because a block makes the profile unavailable before it is confirmed. */
  function openMenu() {
    setTarget({ userId, firstName: profile?.firstName });
    setModerationStep('options');
  }

  return (
    <>
      <FloatingHeader
        title={profile?.firstName}
        isOpaque={isScrolled && profile !== undefined && !hasBanner}
        trailing={
          (profile || isUnavailable) && (
            <IconButton icon="ellipsis-horizontal" label="More options" onPress={openMenu} />
          )
        }
      />
      {hasBanner && <View style={styles.headerSpacer} />}
      {isUnavailable ? (
        <QueryFailure query={query}>
          <TextButton label="Report or block" onPress={openMenu} />
        </QueryFailure>
      ) : (
        <QueryContent query={query} skeleton={<ProfileSkeleton />}>
          {(loadedProfile) => (
            <ProfileDetails
              profile={loadedProfile}
              sourceEventId={sourceEventId}
              isUnderStatusBar={hasGallery(loadedProfile) && !hasBanner}
              onScroll={({ nativeEvent }) =>
                setIsScrolled(nativeEvent.contentOffset.y > opaqueHeaderOffset)
              }
            />
          )}
        </QueryContent>
      )}
      {/* The sheet stays mounted when the profile becomes unavailable during a report. */}
      <ModerationSheet
        target={target}
        step={moderationStep}
        onStepChange={setModerationStep}
        onBlocked={() => onBlocked(getTargetTitle(target))}
      />
    </>
  );
}

function BlockedContent({ targetTitle }: { targetTitle: string }) {
  const closeScreen = useCloseScreen();
  const title = `${targetTitle} is blocked`;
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
        <BlockedContent targetTitle={blockedName} />
      ) : (
        <ProfileContent userId={userId} sourceEventId={sourceEventId} onBlocked={setBlockedName} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headerSpacer: { height: MIN_TOUCH_SIZE + CARD_GAP },
});
