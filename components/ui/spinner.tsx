import { ActivityIndicator, type ActivityIndicatorProps, StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

type SpinnerProps = Pick<ActivityIndicatorProps, 'size' | 'style'> & {
  /** Omit it inside a control that has aria-busy. */
  label?: string;
  color?: ColorName;
};

/** ActivityIndicator ignores aria-* props on a phone, so the views around it carry them. */
export function Spinner({ label, color = 'primary', size, style }: SpinnerProps) {
  const { colors } = useTheme();
  const labelProps =
    label && ({ accessible: true, role: 'progressbar', 'aria-label': label } as const);
  return (
    <View {...labelProps} style={[styles.container, style]}>
      <View aria-hidden>
        <ActivityIndicator size={size} color={colors[color]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'center' },
});
