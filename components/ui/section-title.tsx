import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';

export function SectionTitle({ children }: { children: string }) {
  return (
    <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // In a list with even gaps, the margins move the title toward the content below it.
  title: { marginTop: SPACING.xs, marginBottom: -SPACING.xs, marginLeft: SPACING.xs },
});
