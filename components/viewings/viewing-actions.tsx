import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { Row } from '@/components/ui/layout';
import { useAddToCalendar } from '@/hooks/app/use-add-to-calendar';
import { useChangeViewingState } from '@/hooks/viewings/use-viewing-actions';
import { getViewingNoun, VIEWING_DURATION_MS } from '@/server/src/shared/viewings';
import type { CalendarEntry } from '@/services/device/Adapters';
import type { ProfileSummary, Viewing } from '@/types/api.generated';

type ViewingActionsProps = { viewing: Viewing; profile: ProfileSummary };

function createCalendarEntry(viewing: Viewing, firstName: string): CalendarEntry {
  return {
    title: `Housewarm ${getViewingNoun(viewing)} with ${firstName}`,
    location: viewing.address ?? viewing.videoUrl ?? '',
    notes: 'Check Housewarm before you go, in case plans have changed.',
    startDate: new Date(viewing.startsAt),
    endDate: new Date(Date.parse(viewing.startsAt) + VIEWING_DURATION_MS),
    timeZone: viewing.timeZone,
  };
}

function AnswerButtons({ viewing, profile }: ViewingActionsProps) {
  const {
    mutate: changeState,
    isPending,
    variables,
  } = useChangeViewingState(profile.userId, viewing.id);

  function getButtonProps(state: 'accepted' | 'declined') {
    return {
      isCompact: true,
      offlineAction: 'answer',
      isLoading: isPending && variables === state,
      isDisabled: isPending && variables !== state,
      onPress: () => changeState(state),
      style: styles.button,
    };
  }

  return (
    <Row gap="md" wraps>
      <Button label="Accept" icon="checkmark" {...getButtonProps('accepted')} />
      <Button label="Can’t make it" variant="outlined" {...getButtonProps('declined')} />
    </Row>
  );
}

function CancelButton({ viewing, profile }: ViewingActionsProps) {
  const { mutate: changeState, isPending } = useChangeViewingState(profile.userId, viewing.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const closeDialog = () => setIsDialogOpen(false);
  const noun = getViewingNoun(viewing);
  const offlineAction = `cancel this ${noun}`;

  return (
    <>
      <Button
        label="Cancel"
        aria-label={`Cancel ${noun}`}
        variant="outlined"
        isCompact
        offlineAction={offlineAction}
        onPress={() => setIsDialogOpen(true)}
        style={styles.button}
      />
      {isDialogOpen && (
        <ConfirmDialog
          icon="calendar"
          title={`Cancel this ${noun}?`}
          message={`We’ll let ${profile.firstName} know. Either of you can suggest another time.`}
          confirmButton={{
            label: 'Yes, cancel it',
            variant: 'danger',
            offlineAction,
            isLoading: isPending,
            onPress: () => changeState('cancelled', { onSettled: closeDialog }),
          }}
          cancelLabel="Keep it"
          onCancel={closeDialog}
        />
      )}
    </>
  );
}

/** The buttons of a suggested or accepted viewing that has not started. */
export function ViewingActions({ viewing, profile }: ViewingActionsProps) {
  const addToCalendar = useAddToCalendar();
  if (viewing.state === 'suggested' && viewing.suggesterId === profile.userId)
    return <AnswerButtons viewing={viewing} profile={profile} />;
  return (
    <Row gap="md" wraps>
      {viewing.state === 'accepted' && (
        <Button
          label="Add to calendar"
          icon="calendar"
          isCompact
          onPress={() => addToCalendar(createCalendarEntry(viewing, profile.firstName))}
          style={styles.wideButton}
        />
      )}
      <CancelButton viewing={viewing} profile={profile} />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, maxWidth: '100%' },
  wideButton: { flexGrow: 3, maxWidth: '100%' },
});
