import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { UnconfirmedWriteNotice } from '@/components/ui/unconfirmed-write-notice';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import { useHasUnconfirmedWrites } from '@/hooks/app/use-unconfirmed-writes';
import { useResendFailureToast, useWriteRefusals } from '@/hooks/shell/use-write-failures';

/** Shows an unconfirmed write and the refusals of queued writes above every screen. */
export function WriteStatusBar({ children }: PropsWithChildren) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { messages, dismissFirstMessage } = useWriteRefusals();
  const isVisible = useHasUnconfirmedWrites() || messages.length > 0;
  const paddingTop = insets.top + SPACING.md;
  useResendFailureToast();

  return (
    <View style={layoutStyles.fill}>
      {isVisible && (
        <View style={[styles.bar, { paddingTop, backgroundColor: colors.background }]}>
          <StatusBar style={isDark ? 'light' : 'dark'} />
          <UnconfirmedWriteNotice />
          {messages[0] ? (
            <Notice
              tone="danger"
              icon="alert-circle"
              title={messages[0]}
              action={{
                label: messages.length > 1 ? 'Next' : 'Dismiss',
                onPress: dismissFirstMessage,
              }}
            />
          ) : null}
        </View>
      )}
      <SafeAreaInsetsContext value={isVisible ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.md, padding: SPACING.md },
});
