import type { UseQueryResult } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import { Notice } from '@/components/ui/notice';
import { QueryBanner } from '@/components/ui/query-content';
import { RADII, SCREEN_INSET, SHADOWS } from '@/constants/theme';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import type { MapContent } from '@/types/api.generated';

/** The offline, error and empty states, as banners that leave the map usable. */
export function MapStatus({ query }: { query: UseQueryResult<MapContent> }) {
  const navigation = useStackNavigation();
  const isEmpty = query.data?.cells.length === 0 && query.data.events.length === 0;
  return (
    <>
      <QueryBanner query={query} />
      {isEmpty && (
        <View style={styles.notice}>
          <Notice
            tone="event"
            icon="map"
            title="No pins here yet"
            action={{ label: 'Widen radius', onPress: () => navigation.navigate('EditLocation') }}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SCREEN_INSET, borderRadius: RADII.input, boxShadow: SHADOWS.pin },
});
