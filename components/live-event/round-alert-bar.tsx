import { type PropsWithChildren, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AttendeeMonitor, type RoundAlert } from '@/components/live-event/attendee-monitor';
import { Icon } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { TopBarLayout } from '@/components/ui/top-bar-layout';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';

/** The tabs have the live banner. */
const ROUTES_WITH_ROUND_STATUS = ['LiveRound', 'Tabs'];

function AlertNotice({ eventId, title, onDismiss }: RoundAlert & { onDismiss: () => void }) {
  const navigation = useStackNavigation();
  return (
    <Notice
      tone="event"
      icon="radio"
      title={title}
      action={{
        label: 'Open',
        onPress: () => navigation.navigate('LiveRound', { eventId }, { pop: true }),
      }}
      trailing={
        <Touchable aria-label="Dismiss" onPress={onDismiss} style={styles.dismissButton}>
          <Icon name="close" size={20} color="eventAccent" />
        </Touchable>
      }
    />
  );
}

type RoundAlertBarProps = PropsWithChildren<{ routeName?: string; hasProfile: boolean }>;

/** Shows a new round, a partner's departure and the finish above any screen that would hide them. */
export function RoundAlertBar({ routeName = '', hasProfile, children }: RoundAlertBarProps) {
  const [alert, setAlert] = useState<RoundAlert>();
  if (alert && ROUTES_WITH_ROUND_STATUS.includes(routeName)) setAlert(undefined);

  return (
    <TopBarLayout bar={alert && <AlertNotice {...alert} onDismiss={() => setAlert(undefined)} />}>
      {children}
      {hasProfile && <AttendeeMonitor onAlert={setAlert} />}
    </TopBarLayout>
  );
}

const styles = StyleSheet.create({
  dismissButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -SPACING.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
