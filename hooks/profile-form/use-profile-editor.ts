import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useFormState } from 'react-hook-form';

import {
  OWN_PROFILE_KEY,
  useOwnProfile,
  useOwnProfileQuery,
  useUpdateProfile,
} from '@/hooks/account/use-own-profile';
import { useCloseScreen } from '@/hooks/app/use-close-screen';
import { usePendingChanges } from '@/hooks/app/use-pending-changes';
import { useShowErrorToast, useShowToast } from '@/hooks/app/use-show-toast';
import { useProfileForm } from '@/hooks/profile-form/use-profile-form';
import type { OwnProfile, ProfileChanges, ProfileInput } from '@/types/api.generated';
import { applyProfileChanges, getProfileChanges } from '@/utils/profile-form/profile-changes';
import { type ProfileSection, toProfileFormValues } from '@/utils/profile-form/profile-form-values';

export type ProfileEditor = ReturnType<typeof useProfileEditor>;

/** Edits the latest profile. Saving sends the changes, shows savedMessage and closes the screen. */
export function useProfileEditor(initialSection: ProfileSection, savedMessage: string) {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const { mutateAsync, isIdle, isSuccess } = useUpdateProfile();
  const pendingChanges = usePendingChanges<ProfileChanges>(OWN_PROFILE_KEY);
  const cachedProfile = useOwnProfile();
  useOwnProfileQuery({ refetchOnMount: 'always' });

  // While isIdle, a pending change comes from an editor that was closed during its Save.
  const profile = isIdle
    ? pendingChanges.reduce<OwnProfile>(applyProfileChanges, cachedProfile)
    : cachedProfile;
  const profileForm = useProfileForm(
    { section: initialSection, values: toProfileFormValues(profile) },
    profile,
  );
  const { isDirty } = useFormState({ control: profileForm.form.control });

  // The screen can close only after the render that turns hasUnsavedChanges off.
  const closeSavedScreen = useEffectEvent(() => closeScreen());
  useEffect(() => {
    if (isSuccess) closeSavedScreen();
  }, [isSuccess]);

  async function sendChanges(input: ProfileInput) {
    await mutateAsync(getProfileChanges(profile, input)).catch((error: unknown) => {
      if (!navigation.isFocused()) showErrorToast(error);
      throw error;
    });
    showToast(savedMessage);
  }

  return {
    profileForm,
    hasUnsavedChanges: isDirty && !isSuccess,
    isSaving: pendingChanges.length > 0,
    wouldDeleteRoom: () =>
      profile.role === 'holder' && profileForm.form.getValues('role') === 'seeker',
    saveProfile: () => profileForm.submitForm(sendChanges),
  };
}
