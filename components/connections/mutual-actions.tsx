import { StyleSheet, View } from 'react-native';

import { CONTACT_ROW_HEIGHT, ContactCopyButton } from '@/components/connections/contact-text-row';
import { ConversationPreview } from '@/components/messages/conversation-preview';
import { MessageButton } from '@/components/messages/message-button';
import { Divider } from '@/components/ui/divider';
import { Column } from '@/components/ui/layout';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import { useConversation } from '@/hooks/messages/use-conversations';
import type { Profile } from '@/types/api.generated';

/** The ways to reach a mutual follow: the conversation, and any contactText. */
export function MutualActions({ profile }: { profile: Profile }) {
  const { colors } = useTheme();
  const conversation = useConversation(profile.userId);
  const { contactText } = profile;

  if (!conversation) {
    return (
      <Column gap="md">
        <MessageButton
          profile={profile}
          label="Say hello"
          variant="outlined"
          isCompact
          style={styles.button}
        />
        {contactText ? <ContactCopyButton contactText={contactText} /> : null}
      </Column>
    );
  }
  return (
    <View style={[styles.group, { backgroundColor: colors.surface, borderColor: colors.border }]}>
      <ConversationPreview conversation={conversation} />
      {contactText ? (
        <>
          <Divider />
          <ContactCopyButton contactText={contactText} style={styles.groupedRow} />
        </>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: CONTACT_ROW_HEIGHT },
  group: { paddingHorizontal: SPACING.lg, borderRadius: RADII.input, borderWidth: 1 },
  groupedRow: { paddingHorizontal: 0, borderWidth: 0 },
});
