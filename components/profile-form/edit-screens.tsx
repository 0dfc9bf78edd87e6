import type { PropsWithChildren } from 'react';

import { SectionFields } from '@/components/profile-form/section-fields';
import { SubmitButton } from '@/components/profile-form/submit-button';
import { FormBody } from '@/components/ui/form-body';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen, ScreenSubheader } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { type ProfileForm, useProfileForm } from '@/hooks/profile-form/use-profile-form';
import { useProfileUpdate } from '@/hooks/profile-form/use-profile-update';
import { type ProfileSection, toProfileFormValues } from '@/utils/profile-form/profile-form-values';

const SECTION_OPTIONS: SegmentOption<ProfileSection>[] = [
  { value: 'basics', label: 'Basics' },
  { value: 'lifestyle', label: 'Lifestyle' },
  { value: 'housing', label: 'Housing' },
];

function useSavedProfileForm(section: ProfileSection): ProfileForm {
  const profile = useOwnProfile();
  return useProfileForm({ section, values: toProfileFormValues(profile) }, profile);
}

type EditScreenProps = PropsWithChildren<{
  title: string;
  savedMessage: string;
  profileForm: ProfileForm;
}>;

/** children sit between the header and the fields. */
function EditScreen({ title, savedMessage, profileForm, children }: EditScreenProps) {
  const { section, scrollRef, requestError } = profileForm;
  const { hasUnsavedChanges, isSaving, saveProfile } = useProfileUpdate(profileForm, savedMessage);

  return (
    <Screen>
      <ScreenHeader title={title} />
      {children}
      <FormBody
        key={section}
        scrollRef={scrollRef}
        footer={
          <>
            <ErrorNotice error={requestError} />
            <SubmitButton
              profileForm={profileForm}
              label="Save"
              offlineAction="save your changes"
              isLoading={isSaving}
              onPress={saveProfile}
            />
          </>
        }
      >
        <SectionFields profileForm={profileForm} />
      </FormBody>
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} />
    </Screen>
  );
}

/** An unknown initialSection opens Basics. */
export function EditProfileScreen({ initialSection }: { initialSection?: string }) {
  const initialOption = SECTION_OPTIONS.find(({ value }) => value === initialSection);
  const profileForm = useSavedProfileForm(initialOption?.value ?? 'basics');

  return (
    <EditScreen title="Edit profile" savedMessage="Profile saved." profileForm={profileForm}>
      <ScreenSubheader>
        <SegmentedControl
          label="Profile section"
          options={SECTION_OPTIONS}
          value={profileForm.section}
          onChange={profileForm.setSection}
        />
      </ScreenSubheader>
    </EditScreen>
  );
}

export function EditLocationScreen() {
  const profileForm = useSavedProfileForm('location');
  return (
    <EditScreen
      title="Location and radius"
      savedMessage="Location and radius saved."
      profileForm={profileForm}
    />
  );
}
