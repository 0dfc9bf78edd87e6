import { Text } from '@/components/ui/text';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { getAttendeeCode } from '@/utils/live-event/attendee-code';

export function AttendeeCodeText() {
  const { userId } = useOwnProfile();
  return (
    <Text variant="smallLabel" color="onAccentContainer" align="center" maxFontSizeMultiplier={1.3}>
      {`Your code is ${getAttendeeCode(userId)}`}
    </Text>
  );
}
