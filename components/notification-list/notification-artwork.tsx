import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { EventCover } from '@/components/ui/event-cover';
import { Icon } from '@/components/ui/icon';
import { RADII, SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useTheme } from '@/hooks/app/use-theme';
import type { NotificationRecord } from '@/types/api.generated';
import { getNotificationBadge } from '@/utils/notifications/notification-labels';

export const ARTWORK_WIDTH = 44;

/** The avatar or event cover, with a badge for the notification's type. */
export function NotificationArtwork({ notification }: { notification: NotificationRecord }) {
  const { colors } = useTheme();
  const { icon, fill, content } = getNotificationBadge(notification.type);
  const ownProfile = useOwnProfile();
  const isAboutViewer =
    notification.type === 'stillLooking' || notification.type === 'viewingCancelled';
  const profile = isAboutViewer ? ownProfile : notification.profile;
  return (
    <View>
      {profile ? (
        <Avatar profile={profile} width={ARTWORK_WIDTH} />
      ) : (
        <EventCover eventId={notification.refId} style={styles.cover} />
      )}
      <View style={[styles.badge, { backgroundColor: colors[fill], borderColor: colors.surface }]}>
        <Icon name={icon} size={12} color={content} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { width: ARTWORK_WIDTH, height: ARTWORK_WIDTH * 1.2, borderRadius: RADII.input },
  badge: {
    position: 'absolute',
    right: -SPACING.sm,
    bottom: -SPACING.sm,
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 2,
  },
});
