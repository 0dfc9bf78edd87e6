import { LinearGradient } from 'expo-linear-gradient';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DealbreakerFields } from '@/components/profile-form/dealbreaker-fields';
import { GenderField } from '@/components/profile-form/gender-field';
import { SubmitButton } from '@/components/profile-form/submit-button';
import { DealbreakerTags } from '@/components/profiles/dealbreaker-tags';
import { DiscoverabilityNotice } from '@/components/profiles/discoverability-notice';
import { Avatar } from '@/components/ui/avatar';
import { FormBody } from '@/components/ui/form-body';
import { Column } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import { RADII, SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useTheme } from '@/hooks/app/use-theme';
import { useProfileEditor } from '@/hooks/profile-form/use-profile-editor';
import type { ProfileControl } from '@/hooks/profile-form/use-profile-form';
import {
  listDealbreakerLabels,
  RESTRICTED_FIELD_NOTICES,
} from '@/utils/profiles/dealbreaker-labels';

/** Shows the unsaved dealbreakers as a non-mutual viewer would see them. */
function DealbreakerPreview({ control }: { control: ProfileControl }) {
  const { colors } = useTheme();
  const profile = useOwnProfile();
  const [acceptedGenders, requiresNonSmoker] = useWatch({
    control,
    name: ['acceptedGenders', 'requiresNonSmoker'],
  });
  const publicRequirements = {
    ...(!profile.restrictedFields.includes('gender') && { acceptedGenders }),
    ...(!profile.restrictedFields.includes('smoking') && { requiresNonSmoker }),
  };

  return (
    <LinearGradient
      colors={[colors.gradientStart, colors.gradientEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={styles.preview}
    >
      <Avatar profile={profile} width={52} />
      <Column fills gap="sm">
        <Text variant="overline" color="textSecondary">
          On your profile
        </Text>
        <DealbreakerTags profile={publicRequirements} />
        {listDealbreakerLabels(publicRequirements).length === 0 && (
          <Text variant="label">No dealbreakers shown</Text>
        )}
      </Column>
    </LinearGradient>
  );
}

export function DealbreakersScreen() {
  const { restrictedFields } = useOwnProfile();
  const { profileForm, hasUnsavedChanges, isSaving, saveProfile } = useProfileEditor(
    'lifestyle',
    'Dealbreakers saved.',
  );
  const { form, scrollRef, requestError } = profileForm;

  return (
    <Screen>
      <ScreenHeader />
      <FormBody
        scrollRef={scrollRef}
        isSaving={isSaving}
        footer={
          <>
            <ErrorNotice error={requestError} />
            <SubmitButton
              profileForm={profileForm}
              label="Save dealbreakers"
              offlineAction="save your dealbreakers"
              isLoading={isSaving}
              onPress={saveProfile}
            />
          </>
        }
      >
        <Column gap="xs">
          <Text role="heading" variant="title1" maxFontSizeMultiplier={1.3}>
            Dealbreakers
          </Text>
          <Text color="textSecondary">They work both ways and show on your profile.</Text>
        </Column>
        <GenderField control={form.control} isRestricted={restrictedFields.includes('gender')} />
        <DealbreakerFields control={form.control} />
        {restrictedFields.includes('smoking') && (
          <DiscoverabilityNotice message={RESTRICTED_FIELD_NOTICES.smoking} />
        )}
        <DealbreakerPreview control={form.control} />
        <Text variant="footnote" color="textSecondary" align="center">
          If you hide your gender or smoking in Privacy, its dealbreaker still applies, and someone
          could notice.
        </Text>
      </FormBody>
      <UnsavedChangesGuard hasUnsavedChanges={hasUnsavedChanges} isSaving={isSaving} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  preview: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: 14,
    borderRadius: RADII.card,
  },
});
