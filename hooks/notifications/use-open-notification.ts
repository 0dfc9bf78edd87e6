import { StackActions, useNavigation } from '@react-navigation/native';

import { type AlertTarget, MESSAGE_ALERT_TYPE } from '@/services/notifications/PushGateway';
import { isKnownNotificationType } from '@/utils/notifications/notification-labels';

/** Returns a function that opens the screen which a notification or an alert is about. */
export function useOpenNotification(): (target: AlertTarget) => void {
  // Alerts are handled outside every screen, where navigation has no stack methods such as popTo.
  const navigation = useNavigation();
  const openTab = (screen: 'Connections' | 'Me') =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen }));

  return ({ type, refId, profile }) => {
    if (type === MESSAGE_ALERT_TYPE) navigation.navigate('Conversation', { userId: refId });
    else if (type === 'viewingReminder' && profile)
      navigation.navigate('Conversation', { userId: profile.userId });
    else if (type === 'viewingCancelled') openTab('Connections');
    else if (!isKnownNotificationType(type)) navigation.navigate('Notifications');
    else if (type === 'newFollower' || type === 'mutual')
      navigation.navigate('Profile', { userId: refId });
    else if (type === 'stillLooking') openTab('Me');
    else navigation.navigate('EventDetail', { eventId: refId });
  };
}
