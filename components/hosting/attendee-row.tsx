import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';

import { AdmitButton } from '@/components/hosting/admit-button';
import type { HostContentProps } from '@/components/hosting/host-screen';
import { Avatar } from '@/components/ui/avatar';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { Icon } from '@/components/ui/icon';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type ColorName, MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useSetAttendance } from '@/hooks/hosting/use-host-actions';
import { describeAttendance, type NamedAttendee } from '@/utils/hosting/attendee-list';
import { canEditAttendance } from '@/utils/live-event/round-timing';
import { formatTime } from '@/utils/time/format-time';

const AVATAR_WIDTH = 36;

export type AttendeeRowProps = HostContentProps & {
  attendee: NamedAttendee;
  onOpenMenu: (userId: string) => void;
};

function findBadge({ hasProfile, isWalkIn }: NamedAttendee): BadgeProps | undefined {
  return hasProfile ? undefined : { label: isWalkIn ? 'Walk-in' : 'No profile', tone: 'accent' };
}

type StaticAttendeeRowProps = PropsWithChildren<{
  attendee: NamedAttendee;
  subtitle: string;
  subtitleColor?: ColorName;
}>;

/** A row that is not itself a control. */
export function StaticAttendeeRow({
  attendee,
  subtitle,
  subtitleColor = 'textSecondary',
  children,
}: StaticAttendeeRowProps) {
  const badge = findBadge(attendee);
  return (
    <Row gap="lg" style={styles.staticRow}>
      <Avatar profile={attendee} width={AVATAR_WIDTH} />
      <Column accessible fills>
        <Row wraps style={styles.nameLine}>
          <Text variant="headline" style={layoutStyles.shrink}>
            {attendee.displayName}
          </Text>
          {badge && <Badge {...badge} />}
        </Row>
        <Text variant="footnote" color={subtitleColor}>
          {subtitle}
        </Text>
      </Column>
      <Row>{children}</Row>
    </Row>
  );
}

export function MenuButton({ attendee, onOpenMenu }: Omit<AttendeeRowProps, 'hostedEvent'>) {
  return (
    <Touchable
      aria-label={`More for ${attendee.displayName}`}
      onPress={() => onOpenMenu(attendee.userId)}
      style={styles.menuButton}
    >
      <Icon name="ellipsis-vertical" color="textSecondary" />
    </Touchable>
  );
}

export function AttendeeRow({ hostedEvent, attendee, onOpenMenu }: AttendeeRowProps) {
  const { event, checkInPhase } = hostedEvent;
  const { state, checkedInAt } = attendee;
  const clock = useClockSettings();
  const setAttendance = useSetAttendance(event.id);
  const timePrefix = useIsCompactLayout() ? 'In at' : 'Checked in';
  const subtitle =
    state === 'checkedIn' && checkedInAt
      ? `${timePrefix} ${formatTime(checkedInAt, clock, event.timeZone)}`
      : describeAttendance(attendee, checkInPhase);
  const isEditable = canEditAttendance(checkInPhase);
  const menuButton = <MenuButton attendee={attendee} onOpenMenu={onOpenMenu} />;

  if (!isEditable || state === 'waitlisted') {
    return (
      <StaticAttendeeRow attendee={attendee} subtitle={subtitle}>
        {isEditable && (
          <AdmitButton hostedEvent={hostedEvent} attendee={attendee} variant="outlined" />
        )}
        {menuButton}
      </StaticAttendeeRow>
    );
  }

  return (
    <Row>
      <SwitchRow
        title={attendee.displayName}
        badge={findBadge(attendee)}
        subtitle={subtitle}
        subtitleColor={state === 'checkedIn' ? 'success' : 'textSecondary'}
        leading={<Avatar profile={attendee} width={AVATAR_WIDTH} />}
        isOn={state === 'checkedIn'}
        onChange={(isOn) => setAttendance(attendee, isOn ? 'checkedIn' : 'absent')}
        style={layoutStyles.fill}
      />
      {menuButton}
    </Row>
  );
}

const styles = StyleSheet.create({
  staticRow: { paddingVertical: 9 },
  nameLine: { columnGap: SPACING.md },
  menuButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
