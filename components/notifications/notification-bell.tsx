import { StyleSheet } from 'react-native';

import { CountBadge } from '@/components/ui/count-badge';
import { IconButton } from '@/components/ui/icon-button';
import { SPACING } from '@/constants/theme';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useUnreadCount } from '@/hooks/notifications/use-notifications';

export function NotificationBell() {
  const navigation = useStackNavigation();
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      <CountBadge count={unreadCount} style={styles.badge} />
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -SPACING.xs, right: -SPACING.xs },
});
