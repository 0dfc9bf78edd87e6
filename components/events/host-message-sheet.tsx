import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useHostMessageForm } from '@/hooks/events/use-host-message-form';
import { MAX_HOST_MESSAGE_COUNT } from '@/server/src/shared/event-limits';
import { TEXT_LENGTHS } from '@/server/src/shared/limits';
import type { Event } from '@/types/api.generated';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';
import { formatCount } from '@/utils/text/format-number';
import { formatTextLength } from '@/utils/text/text-length';

const { label: TITLE, offlineAction: OFFLINE_ACTION } = EVENT_ACTION_LABELS.messageGuests;

function describeRecipients({ confirmedCount, waitlistCount }: Event): string {
  if (confirmedCount === 0)
    return 'No one is going yet. Guests will see this on the event once they have a seat.';
  const waitlistText = waitlistCount > 0 ? ' The waitlist doesn’t.' : '';
  return `Everyone with a seat gets a notification and an email.${waitlistText}`;
}

export function HostMessageSheet({ event, onClose }: { event: Event; onClose: () => void }) {
  const form = useHostMessageForm(event, onClose);
  // On a small phone, only the text field fits between the sheet's title and the keyboard.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const remainingCount = MAX_HOST_MESSAGE_COUNT - (event.hostMessages?.length ?? 0);
  const lengthHint = formatTextLength(form.text, TEXT_LENGTHS.hostMessage.max);

  if (remainingCount === 0 && !form.isSending)
    return (
      <BottomSheet
        title={TITLE}
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <Notice
          tone="accent"
          icon="megaphone"
          title={`You’ve sent all ${MAX_HOST_MESSAGE_COUNT} messages`}
          message="Guests are still told if you change the time or venue, or cancel."
        />
      </BottomSheet>
    );

  return (
    <BottomSheet
      title={TITLE}
      isSaving={form.isSending}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={form.requestError} />
          <Button
            label="Send to guests"
            icon="paper-plane"
            offlineAction={OFFLINE_ACTION}
            isLoading={form.isSending}
            onPress={form.submitMessage}
          />
        </>
      }
    >
      {!isKeyboardVisible && <Text color="textSecondary">{describeRecipients(event)}</Text>}
      <TextField
        label="Your message"
        hint={`${formatCount(remainingCount, 'message')} left · ${lengthHint}`}
        placeholder="We’re downstairs, past the bar."
        error={form.textError}
        value={form.text}
        onChangeText={form.changeText}
        multiline
        style={styles.input}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 108, maxHeight: 150 },
});
