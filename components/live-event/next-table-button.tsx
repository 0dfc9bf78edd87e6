import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { OwnTableList, OwnTableTile } from '@/components/live-event/own-table-list';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Icon } from '@/components/ui/icon';
import { layoutStyles } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/theme';
import type { Event, OwnTable, Round } from '@/types/api.generated';

function describeNextTable(table: OwnTable | undefined): string {
  if (!table) return 'the finish';
  return table.partner ? `table ${table.tableNumber} with ${table.partner.firstName}` : 'a break';
}

/** "Next: table 2 with Noah". It opens the list of all the attendee's tables. */
export function NextTableButton({ event, round }: { event: Event; round: Round }) {
  const [isListOpen, setIsListOpen] = useState(false);
  const nextTable = round.nextTables?.[0];
  const description = describeNextTable(nextTable);

  return (
    <>
      <Touchable
        aria-label={`Next: ${description}`}
        accessibilityHint="Shows all your tables"
        onPress={() => setIsListOpen(true)}
        style={styles.button}
      >
        {nextTable && <OwnTableTile tableNumber={nextTable.tableNumber} />}
        <Text variant="headline" numberOfLines={2} style={layoutStyles.shrink}>
          <Text variant="headline" color="textSecondary">
            {'Next: '}
          </Text>
          {description}
        </Text>
        <Icon name="chevron-up" size={18} color="textSecondary" />
      </Touchable>
      {isListOpen && (
        <BottomSheet title="Your tables" onClose={() => setIsListOpen(false)}>
          <OwnTableList event={event} round={round} />
        </BottomSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
  },
});
