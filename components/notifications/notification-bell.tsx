import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useTheme } from '@/hooks/app/use-theme';
import { useUnreadCount } from '@/hooks/notifications/use-notifications';

const MAX_SHOWN_COUNT = 99;

export function NotificationBell() {
  const navigation = useStackNavigation();
  const { colors } = useTheme();
  const unreadCount = useUnreadCount();

  return (
    <IconButton
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      {unreadCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.danger }]}>
          <Text variant="tabLabel" color="onDanger" maxFontSizeMultiplier={1.3}>
            {unreadCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -SPACING.xs,
    right: -SPACING.xs,
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.pill,
  },
});
