import { Fragment } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { FormCard } from '@/components/profile-form/form-card';
import { SwitchField } from '@/components/profile-form/switch-field';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { ProfileControl } from '@/hooks/profile-form/use-profile-form';
import { type Gender, GENDERS } from '@/server/src/shared/profile-fields';
import { getGenderGroupLabel, NO_SMOKING_ICON } from '@/utils/profiles/dealbreaker-labels';

const TITLE = 'I’d live with';

function AcceptedGendersField({ control }: { control: ProfileControl }) {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'acceptedGenders' });

  function renderCheckbox(gender: Gender, index: number) {
    const isChecked = value.includes(gender);
    const toggledValue = GENDERS.filter((other) =>
      other === gender ? !isChecked : value.includes(other),
    );
    return (
      <Fragment key={gender}>
        {index > 0 && <Divider />}
        <ListRow
          role="checkbox"
          aria-checked={isChecked}
          title={getGenderGroupLabel(gender)}
          titleVariant="input"
          haptic="selection"
          isRepeatable
          trailing={
            <Icon
              name={isChecked ? 'checkbox' : 'square-outline'}
              size={28}
              color={isChecked ? 'primary' : 'borderStrong'}
            />
          }
          onPress={() => onChange(toggledValue)}
          style={styles.checkboxRow}
        />
      </Fragment>
    );
  }

  return (
    <FormCard
      title={TITLE}
      icon="people"
      trailing={
        <Text variant="footnote" color="textSecondary">
          {value.length === 0 ? 'Anyone' : 'Choose any'}
        </Text>
      }
    >
      <Column role="group" aria-label={TITLE} style={styles.checkboxes}>
        {GENDERS.map(renderCheckbox)}
      </Column>
      {value.length === GENDERS.length && (
        <Text variant="footnote" color="textSecondary">
          This leaves out people who don’t show a gender. Clear all three to see anyone.
        </Text>
      )}
    </FormCard>
  );
}

export function DealbreakerFields({ control }: { control: ProfileControl }) {
  return (
    <>
      <AcceptedGendersField control={control} />
      <RowGroup>
        <SwitchField
          control={control}
          name="requiresNonSmoker"
          title="No smokers, even outside"
          icon={NO_SMOKING_ICON}
          tone="accent"
          style={styles.switchRow}
        />
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  checkboxes: { marginVertical: -SPACING.md },
  checkboxRow: { minHeight: 45, paddingVertical: SPACING.xs },
  switchRow: { minHeight: 64 },
});
