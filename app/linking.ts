import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { StackParams, TabParams } from '@/app/route-params';
import { STACK_ROUTES } from '@/app/stack-routes';

const TAB_PATHS: Record<keyof TabParams, string> = {
  Discover: '',
  Map: 'map',
  Events: 'events',
  Connections: 'connections',
  Me: 'me',
};

// In housewarm://events/1 the path starts where a web address has its host.
const PREFIX_PATTERN = /^(https?:\/\/[^/?]*|[\w+.-]+:)\/*/;
// A development build is launched with this path, which names no screen.
const DEVELOPMENT_CLIENT_PATH = '/expo-development-client';

export const LINKING_CONFIG: LinkingOptions<StackParams>['config'] = {
  screens: {
    ...Object.fromEntries(Object.entries(STACK_ROUTES).map(([name, { path }]) => [name, path])),
    Tabs: { screens: TAB_PATHS },
  },
};

export type LinkState = NonNullable<ReturnType<typeof getStateFromPath>>;

/** The system passes the app only links with its own scheme or domain, so any prefix is accepted. */
export function parseLink(url: string | null): LinkState | undefined {
  const path = url?.replace(PREFIX_PATTERN, '/');
  if (!path || path.startsWith(DEVELOPMENT_CLIENT_PATH)) return undefined;
  try {
    return getStateFromPath(path, LINKING_CONFIG);
  } catch {
    // getStateFromPath throws a URIError for invalid percent-encoding.
    return { routes: [{ name: 'NotFound' }] };
  }
}
