import { StyleSheet } from 'react-native';

import { AvatarStack } from '@/components/ui/avatar';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import type { NamedAttendee } from '@/utils/hosting/attendee-list';

type PairCardProps = { tableNumber: number; attendees: NamedAttendee[] };

export function PairCard({ tableNumber, attendees }: PairCardProps) {
  return (
    <Card accessible style={styles.card}>
      <Row justify="space-between">
        <Text variant="overline" color="eventAccent">{`Table ${tableNumber}`}</Text>
        <AvatarStack profiles={attendees} />
      </Row>
      <Text variant="headline">{attendees.map(({ displayName }) => displayName).join(' & ')}</Text>
      {attendees
        .filter(({ state }) => state !== 'checkedIn')
        .map(({ userId, displayName }) => (
          <Text key={userId} variant="caption" color="danger">{`${displayName} isn’t here`}</Text>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: SPACING.xs,
    padding: SPACING.lg,
    paddingVertical: 10,
    borderRadius: RADII.block,
  },
});
