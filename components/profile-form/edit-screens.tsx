import { type PropsWithChildren, type ReactNode, useState } from 'react';

import { DeleteRoomDialog } from '@/components/profile-form/delete-room-dialog';
import { SectionFields } from '@/components/profile-form/section-fields';
import { SubmitButton } from '@/components/profile-form/submit-button';
import { FormBody } from '@/components/ui/form-body';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen, ScreenSubheader } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { type ProfileEditor, useProfileEditor } from '@/hooks/profile-form/use-profile-editor';
import type { ProfileSection } from '@/utils/profile-form/profile-form-values';

const SECTION_OPTIONS: SegmentOption<ProfileSection>[] = [
  { value: 'basics', label: 'Basics' },
  { value: 'lifestyle', label: 'Lifestyle' },
  { value: 'housing', label: 'Housing' },
];

type EditScreenProps = PropsWithChildren<{
  title: string;
  editor: ProfileEditor;
  saveLabel?: string;
  /** Defaults to the fields of the open section. */
  fields?: ReactNode;
}>;

/** children sit between the header and the fields. */
export function EditScreen({
  title,
  editor,
  saveLabel = 'Save',
  fields,
  children,
}: EditScreenProps) {
  const { profileForm, hasUnsavedChanges, isSaving, saveProfile } = editor;
  const { section, scrollRef, requestError } = profileForm;
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmRoomDeletion() {
    setIsConfirming(false);
    saveProfile();
  }

  return (
    <Screen>
      <ScreenHeader title={title} />
      {children}
      <FormBody
        key={section}
        scrollRef={scrollRef}
        isSaving={isSaving}
        footer={
          <>
            <ErrorNotice error={requestError} />
            <SubmitButton
              profileForm={profileForm}
              label={saveLabel}
              offlineAction="save your changes"
              isLoading={isSaving}
              onPress={() => (editor.wouldDeleteRoom() ? setIsConfirming(true) : saveProfile())}
            />
          </>
        }
      >
        {fields ?? <SectionFields profileForm={profileForm} />}
      </FormBody>
      {isConfirming && (
        <DeleteRoomDialog onConfirm={confirmRoomDeletion} onCancel={() => setIsConfirming(false)} />
      )}
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} isSaving={isSaving} />
    </Screen>
  );
}

/** An unknown initialSection opens Basics. */
export function EditProfileScreen({ initialSection }: { initialSection?: string }) {
  const initialOption = SECTION_OPTIONS.find(({ value }) => value === initialSection);
  const editor = useProfileEditor(initialOption?.value ?? 'basics', 'Profile saved.');
  const { section, setSection } = editor.profileForm;

  return (
    <EditScreen title="Edit profile" editor={editor}>
      <ScreenSubheader>
        <SegmentedControl
          label="Profile section"
          options={SECTION_OPTIONS}
          value={section}
          onChange={setSection}
        />
      </ScreenSubheader>
    </EditScreen>
  );
}

export function EditLocationScreen() {
  const editor = useProfileEditor('location', 'Location and radius saved.');
  return <EditScreen title="Location and radius" editor={editor} />;
}
