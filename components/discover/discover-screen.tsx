import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { RoleChip, RoleSheet, ToggleFilters } from '@/components/discover/discover-filters';
import { MatchList } from '@/components/discover/match-list';
import { UnlistedNotice } from '@/components/discover/unlisted-notice';
import { SearchAreaButton } from '@/components/location/search-area-button';
import { NotificationBell } from '@/components/notifications/notification-bell';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { TabHeader } from '@/components/ui/screen-header';
import { SearchField } from '@/components/ui/search-field';
import { MIN_TOUCH_SIZE, SCREEN_INSET } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useDiscoverFilters } from '@/hooks/discover/use-discover-filters';

export function DiscoverScreen() {
  const { filters, saveFilters } = useDiscoverFilters();
  const isCompactLayout = useIsCompactLayout();
  const [searchText, setSearchText] = useState('');
  // SearchField holds its own text, so a new key is what empties it.
  const [searchFieldKey, setSearchFieldKey] = useState(0);
  const [isRoleSheetOpen, setIsRoleSheetOpen] = useState(false);
  const openRoleSheet = () => setIsRoleSheetOpen(true);

  function clearFilters() {
    saveFilters({});
    setSearchText('');
    setSearchFieldKey(searchFieldKey + 1);
  }

  return (
    <Screen>
      <TabHeader title="Discover">
        <SearchAreaButton />
        <NotificationBell />
      </TabHeader>
      <Row gap="md" style={styles.search}>
        <Column fills>
          <SearchField
            key={searchFieldKey}
            placeholder="Name or neighborhood"
            onSearch={setSearchText}
          />
        </Column>
        {!isCompactLayout && (
          <RoleChip role={filters.role} onPress={openRoleSheet} style={styles.roleFilter} />
        )}
      </Row>
      <ToggleFilters filters={filters} onChange={saveFilters}>
        {isCompactLayout && <RoleChip role={filters.role} onPress={openRoleSheet} />}
      </ToggleFilters>
      <UnlistedNotice />
      <MatchList
        filters={{ ...filters, searchText: searchText || undefined }}
        onClearFilters={clearFilters}
        onShowHiddenProfiles={() => saveFilters({ ...filters, isViable: undefined })}
      />
      {isRoleSheetOpen && (
        <RoleSheet
          filters={filters}
          onChange={saveFilters}
          onClose={() => setIsRoleSheetOpen(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_INSET },
  roleFilter: { minHeight: MIN_TOUCH_SIZE },
});
