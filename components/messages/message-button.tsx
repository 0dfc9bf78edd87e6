import { Button, type ButtonProps } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useConversation } from '@/hooks/messages/use-conversations';
import type { Profile } from '@/types/api.generated';

type MessageButtonProps = Partial<Omit<ButtonProps, 'onPress'>> & {
  profile: Pick<Profile, 'userId' | 'firstName' | 'isMutual'>;
};

/** Renders nothing unless the follow is mutual or there is an earlier conversation to read. */
export function MessageButton({ profile, label = 'Message', ...buttonProps }: MessageButtonProps) {
  const { userId, firstName, isMutual } = profile;
  const navigation = useStackNavigation();
  const conversation = useConversation(userId);
  if (!isMutual && !conversation) return null;
  const visibleLabel = isMutual ? label : 'Messages';
  return (
    <Button
      label={visibleLabel}
      aria-label={`${visibleLabel}, ${firstName}`}
      icon="chatbubble-ellipses-outline"
      onPress={() => navigation.navigate('Conversation', { userId })}
      {...buttonProps}
    />
  );
}

/** For a mutual follow in a narrow row. */
export function MessageIconButton({ profile }: Pick<MessageButtonProps, 'profile'>) {
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon="chatbubble-ellipses-outline"
      label={`Message, ${profile.firstName}`}
      onPress={() => navigation.navigate('Conversation', { userId: profile.userId })}
    />
  );
}
