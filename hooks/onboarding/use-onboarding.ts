import { getLocales } from 'expo-localization';
import { useEffect, useEffectEvent, useState } from 'react';

import { useSaveProfile } from '@/hooks/account/use-own-profile';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useAndroidBack } from '@/hooks/app/use-android-back';
import { useSession } from '@/hooks/app/use-session';
import { useProfileForm } from '@/hooks/profile-form/use-profile-form';
import type { UserStorage } from '@/services/storage/UserStorage';
import type { ProfileInput } from '@/types/api.generated';
import { getDefaultCurrency } from '@/utils/profile-form/currencies';
import {
  createEmptyProfileValues,
  PROFILE_SECTIONS,
  type ProfileDraft,
  profileDraftSchema,
  SECTION_FIELD_NAMES,
} from '@/utils/profile-form/profile-form-values';

export const ONBOARDING_DRAFT_KEY = 'onboarding-draft';

async function readDraft(storage: UserStorage): Promise<ProfileDraft> {
  const storedDraft = profileDraftSchema.safeParse(
    await storage.getJson(ONBOARDING_DRAFT_KEY),
  ).data;
  const currency = getDefaultCurrency(getLocales()[0]?.currencyCode);
  return storedDraft ?? { section: 'basics', values: createEmptyProfileValues(currency) };
}

/** Returns the stored draft, an empty one if none is readable, or undefined while reading. */
export function useInitialDraft(): ProfileDraft | undefined {
  const { storage } = useSession();
  const [draft, setDraft] = useState<ProfileDraft>();
  useEffect(() => void readDraft(storage).then(setDraft), [storage]);
  return draft;
}

/** Steps through the profile form, and stores its draft after every change. */
export function useOnboarding(initialDraft: ProfileDraft) {
  const { storage } = useSession();
  const { playHaptic } = useAdapters();
  const profileSave = useSaveProfile();
  const profileForm = useProfileForm(initialDraft);
  const { form, section, setSection, openInvalidSection, revealErrors, submitForm } = profileForm;
  const stepIndex = PROFILE_SECTIONS.indexOf(section);
  const previousSection = PROFILE_SECTIONS[stepIndex - 1];
  const nextSection = PROFILE_SECTIONS[stepIndex + 1];

  useEffect(() => {
    const storeDraft = () =>
      void storage.setJson(ONBOARDING_DRAFT_KEY, { section, values: form.getValues() });
    storeDraft();
    return form.subscribe({ formState: { values: true }, callback: storeDraft });
  }, [form, section, storage]);

  // A date in a completed step may have passed since the draft was stored.
  const validateCompletedSteps = useEffectEvent(async () => {
    const names = PROFILE_SECTIONS.slice(0, stepIndex).flatMap((step) => SECTION_FIELD_NAMES[step]);
    if (names.length > 0 && !(await form.trigger(names))) openInvalidSection();
  });
  useEffect(() => void validateCompletedSteps(), []);

  async function createProfile(profile: ProfileInput) {
    await profileSave.mutateAsync(profile);
    playHaptic('success');
    await storage.removeItem(ONBOARDING_DRAFT_KEY);
  }

  async function completeStep() {
    if (!nextSection) submitForm(createProfile);
    else if (await form.trigger(SECTION_FIELD_NAMES[section])) setSection(nextSection);
    else await revealErrors();
  }

  function openPreviousStep() {
    if (previousSection) setSection(previousSection);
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
