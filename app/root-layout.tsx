import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { RootNavigator } from '@/app/root-navigator';
import figtreeMedium from '@/assets/fonts/Figtree_500Medium.ttf';
import figtreeBold from '@/assets/fonts/Figtree_700Bold.ttf';
import figtreeExtraBold from '@/assets/fonts/Figtree_800ExtraBold.ttf';
import frauncesBold from '@/assets/fonts/Fraunces_700Bold.ttf';
import { SessionProvider } from '@/components/shell/session-provider';
import { UnsentDataProvider } from '@/components/shell/unsent-data-provider';
import { WriteStatusBar } from '@/components/shell/write-status-bar';
import { ModalQueueProvider } from '@/components/ui/modal-queue';
import { ToastHost } from '@/components/ui/toast-host';
import { FONTS } from '@/constants/theme';
import { useConnectivityMonitor } from '@/hooks/app/use-connectivity';

const FONT_ASSETS = {
  [FONTS.title]: frauncesBold,
  [FONTS.medium]: figtreeMedium,
  [FONTS.bold]: figtreeBold,
  [FONTS.extraBold]: figtreeExtraBold,
  ...Ionicons.font,
};

export function RootLayout() {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  useConnectivityMonitor();
  if (!areFontsLoaded && !fontError) return null;

  // Preloading can flash the keyboard over the splash screen on iOS.
  return (
    <KeyboardProvider preload={false}>
      <ToastHost>
        <SessionProvider>
          <UnsentDataProvider>
            <ModalQueueProvider>
              <WriteStatusBar>
                <RootNavigator />
              </WriteStatusBar>
            </ModalQueueProvider>
          </UnsentDataProvider>
        </SessionProvider>
      </ToastHost>
    </KeyboardProvider>
  );
}
