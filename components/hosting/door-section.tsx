import { StyleSheet } from 'react-native';

import { AdmitButton } from '@/components/hosting/admit-button';
import {
  type AttendeeRowProps,
  MenuButton,
  StaticAttendeeRow,
} from '@/components/hosting/attendee-row';
import type { HostContentProps } from '@/components/hosting/host-screen';
import { Button } from '@/components/ui/button';
import { Column, Row } from '@/components/ui/layout';
import { RowGroup } from '@/components/ui/list-row';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { SPACING } from '@/constants/theme';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useSetAttendance } from '@/hooks/hosting/use-host-actions';
import { listDoorRequests, SHORT_ROLE_LABELS } from '@/utils/hosting/attendee-list';
import { formatTime } from '@/utils/time/format-time';

type DoorRowProps = AttendeeRowProps & { attendee: { doorRequestedAt: string } };

function DoorRow({ hostedEvent, attendee, onOpenMenu }: DoorRowProps) {
  const { event } = hostedEvent;
  const clock = useClockSettings();
  const setAttendance = useSetAttendance(event.id);
  const separator = useIsCompactLayout() ? '\n' : ' · ';
  const isWaiting = attendee.state === 'waitlisted';
  const status = isWaiting
    ? formatTime(attendee.doorRequestedAt, clock, event.timeZone)
    : 'Admitted';

  return (
    <StaticAttendeeRow
      attendee={attendee}
      subtitle={`${status}${separator}${SHORT_ROLE_LABELS[attendee.role]}`}
      subtitleColor={isWaiting ? 'textSecondary' : 'success'}
    >
      {isWaiting ? (
        <AdmitButton hostedEvent={hostedEvent} attendee={attendee} />
      ) : (
        <Button
          label="Undo"
          aria-label={`Undo admitting ${attendee.displayName}`}
          variant="outlined"
          isCompact
          onPress={() => setAttendance(attendee, 'absent')}
        />
      )}
      <MenuButton attendee={attendee} onOpenMenu={onOpenMenu} />
    </StaticAttendeeRow>
  );
}

type DoorSectionProps = HostContentProps &
  Pick<AttendeeRowProps, 'onOpenMenu'> & { onAddWalkIn: () => void };

export function DoorSection({ hostedEvent, onOpenMenu, onAddWalkIn }: DoorSectionProps) {
  const doorRequests = listDoorRequests(hostedEvent.attendees);
  return (
    <Column gap="md">
      <Row justify="space-between" wraps style={styles.heading}>
        <Text role="heading" variant="title3">
          At the door
        </Text>
        <TextButton label="Add a walk-in" icon="person-add" onPress={onAddWalkIn} />
      </Row>
      {doorRequests.length === 0 ? (
        <Text variant="footnote" color="textSecondary" style={styles.emptyText}>
          No one is waiting. People who ask to join after the start appear here.
        </Text>
      ) : (
        <RowGroup>
          {doorRequests.map((attendee) => (
            <DoorRow
              key={attendee.userId}
              hostedEvent={hostedEvent}
              attendee={attendee}
              onOpenMenu={onOpenMenu}
            />
          ))}
        </RowGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  heading: { marginVertical: -SPACING.md, paddingHorizontal: SPACING.xs },
  emptyText: { marginTop: -SPACING.md, paddingHorizontal: SPACING.xs },
});
