import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { type ColorName, MIN_TOUCH_SIZE, type TextVariant } from '@/constants/theme';

type TextButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  variant?: TextVariant;
  color?: ColorName;
};

export function TextButton({
  label,
  variant = 'label',
  color = 'textPrimary',
  style,
  ...touchableProps
}: TextButtonProps) {
  const { isDisabled } = touchableProps;
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
      <Text
        variant={variant}
        color={isDisabled ? 'textSecondary' : color}
        style={!isDisabled && styles.underline}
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
    alignItems: 'center',
    justifyContent: 'center',
  },
  underline: { textDecorationLine: 'underline' },
});
