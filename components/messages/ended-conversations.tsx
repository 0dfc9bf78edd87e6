import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { ModerationSheet, type ModerationStep } from '@/components/moderation/moderation-sheet';
import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, layoutStyles } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { useConversationList } from '@/hooks/messages/use-conversations';

export const ENDED_CONVERSATION_TITLE = 'This conversation has ended';

function EndedConversationRow({ conversationId }: { conversationId: string }) {
  const [step, setStep] = useState<ModerationStep>();
  return (
    <Card style={styles.card}>
      <IconTile icon="chatbubble-outline" tone="neutral" />
      <Text color="textSecondary" style={layoutStyles.fill}>
        {ENDED_CONVERSATION_TITLE}
      </Text>
      <TextButton label="Report" offlineAction="send a report" onPress={() => setStep('report')} />
      <ModerationSheet target={{ userId: conversationId }} step={step} onStepChange={setStep} />
    </Card>
  );
}

export function EndedConversations() {
  const endedConversations = useConversationList((data) => data.endedConversations) ?? [];
  if (endedConversations.length === 0) return null;
  return (
    <Column gap="lg">
      {endedConversations.map(({ id }) => (
        <EndedConversationRow key={id} conversationId={id} />
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
