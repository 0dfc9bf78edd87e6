import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { CellPreview } from '@/components/map/cell-preview';
import { EventsPreview } from '@/components/map/events-preview';
import { MapHeader } from '@/components/map/map-header';
import { useMapMarkerProps } from '@/components/map/map-markers';
import { MapSheet } from '@/components/map/map-sheet';
import { MapStatus } from '@/components/map/map-status';
import { IconButton } from '@/components/ui/icon-button';
import { FocusedStatusBar, useTopInset } from '@/components/ui/screen';
import { SCREEN_INSET, SHADOWS, SPACING } from '@/constants/theme';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useRefetchOnFocus } from '@/hooks/app/use-refetch-on-focus';
import { useTheme } from '@/hooks/app/use-theme';
import { useMapContentQuery } from '@/hooks/map/use-map-content';
import { useMapSelection } from '@/hooks/map/use-map-selection';
import type { MapArea, MapSurfaceHandle } from '@/services/device/MapSurface';
import { getFitArea, type MapCamera } from '@/utils/location/map-projection';
import { getOverviewArea } from '@/utils/map/overview-area';

function SearchAreaMap({ searchArea }: { searchArea: MapArea }) {
  const { colors, isDark } = useTheme();
  const { MapSurface } = useAdapters();
  const { width } = useWindowDimensions();
  const topInset = useTopInset();
  const query = useMapContentQuery();
  useRefetchOnFocus(query);
  const selection = useMapSelection(query.data);
  const mapRef = useRef<MapSurfaceHandle>(null);
  const [sheetHeight, setSheetHeight] = useState(0);

  const overviewArea = query.data ? getOverviewArea(searchArea, query.data) : searchArea;
  const showOverview = () => mapRef.current?.showArea(overviewArea);
  // Only the first content moves the camera, because the user may have moved it since.
  const hasContent = query.data !== undefined;
  const handleFirstContent = useEffectEvent(() => {
    if (overviewArea.radiusKm > searchArea.radiusKm) showOverview();
  });
  useEffect(() => {
    if (hasContent) handleFirstContent();
  }, [hasContent]);

  // Keeps the selected pin clear of the sheet.
  const { lat, lng } = selection.cell ?? selection.events[0] ?? {};
  useEffect(() => {
    if (lat !== undefined && lng !== undefined) mapRef.current?.showPoint({ lat, lng });
  }, [lat, lng, sheetHeight]);

  function expandCluster(camera: MapCamera) {
    selection.clearSelection();
    mapRef.current?.showArea(getFitArea(camera, width));
  }

  const markerProps = useMapMarkerProps({
    content: query.data,
    searchArea,
    selection,
    onExpandCluster: expandCluster,
  });

  return (
    <View style={[styles.screen, { paddingTop: topInset }]}>
      <FocusedStatusBar isOverDarkContent={isDark} />
      <MapSurface
        ref={mapRef}
        accessibilityLabel="Map of people and events"
        initialArea={overviewArea}
        circle={searchArea}
        bottomInset={selection.hasSelection ? sheetHeight : 0}
        onPress={selection.clearSelection}
        {...markerProps}
      />
      <LinearGradient
        colors={[colors.background, `${colors.background}00`]}
        locations={[0.4, 1]}
        style={[styles.statusBarFade, { height: topInset + SPACING.xxl }]}
      />
      <MapHeader content={query.data} isLoading={query.isLoading} />
      {/* A cell's preview shows the banner of its own query. */}
      {!selection.cell && <MapStatus query={query} />}
      <IconButton
        icon="locate"
        label="Back to my search area"
        onPress={showOverview}
        style={styles.recenterButton}
      />
      {selection.hasSelection && (
        <MapSheet onHeightChange={setSheetHeight} onClose={selection.clearSelection}>
          {selection.cell ? (
            // A new profileCount remounts the preview, which refetches its profiles.
            <CellPreview
              key={`${selection.cell.geohash5}-${selection.cell.profileCount}`}
              cell={selection.cell}
            />
          ) : (
            <EventsPreview events={selection.events} />
          )}
        </MapSheet>
      )}
    </View>
  );
}

export function MapScreen() {
  const { lat, lng, radiusKm } = useOwnProfile().searchArea;
  // A new search area resets the camera and the selection.
  return <SearchAreaMap key={`${lat},${lng},${radiusKm}`} searchArea={{ lat, lng, radiusKm }} />;
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  statusBarFade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  recenterButton: {
    alignSelf: 'flex-end',
    margin: SCREEN_INSET,
    marginTop: 'auto',
    boxShadow: SHADOWS.pin,
  },
});
