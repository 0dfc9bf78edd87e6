import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADII } from '@/constants/theme';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useTheme } from '@/hooks/app/use-theme';

type IconButtonProps = Omit<TouchableProps, 'children'> & {
  icon: IconName;
  label: string;
  children?: ReactNode;
};

export function IconButton({ icon, label, style, children, ...touchableProps }: IconButtonProps) {
  const { colors } = useTheme();
  const isUnavailable = useIsOffline() && touchableProps.offlineAction !== undefined;
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...touchableProps}
    >
      <Icon name={icon} size={21} color={isUnavailable ? 'borderStrong' : 'textPrimary'} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
