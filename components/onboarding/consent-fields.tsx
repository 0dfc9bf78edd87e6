import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { FieldError } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { ListRow } from '@/components/ui/list-row';
import { TextButton } from '@/components/ui/text-button';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useLegalPages } from '@/hooks/app/use-legal-pages';
import type { ProfileControl, ProfileForm } from '@/hooks/profile-form/use-profile-form';
import { MIN_AGE_YEARS } from '@/server/src/shared/limits';

const CHECKBOX_SIZE = 26;

type CheckboxFieldProps = {
  control: ProfileControl;
  name: 'isAdult' | 'acceptsTerms';
  label: string;
};

function CheckboxField({ control, name, label }: CheckboxFieldProps) {
  const {
    field: { value: isChecked, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const uncheckedColor = error ? 'danger' : 'borderStrong';

  return (
    <>
      <ListRow
        role="checkbox"
        aria-checked={isChecked}
        title={label}
        titleVariant="body"
        haptic="selection"
        leading={
          <Icon
            name={isChecked ? 'checkbox' : 'square-outline'}
            size={CHECKBOX_SIZE}
            color={isChecked ? 'primary' : uncheckedColor}
          />
        }
        trailing={null}
        onPress={() => onChange(!isChecked)}
        style={styles.checkboxRow}
      />
      <FieldError message={error?.message} />
    </>
  );
}

export function ConsentFields({ profileForm }: { profileForm: ProfileForm }) {
  const { form, getSectionRef } = profileForm;
  const { openTerms, openPrivacyPolicy } = useLegalPages();
  return (
    <View ref={getSectionRef('isAdult', 'acceptsTerms')}>
      <CheckboxField
        control={form.control}
        name="isAdult"
        label={`I’m ${MIN_AGE_YEARS} or older`}
      />
      <CheckboxField
        control={form.control}
        name="acceptsTerms"
        label="I accept the terms and privacy policy"
      />
      <Row wraps style={styles.links}>
        <TextButton role="link" label="Read the terms" onPress={openTerms} />
        <TextButton role="link" label="Privacy policy" onPress={openPrivacyPolicy} />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  checkboxRow: { minHeight: MIN_TOUCH_SIZE, paddingVertical: SPACING.xs },
  links: { columnGap: SPACING.xl, paddingLeft: CHECKBOX_SIZE + SPACING.lg },
});
