import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { IconName } from '@/constants/icons';
import { type ColorName, RADII, SPACING, type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

export type BadgeProps = { label: string; tone: Tone; icon?: IconName; background?: ColorName };

/** A state in words on a container color, such as "4 seats left". */
export function Badge({ label, tone, icon, background }: BadgeProps) {
  const { colors } = useTheme();
  const { container, content } = TONES[tone];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[background ?? container] }]}>
      {icon && <Icon name={icon} size={14} color={content} />}
      <Text variant="badge" color={content} style={layoutStyles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

/** An outlined fact about a user, such as "Both early birds". */
export function Tag({
  label,
  icon,
  iconColor = 'personAccent',
}: {
  label: string;
  icon: IconName;
  iconColor?: ColorName;
}) {
  const { colors } = useTheme();
  return (
    <Row
      gap="xs"
      style={[
        styles.pill,
        styles.tag,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <Icon name={icon} size={14} color={iconColor} />
      <Text variant="smallLabel" style={layoutStyles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: 26,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
  },
  tag: { minHeight: 28, borderWidth: 1 },
});
