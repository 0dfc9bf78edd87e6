import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Control, useForm, useFormState } from 'react-hook-form';

import { useServerTime } from '@/hooks/app/use-current-time';
import { useFormErrors } from '@/hooks/app/use-form-errors';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useSaveEvent } from '@/hooks/event-editor/use-save-event';
import { usePublishEvent } from '@/hooks/events/use-event-lifecycle';
import { MINUTE_MS } from '@/server/src/shared/durations';
import type { Event } from '@/types/api.generated';
import { createEventFormSchema } from '@/utils/event-editor/event-form-schema';
import type { EventFields, EventFormValues } from '@/utils/event-editor/event-form-values';

export type EventFormControl = Control<EventFormValues, unknown, EventFields>;

export type EventFormOptions = {
  /** Undefined for a new event. */
  event?: Event;
  initialValues: EventFormValues;
  /** Called once the event is saved or cancelled. It must close the screen. */
  onFinished: (event: Event) => void;
};

export type Submission = 'save' | 'publish';

export function useEventForm({ event, initialValues, onFinished }: EventFormOptions) {
  const showToast = useShowToast();
  const now = useServerTime(MINUTE_MS);
  const { savedEvent, saveEvent } = useSaveEvent(event);
  const { mutateAsync: publishEvent } = usePublishEvent();
  const [submission, setSubmission] = useState<Submission | null>(null);
  const [finishedEvent, setFinishedEvent] = useState<Event | null>(null);
  const form = useForm<EventFormValues, unknown, EventFields>({
    resolver: zodResolver(createEventFormSchema(now, savedEvent, event?.confirmedCount)),
    defaultValues: initialValues,
    shouldFocusError: false,
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { scrollRef, getSectionRef, submitForm, requestError } = useFormErrors(form);

  // The screen can close only after a render in which hasUnsavedChanges is false.
  const reportFinished = useEffectEvent(onFinished);
  useEffect(() => {
    if (finishedEvent) reportFinished(finishedEvent);
  }, [finishedEvent]);

  function submitEvent(nextSubmission: Submission) {
    const submittedValues = form.getValues();
    setSubmission(nextSubmission);
    submitForm(async (fields) => {
      const storedEvent = await saveEvent(fields);
      form.resetDefaultValues(submittedValues);
      if (nextSubmission === 'publish') return setFinishedEvent(await publishEvent(storedEvent.id));
      showToast(storedEvent.status === 'draft' ? 'Draft saved.' : 'Changes saved.');
      setFinishedEvent(storedEvent);
    });
  }

  return {
    control: form.control,
    scrollRef,
    getSectionRef,
    requestError,
    pendingSubmission: isSubmitting ? submission : null,
    hasUnsavedChanges: isDirty && !finishedEvent,
    submitEvent,
    finishEditing: setFinishedEvent,
    focusField: form.setFocus,
  };
}
