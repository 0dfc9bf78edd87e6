import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { StackParams } from '@/app/route-params';
import { STACK_ROUTES } from '@/app/stack-routes';
import { TAB_ROUTES } from '@/app/tab-routes';

// In housewarm://events/1 the path starts where a web address has its host.
const PREFIX_PATTERN = /^(https?:\/\/[^/?]*|[\w+.-]+:)\/*/;
// A development build is launched with this path, which names no screen.
const DEVELOPMENT_CLIENT_PATH = '/expo-development-client';

function getRoutePaths(routes: Record<string, { path: string }>): Record<string, string> {
  return Object.fromEntries(Object.entries(routes).map(([name, { path }]) => [name, path]));
}

export const LINKING_CONFIG: LinkingOptions<StackParams>['config'] = {
  screens: { ...getRoutePaths(STACK_ROUTES), Tabs: { screens: getRoutePaths(TAB_ROUTES) } },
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
