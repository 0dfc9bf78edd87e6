import { type PropsWithChildren, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { SwitchRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/option-sheet';
import type { SegmentOption } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { type NamedAttendee, useSetAttendance } from '@/hooks/hosting/use-attendees';
import type { Attendance } from '@/server/src/shared/attendance';
import type { Event } from '@/types/api.generated';
import { describeAttendance } from '@/utils/hosting/attendee-list';
import { canEditAttendance, type CheckInPhase } from '@/utils/live-event/round-timing';
import { formatTime } from '@/utils/time/format-time';

const AVATAR_WIDTH = 36;

const ARRIVED_OPTIONS: SegmentOption<Attendance>[] = [
  { value: 'checkedIn', label: 'Checked in', icon: 'checkmark-circle' },
  { value: 'departed', label: 'Left early', icon: 'walk' },
];

export type AttendeeRowProps = {
  event: Event;
  checkInPhase: CheckInPhase;
  attendee: NamedAttendee;
};

type StaticAttendeeRowProps = PropsWithChildren<{ attendee: NamedAttendee; subtitle: string }>;

/** A row that is not itself a control. */
export function StaticAttendeeRow({ attendee, subtitle, children }: StaticAttendeeRowProps) {
  return (
    <Row gap="lg" style={styles.staticRow}>
      <Avatar profile={attendee} width={AVATAR_WIDTH} />
      <Column accessible fills>
        <Text variant="headline">{attendee.displayName}</Text>
        <Text variant="footnote" color="textSecondary">
          {subtitle}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

export function AttendeeRow({ event, checkInPhase, attendee }: AttendeeRowProps) {
  const { displayName, state, checkedInAt, hasHadTable, wasWaitlisted } = attendee;
  const clock = useClockSettings();
  const setAttendance = useSetAttendance(event.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const timePrefix = useIsCompactLayout() ? 'In at' : 'Checked in';
  const subtitle =
    state === 'checkedIn' && checkedInAt
      ? `${timePrefix} ${formatTime(checkedInAt, clock, event.timeZone)}`
      : describeAttendance(attendee, checkInPhase);
  const undoOption: SegmentOption<Attendance> = {
    value: 'absent',
    label: wasWaitlisted ? 'Back to the waitlist' : 'Not checked in',
    icon: 'close-circle',
  };

  if (!canEditAttendance(checkInPhase))
    return <StaticAttendeeRow attendee={attendee} subtitle={subtitle} />;

  return (
    <Row>
      <SwitchRow
        title={displayName}
        subtitle={subtitle}
        subtitleColor={state === 'checkedIn' ? 'success' : 'textSecondary'}
        leading={<Avatar profile={attendee} width={AVATAR_WIDTH} />}
        offlineAction="check people in"
        isOn={state === 'checkedIn'}
        onChange={(isOn) => setAttendance(attendee, isOn ? 'checkedIn' : 'absent')}
        style={layoutStyles.fill}
      />
      <Touchable
        aria-label={`More for ${displayName}`}
        offlineAction="change attendance"
        onPress={() => setIsSheetOpen(true)}
        style={styles.menuButton}
      >
        <Icon name="ellipsis-vertical" color="textSecondary" />
      </Touchable>
      {isSheetOpen && (
        <OptionSheet<Attendance>
          title={displayName}
          options={hasHadTable ? ARRIVED_OPTIONS : [...ARRIVED_OPTIONS, undoOption]}
          value={state === 'checkedIn' || state === 'departed' ? state : 'absent'}
          onChange={(attendance) => setAttendance(attendee, attendance)}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  staticRow: { paddingVertical: 10 },
  menuButton: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    marginRight: -SPACING.xl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
