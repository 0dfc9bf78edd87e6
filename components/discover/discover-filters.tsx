import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Chip } from '@/components/ui/chip';
import { OptionSheet } from '@/components/ui/option-sheet';
import { SCREEN_INSET, SPACING } from '@/constants/theme';
import { useIsNarrowLayout } from '@/hooks/app/use-compact-layout';
import type { ProfileFilters } from '@/hooks/discover/use-ranked-profiles';
import { ROLE_LABELS } from '@/utils/profiles/profile-labels';

const ANY_ROLE_LABEL = 'Any role';

const ROLE_OPTIONS = [
  { value: undefined, label: ANY_ROLE_LABEL, icon: 'people' },
  { value: 'seeker', label: ROLE_LABELS.seeker, icon: 'search' },
  { value: 'holder', label: ROLE_LABELS.holder, icon: 'key' },
] as const;

const TOGGLE_FILTERS = [
  { name: 'hasBudgetOverlap', label: 'Budget overlap', icon: 'wallet-outline' },
  { name: 'isPetCompatible', label: 'Pet match', icon: 'paw-outline' },
] as const;

type DiscoverFiltersProps = {
  filters: ProfileFilters;
  onChange: (filters: ProfileFilters) => void;
};

export function DiscoverFilters({ filters, onChange }: DiscoverFiltersProps) {
  const [isRoleSheetOpen, setIsRoleSheetOpen] = useState(false);
  const isNarrowLayout = useIsNarrowLayout();

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <Chip
          label={filters.role ? ROLE_LABELS[filters.role] : ANY_ROLE_LABEL}
          trailingIcon="chevron-down"
          isSelected={filters.role !== undefined}
          onPress={() => setIsRoleSheetOpen(true)}
        />
        {TOGGLE_FILTERS.map(({ name, label, icon }) => {
          const isOn = filters[name] === true;
          const stateIcon = isOn ? 'checkmark' : icon;
          return (
            <Chip
              key={name}
              role="checkbox"
              aria-checked={isOn}
              label={label}
              icon={isNarrowLayout ? undefined : stateIcon}
              isSelected={isOn}
              // An undefined filter has the same query key as the unfiltered list.
              onPress={() => onChange({ ...filters, [name]: isOn ? undefined : true })}
            />
          );
        })}
      </ScrollView>
      {isRoleSheetOpen && (
        <OptionSheet
          title="Who do you want to see?"
          options={ROLE_OPTIONS}
          value={filters.role}
          onChange={(role) => onChange({ ...filters, role })}
          onClose={() => setIsRoleSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { gap: SPACING.md, paddingHorizontal: SCREEN_INSET, paddingVertical: 10 },
});
