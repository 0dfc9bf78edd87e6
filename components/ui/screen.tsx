import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, use } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet, View, type ViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/ui/layout';
import { CARD_GAP, SCREEN_INSET, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

/** The distance from the top of the window to a screen's header. */
export function useTopInset(): number {
  return Math.max(useSafeAreaInsets().top + SPACING.xs, SCREEN_INSET);
}

/** Styles the status bar while its screen is focused. Screens behind it stay mounted. */
export function FocusedStatusBar({ isOverDarkContent }: { isOverDarkContent: boolean }) {
  return useIsFocused() ? <StatusBar style={isOverDarkContent ? 'light' : 'dark'} /> : null;
}

/** The page background, the header gradient and the top safe area. */
export function Screen({
  gradientHeight = 230,
  children,
}: PropsWithChildren<{ gradientHeight?: number }>) {
  const { colors, isDark } = useTheme();
  const paddingTop = useTopInset();
  const gradientStyle = [styles.gradient, { height: gradientHeight }];
  return (
    <View style={[layoutStyles.fill, { paddingTop, backgroundColor: colors.background }]}>
      <FocusedStatusBar isOverDarkContent={isDark} />
      <LinearGradient
        colors={[colors.gradientStart, colors.gradientEnd]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={gradientStyle}
      />
      <LinearGradient
        colors={[`${colors.background}00`, colors.background]}
        style={gradientStyle}
      />
      {children}
    </View>
  );
}

/** The insets, gaps and keyboard behavior of a screen's ScrollView or FlatList. */
export function useScrollProps(contentContainerStyle?: ScrollViewProps['contentContainerStyle']) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const paddingBottom = SCREEN_INSET + (isAboveTabBar ? 0 : insets.bottom);
  return {
    // A hardware keyboard can scroll content that holds no control only if the view takes focus.
    tabIndex: 0,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: [styles.scrollContent, { paddingBottom }, contentContainerStyle],
  } satisfies ScrollViewProps;
}

export function ScreenScrollView({ contentContainerStyle, ...scrollViewProps }: ScrollViewProps) {
  return <ScrollView {...useScrollProps(contentContainerStyle)} {...scrollViewProps} />;
}

/** Insets a control or banner that sits between the header and the scrolling content. */
export function ScreenSubheader({ children }: PropsWithChildren) {
  return <View style={styles.subheader}>{children}</View>;
}

/** Holds a screen's main action above the bottom safe area. */
export function ScreenFooter({ style, ...viewProps }: ViewProps) {
  const { colors } = useTheme();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, CARD_GAP);
  return (
    <View
      style={[
        styles.footer,
        { paddingBottom, backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  scrollContent: { flexGrow: 1, gap: CARD_GAP, paddingHorizontal: SCREEN_INSET },
  subheader: { paddingHorizontal: SCREEN_INSET, paddingBottom: CARD_GAP },
  footer: { gap: SPACING.md, paddingTop: 10, paddingHorizontal: SCREEN_INSET, borderTopWidth: 1 },
});
