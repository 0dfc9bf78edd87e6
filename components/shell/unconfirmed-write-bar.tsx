import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, useEffect, useEffectEvent } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { layoutStyles } from '@/components/ui/layout';
import { UnconfirmedWriteNotice } from '@/components/ui/unconfirmed-write-notice';
import { TONES } from '@/constants/theme';
import { useSession } from '@/hooks/app/use-session';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useTheme } from '@/hooks/app/use-theme';
import { useHasUnconfirmedWrites } from '@/hooks/app/use-unconfirmed-writes';
import { getErrorMessage, isOutcomeUnknown, isUnauthorized } from '@/services/api/ApiErrors';

/** The screen that sent the write may have closed by the time it fails. */
function useResendFailureToast(): void {
  const { unconfirmedWrites } = useSession();
  const showToast = useShowToast();
  const showFailure = useEffectEvent((error: unknown) => {
    if (isUnauthorized(error)) return;
    const prefix = isOutcomeUnknown(error) ? '' : 'Your last change didn’t go through. ';
    showToast(prefix + getErrorMessage(error), 'alert-circle');
  });
  useEffect(() => unconfirmedWrites.onFailure((error) => showFailure(error)), [unconfirmedWrites]);
}

/** Shows a bar above every screen while the outcome of a write is unknown. */
export function UnconfirmedWriteBar({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isVisible = useHasUnconfirmedWrites();
  useResendFailureToast();

  return (
    <View style={layoutStyles.fill}>
      {isVisible && (
        <View style={{ paddingTop: insets.top, backgroundColor: colors[TONES.offline.container] }}>
          <StatusBar style="dark" />
          <UnconfirmedWriteNotice />
        </View>
      )}
      <SafeAreaInsetsContext value={isVisible ? { ...insets, top: 0 } : insets}>
        {children}
      </SafeAreaInsetsContext>
    </View>
  );
}
