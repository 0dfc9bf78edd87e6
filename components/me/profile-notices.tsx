import { useRouter } from 'expo-router';

import { Notice } from '@/components/ui/notice';
import { TextButton } from '@/components/ui/text-button';
import { useChangePrivacy, usePrivacyQuery } from '@/hooks/account/use-privacy';
import { useToday } from '@/hooks/app/use-current-time';

export function PausedProfileNotice() {
  const privacy = usePrivacyQuery().data;
  const changePrivacy = useChangePrivacy();
  if (!privacy?.isPaused) return null;
  return (
    <Notice
      tone="person"
      icon="pause-circle"
      title="Your profile is paused"
      message="You’re not in Discover or on the map."
      trailing={
        <TextButton
          label="Resume"
          color="personAccent"
          offlineAction="resume your profile"
          onPress={() => changePrivacy({ isPaused: false })}
        />
      }
    />
  );
}

export function ExpiredMoveInNotice({ moveInTo }: { moveInTo: string }) {
  const router = useRouter();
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
          onPress={() => router.navigate('/settings/profile?section=housing')}
        />
      }
    />
  );
}
