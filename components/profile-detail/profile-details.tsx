import { type ScrollViewProps, StyleSheet } from 'react-native';

import { ContactTextInvitation } from '@/components/connections/contact-text-invitation';
import { ContactTextRow } from '@/components/connections/contact-text-row';
import { FollowButton } from '@/components/connections/follow-button';
import { MessageButton } from '@/components/messages/message-button';
import { NoteCard } from '@/components/notes/note-card';
import { HousingCard } from '@/components/profile-detail/housing-card';
import { hasGallery, ProfileIntro } from '@/components/profile-detail/profile-intro';
import { ScoreBreakdown } from '@/components/profile-detail/score-breakdown';
import { DeferredContent } from '@/components/ui/deferred-content';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { ScreenFooter, ScreenScrollView, useTopInset } from '@/components/ui/screen';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { calculateCompatibilityScore } from '@/server/src/shared/compatibility-score';
import { findConflicts } from '@/server/src/shared/conflicts';
import type { Profile } from '@/types/api.generated';
import { explainConflict } from '@/utils/profiles/conflict-explanations';
import { CONFLICT_LABELS } from '@/utils/profiles/profile-labels';

type ProfileDetailsProps = Pick<ScrollViewProps, 'onScroll'> & {
  profile: Profile;
  sourceEventId?: string;
  isUnderStatusBar: boolean;
};

export function ProfileDetails({
  profile,
  sourceEventId,
  isUnderStatusBar,
  onScroll,
}: ProfileDetailsProps) {
  const viewer = useOwnProfile();
  const topInset = useTopInset();
  const breakdown = <ScoreBreakdown viewer={viewer} profile={profile} />;
  return (
    <>
      <ScreenScrollView
        onScroll={onScroll}
        scrollEventThrottle={16}
        style={isUnderStatusBar && { marginTop: -topInset }}
      >
        <ProfileIntro
          profile={profile}
          score={calculateCompatibilityScore(viewer, profile)}
          isUnderStatusBar={isUnderStatusBar}
        />
        <HousingCard profile={profile} />
        {profile.isMutual && <ContactTextRow profile={profile} />}
        {findConflicts(viewer, profile).map((conflict) => (
          <Notice
            key={conflict}
            tone="danger"
            icon="alert-circle"
            title={CONFLICT_LABELS[conflict]}
            message={explainConflict(conflict, viewer, profile)}
          />
        ))}
        {/* A gallery pushes the breakdown below the fold. */}
        {hasGallery(profile) ? <DeferredContent>{breakdown}</DeferredContent> : breakdown}
        <DeferredContent>
          <NoteCard profile={profile} />
        </DeferredContent>
      </ScreenScrollView>
      <ScreenFooter>
        <Row gap="md" wraps>
          <FollowButton profile={profile} sourceEventId={sourceEventId} style={styles.follow} />
          <MessageButton profile={profile} style={styles.message} />
        </Row>
      </ScreenFooter>
      {profile.isMutual && <ContactTextInvitation subjectName={profile.firstName} />}
    </>
  );
}

const styles = StyleSheet.create({
  follow: { flexGrow: 1, maxWidth: '100%' },
  message: { flexGrow: 4, maxWidth: '100%' },
});
