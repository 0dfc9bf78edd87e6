import type { ScrollViewProps } from 'react-native';

import { ContactTextInvitation } from '@/components/connections/contact-text-invitation';
import { ContactTextRow } from '@/components/connections/contact-text-row';
import { FollowButton } from '@/components/connections/follow-button';
import { NoteCard } from '@/components/notes/note-card';
import { HousingSummary } from '@/components/profile-detail/housing-summary';
import { ProfileIntro } from '@/components/profile-detail/profile-intro';
import { ScoreBreakdown } from '@/components/profile-detail/score-breakdown';
import { DeferredContent } from '@/components/ui/deferred-content';
import { Notice } from '@/components/ui/notice';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { calculateCompatibilityScore } from '@/server/src/shared/compatibility-score';
import { findConflicts } from '@/server/src/shared/conflicts';
import type { Profile } from '@/types/api.generated';
import { explainConflict } from '@/utils/profiles/conflict-explanations';
import { CONFLICT_LABELS } from '@/utils/profiles/profile-labels';

type ProfileDetailsProps = Pick<ScrollViewProps, 'onScroll'> & {
  profile: Profile;
  sourceEventId?: string;
};

export function ProfileDetails({ profile, sourceEventId, onScroll }: ProfileDetailsProps) {
  const viewer = useOwnProfile();
  return (
    <>
      <ScreenScrollView onScroll={onScroll} scrollEventThrottle={16}>
        <ProfileIntro profile={profile} score={calculateCompatibilityScore(viewer, profile)} />
        {profile.isMutual && <ContactTextRow profile={profile} />}
        <HousingSummary profile={profile} />
        {findConflicts(viewer, profile).map((conflict) => (
          <Notice
            key={conflict}
            tone="danger"
            icon="alert-circle"
            title={CONFLICT_LABELS[conflict]}
            message={explainConflict(conflict, viewer, profile)}
          />
        ))}
        <ScoreBreakdown viewer={viewer} profile={profile} />
        <DeferredContent>
          <NoteCard profile={profile} />
        </DeferredContent>
      </ScreenScrollView>
      <ScreenFooter>
        <FollowButton profile={profile} sourceEventId={sourceEventId} />
      </ScreenFooter>
      {profile.isMutual && <ContactTextInvitation subjectName={profile.firstName} />}
    </>
  );
}
