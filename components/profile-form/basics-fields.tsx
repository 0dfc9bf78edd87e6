import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { PhotoField } from '@/components/profile-form/photo-field';
import { RoleField } from '@/components/profile-form/role-field';
import { Card } from '@/components/ui/card';
import { FieldPair } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-text-field';
import { SPACING } from '@/constants/theme';
import type { ProfileControl, ProfileForm } from '@/hooks/profile-form/use-profile-form';
import { TEXT_LENGTHS } from '@/server/src/shared/limits';
import { formatTextLength, measureText } from '@/utils/text/text-length';

function BioField({ control }: { control: ProfileControl }) {
  const bio = useWatch({ control, name: 'bio' });
  return (
    <FormTextField
      control={control}
      name="bio"
      label="Your bio"
      hint={`Optional · ${formatTextLength(bio, TEXT_LENGTHS.bio.max)}`}
      placeholder="What are you like to live with?"
      isInvalid={measureText(bio) > TEXT_LENGTHS.bio.max}
      multiline
    />
  );
}

export function BasicsFields({ profileForm }: { profileForm: ProfileForm }) {
  const { form, photo, getSectionRef } = profileForm;
  const { control } = form;

  return (
    <>
      <View ref={getSectionRef('firstName', 'birthYear')}>
        <Card style={styles.card}>
          <PhotoField control={control} photo={photo} />
          <FieldPair>
            <FormTextField
              control={control}
              name="firstName"
              label="First name"
              autoComplete="given-name"
              autoCapitalize="words"
              autoCorrect={false}
              enterKeyHint="next"
              submitBehavior="submit"
              onSubmitEditing={() => form.setFocus('birthYear')}
            />
            <FormTextField
              control={control}
              name="birthYear"
              label="Birth year"
              placeholder="YYYY"
              inputMode="numeric"
              textContentType="birthdateYear"
              enterKeyHint="done"
            />
          </FieldPair>
        </Card>
      </View>
      <View ref={getSectionRef('role')}>
        <RoleField control={control} />
      </View>
      <View ref={getSectionRef('bio')}>
        <BioField control={control} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});
