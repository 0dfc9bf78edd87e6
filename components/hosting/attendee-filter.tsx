import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { getArrivedLabel } from '@/utils/hosting/attendance-counts';
import type { AttendeeGroups } from '@/utils/hosting/attendee-list';

const FILTER_ICONS = {
  admitted: 'people',
  arrived: 'checkmark-circle',
  departed: 'walk',
  absent: 'time',
} as const;
const FILTER_VALUES = ['admitted', 'arrived', 'departed', 'absent'] as const;

export type AttendeeFilterValue = (typeof FILTER_VALUES)[number];

type AttendeeFilterProps = {
  groups: AttendeeGroups;
  hasEnded: boolean;
  value: AttendeeFilterValue;
  onChange: (value: AttendeeFilterValue) => void;
};

export function AttendeeFilter({ groups, hasEnded, value, onChange }: AttendeeFilterProps) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const names = {
    admitted: 'All',
    arrived: getArrivedLabel(groups, hasEnded),
    departed: 'Left early',
    absent: hasEnded ? 'No-shows' : 'Not here',
  };
  const getLabel = (filter: AttendeeFilterValue) => `${names[filter]} ${groups[filter].length}`;

  return (
    <>
      <Chip
        label={getLabel(value)}
        aria-label={`Show: ${getLabel(value)}`}
        trailingIcon="chevron-down"
        isSelected={value !== 'admitted'}
        onPress={() => setIsSheetOpen(true)}
        style={styles.chip}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Show"
          options={FILTER_VALUES.map((filter) => ({
            value: filter,
            label: getLabel(filter),
            icon: FILTER_ICONS[filter],
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { minHeight: MIN_TOUCH_SIZE, maxWidth: '50%' },
});
