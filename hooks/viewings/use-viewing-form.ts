import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useFormErrors } from '@/hooks/app/use-form-errors';
import { useSession } from '@/hooks/app/use-session';
import { useSuggestViewing } from '@/hooks/viewings/use-viewing-actions';
import type { Viewing } from '@/types/api.generated';
import { createViewingFormSchema, createViewingFormValues } from '@/utils/viewings/viewing-form';

export type ViewingForm = ReturnType<typeof useViewingForm>;

/** The form outlives its sheet, so closing the sheet loses no input. */
export function useViewingForm(userId: string, onSuggested: () => void) {
  const { serverClock } = useSession();
  const { timeZone } = useClockSettings();
  const { mutateAsync: suggestViewing, isPending } = useSuggestViewing(userId);
  const [status, setStatus] = useState<'empty' | 'open' | 'closed'>('empty');
  const form = useForm({
    resolver: zodResolver(createViewingFormSchema(timeZone, () => serverClock.getTime())),
    shouldFocusError: false,
  });
  const { submitForm, requestError } = useFormErrors(form);

  function openSheet(latestViewing: Viewing | undefined) {
    if (status === 'empty')
      form.reset(createViewingFormValues(serverClock.getTime(), timeZone, latestViewing));
    Keyboard.dismiss();
    setStatus('open');
  }

  function submitViewing() {
    submitForm(async (input) => {
      await suggestViewing(input);
      setStatus('empty');
      onSuggested();
    });
  }

  return {
    control: form.control,
    isOpen: status === 'open',
    isPending,
    requestError,
    openSheet,
    closeSheet: () => setStatus('closed'),
    submitViewing,
  };
}
