import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layoutStyles } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

const CHIP_HEIGHT = 36;

type ChipProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconName;
  trailingIcon?: IconName;
  isSelected?: boolean;
};

export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  style,
  ...touchableProps
}: ChipProps) {
  const { colors } = useTheme();
  const contentColor = isSelected ? 'onPrimary' : 'textPrimary';
  const colorStyle = isSelected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      aria-label={label}
      haptic="selection"
      hitSlop={(MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2}
      style={[styles.chip, colorStyle, style]}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={15} color={contentColor} />}
      <Text
        variant="label"
        color={contentColor}
        numberOfLines={1}
        maxFontSizeMultiplier={1.6}
        style={layoutStyles.shrink}
      >
        {label}
      </Text>
      {trailingIcon && <Icon name={trailingIcon} size={15} color={contentColor} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
