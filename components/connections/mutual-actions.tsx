import { StyleSheet, View } from 'react-native';

import { CONTACT_ROW_HEIGHT, ContactCopyButton } from '@/components/connections/contact-text-row';
import { ConversationPreview } from '@/components/messages/conversation-preview';
import { MessageButton, MessageIconButton } from '@/components/messages/message-button';
import { Divider } from '@/components/ui/divider';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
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
        <MessageButton profile={profile} label="Say hello" variant="outlined" isCompact />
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

/** The same in one row, as high as the Follow back button that it replaces. */
export function CompactMutualActions({ profile }: { profile: Profile }) {
  if (!profile.contactText)
    return <MessageButton profile={profile} variant="outlined" isCompact style={styles.button} />;
  return (
    <Row gap="md">
      <ContactCopyButton contactText={profile.contactText} style={layoutStyles.fill} />
      <MessageIconButton profile={profile} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: CONTACT_ROW_HEIGHT },
  group: { paddingHorizontal: SPACING.lg, borderRadius: RADII.input, borderWidth: 1 },
  groupedRow: { paddingHorizontal: 0, borderWidth: 0 },
});
