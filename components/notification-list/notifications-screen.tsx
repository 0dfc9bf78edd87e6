import { StyleSheet, View } from 'react-native';

import { ContactTextInvitation } from '@/components/connections/contact-text-invitation';
import { NotificationRow } from '@/components/notification-list/notification-row';
import { NotificationSkeleton } from '@/components/notification-list/notification-skeleton';
import { Button } from '@/components/ui/button';
import { CardSegment } from '@/components/ui/card-segment';
import { EmptyState } from '@/components/ui/empty-state';
import { Column } from '@/components/ui/layout';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader, TabHeader } from '@/components/ui/screen-header';
import { SectionTitle } from '@/components/ui/section-title';
import { DeferredRowsButton, RowSlot } from '@/components/ui/stable-rows';
import { SPACING } from '@/constants/theme';
import { useServerTime } from '@/hooks/app/use-current-time';
import type { StableRow } from '@/hooks/app/use-stable-rows';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useNotificationSections } from '@/hooks/notification-list/use-notification-sections';
import { MINUTE_MS } from '@/server/src/shared/durations';
import type { NotificationRecord } from '@/types/api.generated';
import { formatCount } from '@/utils/text/format-number';

function createSectionRows(rows: StableRow<NotificationRecord>[], { isNew }: { isNew: boolean }) {
  return rows.map((row, index) => ({
    ...row,
    isNew,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
}

function NoNotificationsState() {
  const navigation = useStackNavigation();
  return (
    <EmptyState
      title="All quiet for now"
      message="New events nearby, open seats and new followers will show up here."
    >
      <Button
        label="Find an event"
        icon="calendar-outline"
        onPress={() => navigation.popTo('Tabs', { screen: 'Events' })}
      />
    </EmptyState>
  );
}

export function NotificationsScreen() {
  const { query, newRows, earlierRows, deferredItems, resetOrder, resetCount } =
    useNotificationSections();
  const now = useServerTime(MINUTE_MS);
  const rows = [
    ...createSectionRows(newRows, { isNew: true }),
    ...createSectionRows(earlierRows, { isNew: false }),
  ];

  return (
    <Screen>
      <ScreenHeader />
      <View style={styles.title}>
        <TabHeader title="Notifications" />
      </View>
      <Column fills>
        {deferredItems.length > 0 && (
          <DeferredRowsButton
            label={formatCount(deferredItems.length, 'new notification')}
            onPress={resetOrder}
          />
        )}
        <PagedList
          query={query}
          items={rows}
          getKey={(row) => row.key}
          renderItem={({ item: { item: notification, isNew, isFirst, isLast } }) => (
            <>
              {isFirst && <SectionTitle>{isNew ? 'New' : 'Earlier'}</SectionTitle>}
              <CardSegment isFirst={isFirst} isLast={isLast}>
                <RowSlot removedLabel="No longer available">
                  {notification && (
                    <NotificationRow notification={notification} isNew={isNew} now={now} />
                  )}
                </RowSlot>
              </CardSegment>
            </>
          )}
          skeleton={<NotificationSkeleton />}
          emptyState={<NoNotificationsState />}
          initialNumToRender={8}
          contentContainerStyle={styles.list}
          scrollResetKey={String(resetCount)}
          onRefreshed={resetOrder}
        />
      </Column>
      <ContactTextInvitation />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
  list: { gap: 0 },
});
