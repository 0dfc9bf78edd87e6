import { useState } from 'react';
import { useController } from 'react-hook-form';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Chip } from '@/components/ui/chip';
import { Divider } from '@/components/ui/divider';
import { OptionRow } from '@/components/ui/option-sheet';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import type { ProfileControl } from '@/hooks/profile-form/use-profile-form';
import { searchCurrencies } from '@/utils/profile-form/currencies';

type CurrencySheetProps = {
  value: string;
  onChange: (currency: string) => void;
  onClose: () => void;
};

function CurrencySheet({ value, onChange, onClose }: CurrencySheetProps) {
  const [searchText, setSearchText] = useState('');

  function selectCurrency(currency: string) {
    onChange(currency);
    onClose();
  }

  return (
    <BottomSheet title="Currency" hasOwnScrollView onClose={onClose}>
      <SearchField placeholder="Search by name or code" onSearch={setSearchText} />
      <FlatList
        role="radiogroup"
        aria-label="Currencies"
        data={searchCurrencies(searchText, value)}
        keyExtractor={({ code }) => code}
        renderItem={({ item: { code, name } }) => (
          <OptionRow
            title={name}
            subtitle={code}
            isSelected={code === value}
            onPress={() => selectCurrency(code)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <Text color="textSecondary" align="center" style={styles.emptyMessage}>
            No currency matches that. Try its three-letter code, like EUR.
          </Text>
        }
        keyboardShouldPersistTaps="handled"
        style={styles.list}
      />
    </BottomSheet>
  );
}

export function CurrencyPicker({ control }: { control: ProfileControl }) {
  const [isOpen, setIsOpen] = useState(false);
  const {
    field: { value, onChange },
  } = useController({ control, name: 'currency' });

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <Chip
        label={value}
        aria-label={`Currency, ${value}`}
        trailingIcon="chevron-down"
        onPress={openSheet}
        style={styles.chip}
      />
      {isOpen && (
        <CurrencySheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { marginVertical: -SPACING.xxs, gap: SPACING.xxs },
  // A fixed height keeps the search field still while the number of results changes.
  list: { height: 440, flexGrow: 0 },
  emptyMessage: { padding: SPACING.xxl },
});
