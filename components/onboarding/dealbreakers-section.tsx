import { StyleSheet } from 'react-native';

import { DealbreakerFields } from '@/components/profile-form/dealbreaker-fields';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { ProfileControl } from '@/hooks/profile-form/use-profile-form';

export function DealbreakersSection({ control }: { control: ProfileControl }) {
  return (
    <>
      <Column gap="xxs" style={styles.introduction}>
        <Text role="heading" variant="title2">
          Any dealbreakers?
        </Text>
        <Text variant="footnote" color="textSecondary">
          Optional. They work both ways, show on your profile, and can be changed in Me.
        </Text>
      </Column>
      <DealbreakerFields control={control} />
    </>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: SPACING.md },
});
