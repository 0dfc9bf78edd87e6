import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { type AlertTarget, MESSAGE_ALERT_TYPE } from '@/services/notifications/PushGateway';
import { isKnownNotificationType } from '@/utils/notifications/notification-labels';

/** Returns a function that opens the screen which a notification or an alert is about. */
export function useOpenNotification(): (target: AlertTarget) => void {
  const navigation = useStackNavigation();
  return ({ type, refId, profile }) => {
    if (type === MESSAGE_ALERT_TYPE) navigation.navigate('Conversation', { userId: refId });
    else if (type === 'viewingReminder' && profile)
      navigation.navigate('Conversation', { userId: profile.userId });
    else if (type === 'viewingCancelled') navigation.popTo('Tabs', { screen: 'Connections' });
    else if (!isKnownNotificationType(type)) navigation.navigate('Notifications');
    else if (type === 'newFollower' || type === 'mutual')
      navigation.navigate('Profile', { userId: refId });
    else if (type === 'stillLooking') navigation.popTo('Tabs', { screen: 'Me' });
    else navigation.navigate('EventDetail', { eventId: refId });
  };
}
