import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { ScreenScrollView, ScreenSubheader } from '@/components/ui/screen';
import { useFocusedAnnouncement } from '@/hooks/app/use-announcement';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useCloseScreen } from '@/hooks/app/use-close-screen';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useCurrentTime } from '@/hooks/app/use-current-time';
import { useRefetchOnFocus } from '@/hooks/app/use-refetch-on-focus';
import { MINUTE_MS } from '@/server/src/shared/durations';
import { getErrorMessage, isResourceUnavailable, OfflineError } from '@/services/api/ApiErrors';
import { formatUpdateTime } from '@/utils/time/format-time';

type QueryState = Pick<
  UseQueryResult,
  'dataUpdatedAt' | 'error' | 'isFetching' | 'isStale' | 'refetch'
>;

function OfflineNotice({ query }: { query: QueryState }) {
  const clock = useClockSettings();
  const now = useCurrentTime(MINUTE_MS);
  // dataUpdatedAt is 0 without data, and for placeholder data.
  const title = query.dataUpdatedAt
    ? `Offline – last updated ${formatUpdateTime(query.dataUpdatedAt, now, clock)}`
    : 'Offline – reconnect to load this';
  return (
    <Notice
      tone="offline"
      icon="cloud-offline"
      title={title}
      action={{ label: 'Retry', onPress: () => void query.refetch() }}
    />
  );
}

/** Sits above cached content while the app is offline or the last refetch failed. */
export function QueryBanner({ query }: { query: QueryState }) {
  const isOffline = useIsOffline();
  const hasServerError = query.error !== null && !(query.error instanceof OfflineError);
  if (!isOffline && !hasServerError) return null;
  return (
    <ScreenSubheader>
      {isOffline ? (
        <OfflineNotice query={query} />
      ) : (
        <ErrorNotice error={query.error} onRetry={() => void query.refetch()} />
      )}
    </ScreenSubheader>
  );
}

function describeFailure(error: unknown, isOffline: boolean) {
  if (isOffline) {
    return {
      icon: 'cloud-offline',
      title: 'You’re offline',
      message: 'This will load as soon as you reconnect.',
    } as const;
  }
  const message = getErrorMessage(error);
  return isResourceUnavailable(error)
    ? { title: 'Nothing to see here', message }
    : ({ icon: 'alert-circle', tone: 'danger', title: 'That didn’t load', message } as const);
}

/** Fills the screen when a query failed and has no cached data. */
export function QueryFailure({ query, children }: { query: QueryState; children?: ReactNode }) {
  const closeScreen = useCloseScreen();
  const failure = describeFailure(query.error, useIsOffline());
  const isUnavailable = isResourceUnavailable(query.error);
  useFocusedAnnouncement(`${failure.title}. ${failure.message}`);
  return (
    <ScreenScrollView>
      <EmptyState {...failure}>
        {isUnavailable && <Button label="Go back" onPress={closeScreen} />}
        <Button
          label="Retry"
          icon="refresh"
          variant={isUnavailable ? 'outlined' : 'filled'}
          isLoading={query.isFetching}
          onPress={() => void query.refetch()}
        />
        {children}
      </EmptyState>
    </ScreenScrollView>
  );
}

type QueryContentProps<Data> = {
  query: QueryState & { data: Data | undefined };
  skeleton: ReactNode;
  /** Set it when children show their own notice while offline. */
  hasOwnOfflineNotice?: boolean;
  children: (data: Data) => ReactNode;
};

/** Renders a query's loading, error and offline states, and its data through children. */
export function QueryContent<Data>({
  query,
  skeleton,
  hasOwnOfflineNotice,
  children,
}: QueryContentProps<Data>) {
  const isOffline = useIsOffline();
  useRefetchOnFocus(query);

  if (query.data === undefined)
    return query.error || isOffline ? <QueryFailure query={query} /> : skeleton;
  return (
    <>
      {!(isOffline && hasOwnOfflineNotice) && <QueryBanner query={query} />}
      {children(query.data)}
    </>
  );
}
