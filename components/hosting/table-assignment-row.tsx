import { StaticAttendeeRow } from '@/components/hosting/attendee-row';
import { TableTile } from '@/components/live-event/table-tile';
import { IconTile } from '@/components/ui/icon-tile';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { describeAssignment, type TableAssignment } from '@/utils/hosting/table-assignments';

export function TableAssignmentRow({ assignment }: { assignment: TableAssignment }) {
  const { attendee, tableNumber } = assignment;
  return (
    <StaticAttendeeRow attendee={attendee} subtitle={describeAssignment(assignment)}>
      {tableNumber === undefined ? (
        <IconTile icon="cafe" tone="neutral" size={36} />
      ) : (
        <Row accessible role="group" aria-label={`Table ${tableNumber}`} gap="md">
          <Text variant="overline" color="textSecondary" maxFontSizeMultiplier={1.2}>
            Table
          </Text>
          <TableTile tableNumber={tableNumber} />
        </Row>
      )}
    </StaticAttendeeRow>
  );
}
