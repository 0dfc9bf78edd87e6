import { Notice } from '@/components/ui/notice';
import { TextButton } from '@/components/ui/text-button';
import { useToday } from '@/hooks/app/use-current-time';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import {
  useChangePrivacy,
  usePrivacyQuery,
  useUnsavedPrivacyChanges,
} from '@/hooks/privacy/use-privacy';

export function PausedProfileNotice() {
  const privacy = usePrivacyQuery().data;
  const changePrivacy = useChangePrivacy();
  const isResuming = useUnsavedPrivacyChanges()?.isPaused === false;
  if (!privacy?.isPaused) return null;
  return (
    <Notice
      tone="person"
      icon="pause-circle"
      title="Your profile is paused"
      message="You’re not in Discover or on the map."
      trailing={
        <TextButton
          label={isResuming ? 'Resuming…' : 'Resume'}
          isDisabled={isResuming}
          color="personAccent"
          offlineAction="resume your profile"
          onPress={() => changePrivacy({ isPaused: false })}
        />
      }
    />
  );
}

export function ExpiredMoveInNotice({ moveInTo }: { moveInTo: string }) {
  const navigation = useStackNavigation();
  const today = useToday();
  if (moveInTo >= today) return null;
  return (
    <Notice
      tone="accent"
      icon="calendar"
      title="Your move-in dates have passed"
      message="New dates improve your matches."
      trailing={
        <TextButton
          label="Update"
          aria-label="Update move-in dates"
          color="onAccentContainer"
          offlineAction="update your dates"
          onPress={() => navigation.navigate('EditProfile', { section: 'housing' })}
        />
      }
    />
  );
}
