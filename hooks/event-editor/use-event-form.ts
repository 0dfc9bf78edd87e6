import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Control, useForm, useFormState } from 'react-hook-form';

import { useServerTime } from '@/hooks/app/use-current-time';
import { useFormErrors } from '@/hooks/app/use-form-errors';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { type SaveOptions, useSaveEvent } from '@/hooks/event-editor/use-save-event';
import type { UnsentEvent } from '@/hooks/event-editor/use-unsent-event';
import { usePublishEvent } from '@/hooks/events/use-event-lifecycle';
import { MINUTE_MS } from '@/server/src/shared/durations';
import { ApiError } from '@/services/api/ApiErrors';
import type { Event } from '@/types/api.generated';
import { createEventFormSchema } from '@/utils/event-editor/event-form-schema';
import type { EventFields, EventFormValues } from '@/utils/event-editor/event-form-values';

export type EventFormControl = Control<EventFormValues, unknown, EventFields>;

type EditedEvent =
  { event: Event; unsentEvent?: undefined } | { event?: undefined; unsentEvent: UnsentEvent };

export type EventFormOptions = EditedEvent & {
  initialValues: EventFormValues;
  /** Called once the event is saved or cancelled. It must close the screen. */
  onFinished: (event: Event) => void;
};

export type Submission = 'save' | 'publish';

type Confirmation =
  { kind: 'publish'; fields: EventFields; timeZone: string } | { kind: 'checkInReset' };

export function useEventForm({ event, unsentEvent, initialValues, onFinished }: EventFormOptions) {
  const showToast = useShowToast();
  const now = useServerTime(MINUTE_MS);
  const { savedEvent, saveEvent } = useSaveEvent(unsentEvent ? unsentEvent.id : event.id, event);
  const { mutateAsync: publishEvent } = usePublishEvent();
  const [submission, setSubmission] = useState<Submission | null>(null);
  const [confirmation, setConfirmation] = useState<Confirmation | null>(null);
  const [finishedEvent, setFinishedEvent] = useState<Event | null>(null);
  const form = useForm<EventFormValues, unknown, EventFields>({
    resolver: zodResolver(createEventFormSchema(now, savedEvent, event?.confirmedCount)),
    defaultValues: unsentEvent?.restoredValues ?? initialValues,
    shouldFocusError: false,
  });
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const { scrollRef, getSectionRef, submitForm, requestError } = useFormErrors(form);
  const isRestored = unsentEvent?.restoredValues !== undefined;

  useEffect(() => {
    if (!unsentEvent || savedEvent) return;
    return form.subscribe({
      formState: { values: true },
      callback: ({ values }) => unsentEvent.storeValues(values),
    });
  }, [form, unsentEvent, savedEvent]);

  // The screen can close only after a render in which hasUnsavedChanges is false.
  const reportFinished = useEffectEvent(onFinished);
  useEffect(() => {
    if (finishedEvent) reportFinished(finishedEvent);
  }, [finishedEvent]);

  function confirmPublication() {
    setSubmission('publish');
    submitForm((fields) => {
      setConfirmation({ kind: 'publish', fields, timeZone: form.getValues('pin.timeZone') });
      return Promise.resolve();
    });
  }

  async function sendEvent(nextSubmission: Submission, fields: EventFields, options?: SaveOptions) {
    const storedEvent = await saveEvent({ fields, ...options });
    form.resetDefaultValues(form.getValues());
    unsentEvent?.removeValues();
    if (nextSubmission === 'publish') return setFinishedEvent(await publishEvent(storedEvent.id));
    showToast(storedEvent.status === 'draft' ? 'Draft saved.' : 'Changes saved.');
    setFinishedEvent(storedEvent);
  }

  function submitEvent(nextSubmission: Submission, options?: SaveOptions) {
    setConfirmation(null);
    setSubmission(nextSubmission);
    submitForm((fields) =>
      sendEvent(nextSubmission, fields, options).catch((error: unknown) => {
        if (!(error instanceof ApiError && error.code === 'CHECK_IN_RESET_UNCONFIRMED'))
          throw error;
        setConfirmation({ kind: 'checkInReset' });
      }),
    );
  }

  return {
    control: form.control,
    scrollRef,
    getSectionRef,
    requestError,
    pendingSubmission: isSubmitting ? submission : null,
    hasUnsavedChanges: (isDirty || (isRestored && !savedEvent)) && !finishedEvent,
    isRestored,
    confirmation,
    closeConfirmation: () => setConfirmation(null),
    confirmPublication,
    submitEvent,
    finishEditing: setFinishedEvent,
    focusField: form.setFocus,
  };
}
