import { useState } from 'react';

import { CancelEventDialog } from '@/components/event-editor/cancel-event-dialog';
import { ButtonPair } from '@/components/ui/button-pair';
import type { Submission } from '@/hooks/event-editor/use-event-form';
import type { Event } from '@/types/api.generated';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';

type SubmissionProps = {
  pendingSubmission: Submission | null;
  onSave: () => void;
};

export function DraftButtons({
  pendingSubmission,
  onSave,
  onPublish,
}: SubmissionProps & { onPublish: () => void }) {
  return (
    <ButtonPair
      secondary={{
        label: 'Save draft',
        offlineAction: 'save',
        isLoading: pendingSubmission === 'save',
        isDisabled: pendingSubmission === 'publish',
        onPress: onSave,
      }}
      primary={{
        ...EVENT_ACTION_LABELS.publish,
        isLoading: pendingSubmission === 'publish',
        isDisabled: pendingSubmission === 'save',
        onPress: onPublish,
      }}
    />
  );
}

type PublishedButtonsProps = SubmissionProps & {
  event: Event;
  onCancelled: (event: Event) => void;
};

export function PublishedButtons({
  event,
  pendingSubmission,
  onSave,
  onCancelled,
}: PublishedButtonsProps) {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <ButtonPair
        secondary={{
          label: 'Cancel event',
          variant: 'dangerOutlined',
          offlineAction: 'cancel this event',
          isDisabled: pendingSubmission !== null,
          onPress: () => setIsDialogOpen(true),
        }}
        primary={{
          label: 'Save changes',
          icon: 'checkmark',
          offlineAction: 'save',
          isLoading: pendingSubmission !== null,
          onPress: onSave,
        }}
      />
      {isDialogOpen && (
        <CancelEventDialog
          event={event}
          onCancelled={onCancelled}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
