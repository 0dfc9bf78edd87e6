import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { layoutStyles } from '@/components/ui/layout';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { type ColorName, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useTheme } from '@/hooks/app/use-theme';

type ButtonColors = { fill: ColorName; border: ColorName; content: ColorName };

const VARIANTS = {
  filled: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  outlined: { fill: 'surface', border: 'borderStrong', content: 'textPrimary' },
  danger: { fill: 'danger', border: 'danger', content: 'onDanger' },
  dangerOutlined: { fill: 'surface', border: 'borderStrong', content: 'danger' },
} satisfies Record<string, ButtonColors>;

const DISABLED_COLORS: ButtonColors = {
  fill: 'surfaceMuted',
  border: 'surfaceMuted',
  content: 'textSecondary',
};

export type ButtonProps = Omit<TouchableProps, 'children'> & {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  isCompact?: boolean;
  isLoading?: boolean;
};

export function Button({
  label,
  icon,
  variant = 'filled',
  isCompact,
  isLoading,
  isDisabled,
  style,
  ...touchableProps
}: ButtonProps) {
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const isUnavailable = isDisabled || (isOffline && touchableProps.offlineAction);
  const { fill, border, content } = isUnavailable ? DISABLED_COLORS : VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <Spinner color={content} />}
      {!isLoading && icon && <Icon name={icon} size={isCompact ? 16 : 19} color={content} />}
      <Text
        variant={isCompact ? 'label' : 'headline'}
        color={content}
        align="center"
        style={layoutStyles.shrink}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  compact: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.sm },
});
