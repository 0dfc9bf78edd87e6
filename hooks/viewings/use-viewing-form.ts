import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useFormErrors } from '@/hooks/app/use-form-errors';
import { useSession } from '@/hooks/app/use-session';
import { useStoredDraft } from '@/hooks/app/use-stored-draft';
import { useSuggestViewing } from '@/hooks/viewings/use-viewing-actions';
import type { Viewing } from '@/types/api.generated';
import { createViewingFormSchema, createViewingFormValues } from '@/utils/viewings/viewing-form';

export type ViewingForm = ReturnType<typeof useViewingForm>;

/** The input is a stored draft, so closing the sheet or the app loses nothing. */
export function useViewingForm(userId: string, onSuggested: () => void) {
  const { serverClock } = useSession();
  const { timeZone } = useClockSettings();
  const { mutateAsync: suggestViewing, isPending } = useSuggestViewing(userId);
  const schema = createViewingFormSchema(timeZone, () => serverClock.getTime());
  const draft = useStoredDraft(`viewing/${userId}`, schema.in);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: draft.initialValue,
    shouldFocusError: false,
  });
  const { submitForm, requestError } = useFormErrors(form);
  const [status, setStatus] = useState<'empty' | 'open' | 'closed'>(
    draft.initialValue ? 'closed' : 'empty',
  );

  useEffect(() => {
    if (status !== 'open') return;
    return form.subscribe({
      formState: { values: true },
      // name is set only for a change of one field, so the proposed values are not stored.
      callback: ({ name, values }) => name && draft.saveDraft(values),
    });
  }, [form, draft, status]);

  function openSheet(latestViewing: Viewing | undefined) {
    if (status === 'empty')
      form.reset(createViewingFormValues(serverClock.getTime(), timeZone, latestViewing));
    Keyboard.dismiss();
    setStatus('open');
  }

  function submitViewing() {
    submitForm(async (input) => {
      await suggestViewing(input);
      draft.removeDraft();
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
