import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

/** While bar is set, it takes the top safe area, and the screens in children start below it. */
export function TopBarLayout({ bar, children }: PropsWithChildren<{ bar: ReactNode }>) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingTop = insets.top + SPACING.md;

  return (
    <View style={layoutStyles.fill}>
      {bar ? (
        <View style={[styles.bar, { paddingTop, backgroundColor: colors.background }]}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          {bar}
        </View>
      ) : null}
      <SafeAreaInsetsContext value={bar ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.md, padding: SPACING.md },
});
