import { useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';

import { useSaveProfile } from '@/hooks/account/use-own-profile';
import { useCloseScreen } from '@/hooks/app/use-close-screen';
import { useShowToast } from '@/hooks/app/use-show-toast';
import type { ProfileForm } from '@/hooks/profile-form/use-profile-form';

/** Saves the form over the existing profile, then shows savedMessage and closes the screen. */
export function useProfileUpdate({ form, submitForm }: ProfileForm, savedMessage: string) {
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const { mutateAsync, isPending, isSuccess } = useSaveProfile();
  const { isDirty } = useFormState({ control: form.control });

  // The screen can close only after the render that turns hasUnsavedChanges off.
  const finishUpdate = useEffectEvent(() => {
    showToast(savedMessage);
    closeScreen();
  });
  useEffect(() => {
    if (isSuccess) finishUpdate();
  }, [isSuccess]);

  return {
    hasUnsavedChanges: isDirty && !isSuccess,
    isSaving: isPending,
    saveProfile: () => submitForm((profile) => mutateAsync(profile)),
  };
}
