import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DiscoverFilters } from '@/components/discover/discover-filters';
import { MatchList } from '@/components/discover/match-list';
import { SearchAreaButton } from '@/components/location/search-area-button';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { SCREEN_INSET } from '@/constants/theme';
import type { ProfileFilters } from '@/hooks/discover/use-ranked-profiles';

export function DiscoverScreen() {
  const [filters, setFilters] = useState<ProfileFilters>({});
  const [searchText, setSearchText] = useState('');
  // SearchField holds its own text, so a new key is what empties it.
  const [searchFieldKey, setSearchFieldKey] = useState(0);

  function clearFilters() {
    setFilters({});
    setSearchText('');
    setSearchFieldKey(searchFieldKey + 1);
  }

  return (
    <Screen>
      <TabHeader title="Discover">
        <SearchAreaButton />
        <NotificationBell />
      </TabHeader>
      <View style={styles.search}>
        <SearchField
          key={searchFieldKey}
          placeholder="Search by name or neighborhood"
          onSearch={setSearchText}
        />
      </View>
      <DiscoverFilters filters={filters} onChange={setFilters} />
      <MatchList
        filters={{ ...filters, searchText: searchText || undefined }}
        onClearFilters={clearFilters}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_INSET },
});
