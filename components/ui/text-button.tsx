import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layoutStyles } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { type ColorName, MIN_TOUCH_SIZE, SPACING, type TextVariant } from '@/constants/theme';

type TextButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconName;
  variant?: TextVariant;
  color?: ColorName;
};

export function TextButton({
  label,
  icon,
  variant = 'label',
  color = 'textPrimary',
  style,
  ...touchableProps
}: TextButtonProps) {
  const { isDisabled } = touchableProps;
  const contentColor = isDisabled ? 'textSecondary' : color;
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      <Text
        variant={variant}
        color={contentColor}
        style={[layoutStyles.shrink, !isDisabled && styles.underline]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    gap: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: { textDecorationLine: 'underline' },
});
