import { ExpoRoot } from 'expo-router';

import { AdaptersContext } from '@/hooks/app/use-adapters';
import type { Adapters } from '@/services/device/Adapters';

const routeContext = require.context('./app');

export function AppRoot({ adapters }: { adapters: Adapters }) {
  return (
    <AdaptersContext value={adapters}>
      <ExpoRoot context={routeContext} />
    </AdaptersContext>
  );
}
