import { useEffect, useEffectEvent, useRef } from 'react';

import { useCreateProfile } from '@/hooks/account/use-own-profile';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useAndroidBack } from '@/hooks/app/use-android-back';
import { useOnboardingDraft } from '@/hooks/onboarding/use-onboarding-draft';
import { useProfileForm } from '@/hooks/profile-form/use-profile-form';
import { useRoomPhotoInvitation } from '@/hooks/room-editor/use-room-photo-invitation';
import type { ProfileInput } from '@/types/api.generated';
import { PROFILE_SECTIONS, SECTION_FIELD_NAMES } from '@/utils/profile-form/profile-form-values';

/** Steps through the profile form, and stores its draft after every change. */
export function useOnboarding() {
  const { playHaptic } = useAdapters();
  const { initialDraft, saveDraft, removeDraft } = useOnboardingDraft();
  const saveStateRef = useRef(initialDraft.saveState);
  const photoInvitation = useRoomPhotoInvitation();
  const profileSave = useCreateProfile();
  const profileForm = useProfileForm(initialDraft);
  const { form, section, setSection, openInvalidSection, revealErrors, submitForm } = profileForm;
  const stepIndex = PROFILE_SECTIONS.indexOf(section);
  const previousSection = PROFILE_SECTIONS[stepIndex - 1];
  const nextSection = PROFILE_SECTIONS[stepIndex + 1];

  function storeDraft() {
    saveDraft({ section, values: form.getValues(), saveState: saveStateRef.current });
  }

  const handleStepChange = useEffectEvent(() => storeDraft());
  useEffect(() => handleStepChange(), [section]);

  const handleValueChange = useEffectEvent(() => {
    if (saveStateRef.current === 'sent') saveStateRef.current = 'edited';
    storeDraft();
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: () => handleValueChange() }),
    [form],
  );

  // A date in a completed step may have passed since the draft was stored.
  const validateCompletedSteps = useEffectEvent(async () => {
    const names = PROFILE_SECTIONS.slice(0, stepIndex).flatMap((step) => SECTION_FIELD_NAMES[step]);
    if (names.length > 0 && !(await form.trigger(names))) openInvalidSection();
  });
  useEffect(() => void validateCompletedSteps(), []);

  async function createProfile(profile: ProfileInput) {
    if (saveStateRef.current === 'unsent') saveStateRef.current = 'sent';
    storeDraft();
    // The tabs read this as they mount, which can be before mutateAsync resolves.
    if (profile.role === 'holder') photoInvitation.saveDraft(true);
    await profileSave.mutateAsync(profile);
    playHaptic('success');
    removeDraft();
  }

  async function completeStep() {
    if (!nextSection) submitForm(createProfile);
    else if (await form.trigger(SECTION_FIELD_NAMES[section])) setSection(nextSection);
    else await revealErrors();
  }

  function openPreviousStep() {
    if (previousSection && !profileSave.isPending) setSection(previousSection);
  }
  useAndroidBack(previousSection !== undefined, openPreviousStep);

  return {
    profileForm,
    stepNumber: stepIndex + 1,
    isLastStep: nextSection === undefined,
    isSaving: profileSave.isPending,
    completeStep,
    openPreviousStep,
  };
}
