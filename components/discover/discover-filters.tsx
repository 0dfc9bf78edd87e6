import type { PropsWithChildren } from 'react';
import { ScrollView, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SCREEN_INSET, SPACING } from '@/constants/theme';
import type { DiscoverFilters } from '@/hooks/discover/use-discover-filters';
import { ROLE_LABELS } from '@/utils/profiles/profile-labels';

const ANY_ROLE_LABEL = 'Any role';
const SHORT_ROLE_LABELS = { ...ROLE_LABELS, seeker: 'Looking' };

const ROLE_OPTIONS = [
  { value: undefined, label: ANY_ROLE_LABEL, icon: 'people' },
  { value: 'seeker', label: ROLE_LABELS.seeker, icon: 'search' },
  { value: 'holder', label: ROLE_LABELS.holder, icon: 'key' },
] as const;

const TOGGLE_FILTERS = [
  { name: 'isViable', label: 'Could work' },
  { name: 'hasBudgetOverlap', label: 'Budget overlap' },
  { name: 'isPetCompatible', label: 'Pet match' },
] as const;

type FilterProps = { filters: DiscoverFilters; onChange: (filters: DiscoverFilters) => void };

type RoleChipProps = Pick<DiscoverFilters, 'role'> & {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
};

export function RoleChip({ role, onPress, style }: RoleChipProps) {
  return (
    <Chip
      label={role ? SHORT_ROLE_LABELS[role] : ANY_ROLE_LABEL}
      aria-label={role ? ROLE_LABELS[role] : ANY_ROLE_LABEL}
      trailingIcon="chevron-down"
      isSelected={role !== undefined}
      onPress={onPress}
      style={style}
    />
  );
}

export function RoleSheet({ filters, onChange, onClose }: FilterProps & { onClose: () => void }) {
  return (
    <OptionSheet
      title="Who do you want to see?"
      options={ROLE_OPTIONS}
      value={filters.role}
      onChange={(role) => onChange({ ...filters, role })}
      onClose={onClose}
    />
  );
}

/** children are further chips, which come first. */
export function ToggleFilters({ filters, onChange, children }: PropsWithChildren<FilterProps>) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        {children}
        {TOGGLE_FILTERS.map(({ name, label }) => {
          const isOn = filters[name] === true;
          return (
            <Chip
              key={name}
              role="checkbox"
              aria-checked={isOn}
              label={label}
              icon={isOn ? 'checkmark' : undefined}
              isSelected={isOn}
              isRepeatable
              // An undefined filter has the same query key as the unfiltered list.
              onPress={() => onChange({ ...filters, [name]: isOn ? undefined : true })}
            />
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.md, paddingHorizontal: SCREEN_INSET, paddingVertical: 10 },
});
