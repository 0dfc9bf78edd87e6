import { StyleSheet, View } from 'react-native';

import { ContactTextInvitation } from '@/components/connections/contact-text-invitation';
import { NotificationRow } from '@/components/notification-list/notification-row';
import { NotificationSkeleton } from '@/components/notification-list/notification-skeleton';
import { Button } from '@/components/ui/button';
import { CardSegment } from '@/components/ui/card-segment';
import { EmptyState } from '@/components/ui/empty-state';
import { PagedList } from '@/components/ui/paged-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader, TabHeader } from '@/components/ui/screen-header';
import { SectionTitle } from '@/components/ui/section-title';
import { SPACING } from '@/constants/theme';
import { useServerTime } from '@/hooks/app/use-current-time';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useNotificationSections } from '@/hooks/notification-list/use-notification-sections';
import { MINUTE_MS } from '@/server/src/shared/durations';
import type { NotificationRecord } from '@/types/api.generated';

function createSectionRows(notifications: NotificationRecord[], { isNew }: { isNew: boolean }) {
  return notifications.map((notification, index) => ({
    notification,
    isNew,
    isFirst: index === 0,
    isLast: index === notifications.length - 1,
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
  const { query, newItems, earlierItems } = useNotificationSections();
  const now = useServerTime(MINUTE_MS);
  const rows = [
    ...createSectionRows(newItems, { isNew: true }),
    ...createSectionRows(earlierItems, { isNew: false }),
  ];

  return (
    <Screen>
      <ScreenHeader />
      <View style={styles.title}>
        <TabHeader title="Notifications" />
      </View>
      <PagedList
        query={query}
        items={rows}
        getKey={(row) => row.notification.id}
        renderItem={({ item: { notification, isNew, isFirst, isLast } }) => (
          <>
            {isFirst && <SectionTitle>{isNew ? 'New' : 'Earlier'}</SectionTitle>}
            <CardSegment isFirst={isFirst} isLast={isLast}>
              <NotificationRow notification={notification} isNew={isNew} now={now} />
            </CardSegment>
          </>
        )}
        skeleton={<NotificationSkeleton />}
        emptyState={<NoNotificationsState />}
        initialNumToRender={8}
        contentContainerStyle={styles.list}
      />
      <ContactTextInvitation />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: -SPACING.sm, marginBottom: -SPACING.xs },
  list: { gap: 0 },
});
