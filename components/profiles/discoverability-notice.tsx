import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

/** Says, beside a setting, that it hides the user from people with a dealbreaker. */
export function DiscoverabilityNotice({ message }: { message: string }) {
  const { colors } = useTheme();
  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: colors.accentContainer }]}>
      <Icon name="eye-off" size={16} color="onAccentContainer" />
      <Text variant="footnote" color="onAccentContainer" style={layoutStyles.fill}>
        {message}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md, borderRadius: RADII.input },
});
