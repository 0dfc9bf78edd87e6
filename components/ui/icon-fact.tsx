import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { IconLabel } from '@/constants/icons';
import type { ColorName } from '@/constants/theme';

/** A short fact after an icon. With accentColor it is bold. */
export function IconFact({ icon, label, accentColor }: IconLabel & { accentColor?: ColorName }) {
  const color = accentColor ?? 'textSecondary';
  return (
    <Row gap="xs" style={styles.fact}>
      <Icon name={icon} size={14} color={color} />
      <Text
        variant={accentColor ? 'smallLabel' : 'footnote'}
        color={color}
        style={layoutStyles.shrink}
      >
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  fact: { maxWidth: '100%' },
});
