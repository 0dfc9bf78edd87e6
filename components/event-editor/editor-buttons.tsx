import { useState } from 'react';

import { CancelEventDialog } from '@/components/event-editor/cancel-event-dialog';
import { ButtonPair } from '@/components/ui/button-pair';
import type { Submission } from '@/hooks/event-editor/use-event-form';
import type { Event } from '@/types/api.generated';
import { EVENT_ACTION_LABELS } from '@/utils/events/event-labels';

type SubmissionProps = {
  pendingSubmission: Submission | null;
  onSubmit: (submission: Submission) => void;
};

export function DraftButtons({ pendingSubmission, onSubmit }: SubmissionProps) {
  return (
    <ButtonPair
      secondary={{
        label: 'Save draft',
        offlineAction: 'save',
        isLoading: pendingSubmission === 'save',
        isDisabled: pendingSubmission === 'publish',
        onPress: () => onSubmit('save'),
      }}
      primary={{
        ...EVENT_ACTION_LABELS.publish,
        isLoading: pendingSubmission === 'publish',
        isDisabled: pendingSubmission === 'save',
        onPress: () => onSubmit('publish'),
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
  onSubmit,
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
          onPress: () => onSubmit('save'),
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
