import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/layout';
import { type ColorName, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

const MAX_SEATS_PER_ROW = 30;
const MAX_TALL_SEATS_PER_ROW = 17;
const MAX_SEAT_WIDTH = 25;

type CapacityBarProps = { capacity: number; occupiedCount: number; color?: ColorName };

/** One arch per seat. It is decorative: the text beside it gives the numbers. */
export function CapacityBar({ capacity, occupiedCount, color = 'eventAccent' }: CapacityBarProps) {
  const { colors } = useTheme();
  const rowCount = Math.ceil(capacity / MAX_SEATS_PER_ROW);
  const columnCount = Math.ceil(capacity / rowCount);
  // Fewer seats are wider, and need more height to keep the arch shape.
  const height = columnCount > MAX_TALL_SEATS_PER_ROW ? 17 : 27;

  function getSeatStyle(seatIndex: number) {
    if (seatIndex < occupiedCount)
      return { backgroundColor: colors[color], borderColor: colors[color] };
    // An invisible seat pads the second row of an odd capacity, so that the columns align.
    return { borderColor: seatIndex < capacity ? colors.borderStrong : 'transparent' };
  }

  return (
    <Column aria-hidden gap="xs">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <Row key={rowIndex} style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => (
            <View
              key={columnIndex}
              style={[styles.seat, { height }, getSeatStyle(rowIndex * columnCount + columnIndex)]}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { gap: 3 },
  seat: {
    flex: 1,
    maxWidth: MAX_SEAT_WIDTH,
    borderWidth: 1,
    borderRadius: SPACING.xxs,
    borderTopLeftRadius: MAX_SEAT_WIDTH / 2,
    borderTopRightRadius: MAX_SEAT_WIDTH / 2,
  },
});
