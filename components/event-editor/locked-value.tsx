import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

/** A value that the host cannot change. */
export function LockedValue({ value, note }: { value: string | undefined; note?: string }) {
  const { colors } = useTheme();

  return (
    <Row accessible gap="md" style={[styles.row, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name="lock-closed" size={17} color="textSecondary" />
      <Text variant="label" style={layoutStyles.fill}>
        {value}
      </Text>
      {note ? (
        <Text variant="footnote" color="textSecondary">
          {note}
        </Text>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
  },
});
