import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { CARD_GAP, SCREEN_INSET } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import type { Profile } from '@/types/api.generated';

function listStarters(viewer: Pick<Profile, 'role'>, { role, firstName }: Profile): string[] {
  if (role === 'holder') return [`Hi ${firstName}!`, 'Is the room still open?'];
  const question = viewer.role === 'holder' ? 'Want to see the room?' : 'Want to look together?';
  return [`Hi ${firstName}!`, question];
}

type ConversationStartersProps = { profile: Profile; onSelect: (text: string) => void };

/** First lines for an empty conversation. */
export function ConversationStarters({ profile, onSelect }: ConversationStartersProps) {
  const starters = listStarters(useOwnProfile(), profile);
  return (
    <Column gap="md" align="flex-end" style={styles.starters}>
      <Text variant="footnote" color="textSecondary">
        No messages yet. Start with…
      </Text>
      {starters.map((text) => (
        <Button
          key={text}
          label={text}
          variant="outlined"
          isCompact
          onPress={() => onSelect(`${text} `)}
        />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  starters: { paddingHorizontal: SCREEN_INSET, paddingBottom: CARD_GAP },
});
