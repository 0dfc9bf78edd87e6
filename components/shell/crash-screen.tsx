import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ToastHost } from '@/components/ui/toast-host';
import { clearStoredQueries } from '@/services/storage/QueryPersistence';

/** Replaces RootLayout after a render error, so it mounts its own ToastHost. */
export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  // A stored response that caused the error would cause it again on every start.
  const restartApp = () => void clearStoredQueries().finally(resetErrorBoundary);
  useEffect(() => hideSplashScreen(), []);

  return (
    <ToastHost>
      <Screen>
        <ScreenScrollView>
          <EmptyState
            title="Something went wrong"
            message="Sorry about that. Everything you saved is safe."
          >
            <Button label="Try again" icon="refresh" onPress={restartApp} />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    </ToastHost>
  );
}
