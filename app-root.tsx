import { preventAutoHideAsync } from 'expo-splash-screen';
import { ErrorBoundary } from 'react-error-boundary';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { NavigationRoot } from '@/app/navigation-root';
import { RootLayout } from '@/app/root-layout';
import { AppearanceProvider } from '@/components/shell/appearance-provider';
import { CrashScreen } from '@/components/shell/crash-screen';
import { AdaptersContext } from '@/hooks/app/use-adapters';
import type { Adapters } from '@/services/device/Adapters';

// RootNavigator hides the splash screen once the session and the cache have been read.
void preventAutoHideAsync();

export function AppRoot({ adapters }: { adapters: Adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <AppearanceProvider>
          <NavigationRoot>
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <RootLayout />
            </ErrorBoundary>
          </NavigationRoot>
        </AppearanceProvider>
      </SafeAreaProvider>
    </AdaptersContext>
  );
}
