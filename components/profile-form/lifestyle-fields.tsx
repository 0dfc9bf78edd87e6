import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { ScaleField } from '@/components/profile-form/scale-field';
import { Field } from '@/components/ui/field';
import { RowGroup } from '@/components/ui/list-row';
import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { SPACING } from '@/constants/theme';
import type { ProfileForm } from '@/hooks/profile-form/use-profile-form';
import { SLEEP_SCHEDULES, SMOKING_HABITS } from '@/server/src/shared/profile-fields';
import { SCALE_QUESTIONS } from '@/utils/profile-form/profile-form-labels';
import { SLEEP_LABELS, SMOKING_LABELS } from '@/utils/profiles/profile-labels';

const SLEEP_OPTIONS = SLEEP_SCHEDULES.map((value) => ({ value, ...SLEEP_LABELS[value] }));
const SMOKING_OPTIONS = SMOKING_HABITS.map((value) => ({ value, label: SMOKING_LABELS[value] }));

type SegmentedFieldProps = {
  profileForm: ProfileForm;
  name: 'sleep' | 'smoking';
  label: string;
  options: SegmentOption<string>[];
};

function SegmentedField({ profileForm, name, label, options }: SegmentedFieldProps) {
  const { form, getSectionRef } = profileForm;
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  return (
    <View ref={getSectionRef(name)}>
      <Field label={label} error={error?.message}>
        <SegmentedControl label={label} options={options} value={value} onChange={onChange} />
      </Field>
    </View>
  );
}

export function LifestyleFields({ profileForm }: { profileForm: ProfileForm }) {
  const { form, getSectionRef } = profileForm;
  return (
    <>
      <SegmentedField
        profileForm={profileForm}
        name="sleep"
        label="Sleep schedule"
        options={SLEEP_OPTIONS}
      />
      <View ref={getSectionRef(...SCALE_QUESTIONS.map(({ name }) => name))} style={styles.scales}>
        <RowGroup>
          {SCALE_QUESTIONS.map((question) => (
            <ScaleField key={question.name} control={form.control} question={question} />
          ))}
        </RowGroup>
      </View>
      <SegmentedField
        profileForm={profileForm}
        name="smoking"
        label="Smoking"
        options={SMOKING_OPTIONS}
      />
    </>
  );
}

const styles = StyleSheet.create({
  scales: { marginVertical: SPACING.xs },
});
