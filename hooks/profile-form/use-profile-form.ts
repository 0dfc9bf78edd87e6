import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useEffectEvent, useState } from 'react';
import { type Control, type Resolver, useForm } from 'react-hook-form';

import { useToday } from '@/hooks/app/use-current-time';
import { useFormErrors } from '@/hooks/app/use-form-errors';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useProfilePhoto } from '@/hooks/profile-form/use-profile-photo';
import type { OwnProfile, ProfileInput } from '@/types/api.generated';
import { createProfileSchema } from '@/utils/profile-form/profile-form-schema';
import {
  PROFILE_SECTIONS,
  type ProfileDraft,
  type ProfileFieldName,
  type ProfileFormValues,
  type ProfileSection,
  SECTION_FIELD_NAMES,
  toProfileFormValues,
} from '@/utils/profile-form/profile-form-values';

export type ProfileControl = Control<ProfileFormValues, unknown, ProfileInput>;
export type ProfileForm = ReturnType<typeof useProfileForm>;

/**
 * One form that shows one section at a time. savedProfile is undefined during onboarding. When it
 * changes, so does every field that the user has not edited.
 */
export function useProfileForm(initialDraft: ProfileDraft, savedProfile?: OwnProfile) {
  const showToast = useShowToast();
  const today = useToday();
  const [section, setSection] = useState(initialDraft.section);

  const resolver: Resolver<ProfileFormValues, unknown, ProfileInput> = (values, ...options) =>
    zodResolver(createProfileSchema(values, { today, savedProfile }))(values, ...options);
  const form = useForm({
    resolver,
    defaultValues: initialDraft.values,
    values: savedProfile && toProfileFormValues(savedProfile),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    reValidateMode: 'onSubmit',
    shouldFocusError: false,
  });

  function listInvalidFields(candidate: ProfileSection): ProfileFieldName[] {
    return SECTION_FIELD_NAMES[candidate].filter((name) => form.getFieldState(name).invalid);
  }

  function openInvalidSection() {
    const invalidSection = PROFILE_SECTIONS.find(
      (candidate) => listInvalidFields(candidate).length > 0,
    );
    if (invalidSection) setSection(invalidSection);
  }

  /** Skips the empty fields, which the user may not have reached yet. */
  function validateFilledFields(...names: ProfileFieldName[]) {
    const filledNames = names.filter((name) => form.getValues(name));
    if (filledNames.length > 0) void form.trigger(filledNames);
  }

  const { scrollToFirstError, ...formErrors } = useFormErrors(form, openInvalidSection);
  const handleSectionChange = useEffectEvent(() => void scrollToFirstError());
  useEffect(() => handleSectionChange(), [section]);

  // A change can fix another field's error, and must not raise one on half-typed text.
  const revalidateInvalidFields = useEffectEvent(() => {
    const invalidNames = PROFILE_SECTIONS.flatMap(listInvalidFields);
    if (invalidNames.length > 0) void form.trigger(invalidNames);
  });
  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: () => revalidateInvalidFields() }),
    [form],
  );

  const photo = useProfilePhoto({
    onSaveError() {
      if (section !== 'basics') showToast('Your photo change wasn’t saved.', 'alert-circle');
    },
  });

  return {
    ...formErrors,
    form,
    photo,
    today,
    section,
    setSection,
    openInvalidSection,
    validateFilledFields,
  };
}
