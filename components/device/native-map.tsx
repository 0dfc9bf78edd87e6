import { useIsFocused } from '@react-navigation/native';
import { Fragment, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, {
  Circle,
  type LatLng,
  type MapMarker as MarkerHandle,
  type MapPressEvent,
  Marker,
  type Region,
} from 'react-native-maps';

import { getCircleStyle, getGoogleMapStyle } from '@/constants/map-style';
import { DURATIONS_MS } from '@/constants/theme';
import { PhotoDisplayContext } from '@/hooks/app/use-photo-display-listener';
import { useIsScreenReaderEnabled } from '@/hooks/app/use-screen-reader';
import { useTheme } from '@/hooks/app/use-theme';
import type { Coordinates } from '@/server/src/shared/distance';
import type { MapArea, MapMarker, MapSurfaceProps } from '@/services/device/MapSurface';
import { calculateZoom, getFitRegion } from '@/utils/location/map-projection';

// Apple Maps also reports a marker press as a map press, once its double-tap recognizer fails.
const DUPLICATE_PRESS_WINDOW_MS = 600;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toCoordinates({ latitude, longitude }: LatLng): Coordinates {
  return { lat: latitude, lng: longitude };
}

type NativeMarkerProps = {
  marker: MapMarker;
  hasTitle: boolean;
  onPress: (marker: MapMarker) => void;
};

// Android shows a bitmap of the content. tracksViewChanges, which is on by default, renews it for a
// few frames after a layout change and then stops, so it misses a new color or a loaded photo.
function redrawMarker(marker: MarkerHandle | null): void {
  if (Platform.OS === 'android') marker?.redraw();
}

function NativeMarker({ marker, hasTitle, onPress }: NativeMarkerProps) {
  const { colors } = useTheme();
  const markerRef = useRef<MarkerHandle>(null);

  useEffect(() => redrawMarker(markerRef.current), [marker.content, colors]);

  return (
    <Marker
      ref={markerRef}
      coordinate={toLatLng(marker)}
      anchor={CENTER_ANCHOR}
      title={hasTitle ? marker.accessibilityLabel : undefined}
      stopPropagation
      onPress={() => onPress(marker)}
    >
      {/* The marker takes the size of its first native child, so that view must not be flattened. */}
      <View collapsable={false}>
        <PhotoDisplayContext value={() => redrawMarker(markerRef.current)}>
          {marker.content}
        </PhotoDisplayContext>
      </View>
    </Marker>
  );
}

export function NativeMap({
  ref,
  accessibilityLabel,
  initialArea,
  circle,
  markers,
  isStatic,
  bottomInset = 0,
  onPress,
  onZoomChange,
  onCenterChange,
}: MapSurfaceProps) {
  const { colors, isDark, isMotionReduced } = useTheme();
  // Screen readers speak a marker's title, but a title also opens a callout on each press.
  const hasMarkerTitles = useIsScreenReaderEnabled();
  const mapRef = useRef<MapView>(null);
  const pendingAreaRef = useRef<MapArea>(undefined);
  const widthRef = useRef(0);
  const markerPressedAtRef = useRef(-Infinity);
  // Android detaches a covered map, which then keeps every marker that is removed meanwhile. So the
  // map unmounts instead, and mounts again at restoredRegion.
  const isMapMounted = useIsFocused() || Platform.OS !== 'android';
  const [restoredRegion, setRestoredRegion] = useState<Region>();
  // Android applies mapPadding to a GoogleMap that is null until onMapReady, and crashes.
  const [isMapReady, setIsMapReady] = useState(false);
  if (isMapReady && !isMapMounted) setIsMapReady(false);

  const duration = isMotionReduced ? 0 : DURATIONS_MS.sheet;

  function animateToArea(area: MapArea) {
    mapRef.current?.animateToRegion(getFitRegion(area), duration);
  }

  function handleMapReady() {
    setIsMapReady(true);
    if (pendingAreaRef.current) animateToArea(pendingAreaRef.current);
    pendingAreaRef.current = undefined;
  }

  useImperativeHandle(ref, () => ({
    showArea(area) {
      // Android discards a camera command that arrives before onMapReady.
      if (isMapReady) animateToArea(area);
      else pendingAreaRef.current = area;
    },
    showPoint(point) {
      const camera = { center: toLatLng(point) };
      if (isMotionReduced) mapRef.current?.setCamera(camera);
      else mapRef.current?.animateCamera(camera, { duration });
    },
  }));

  function handleMarkerPress(marker: MapMarker) {
    if (!marker.onPress) return;
    markerPressedAtRef.current = Date.now();
    marker.onPress();
  }

  function handleMapPress({ nativeEvent }: MapPressEvent) {
    if (Date.now() - markerPressedAtRef.current < DUPLICATE_PRESS_WINDOW_MS) return;
    onPress?.(toCoordinates(nativeEvent.coordinate));
  }

  function reportCamera(region: Region) {
    if (widthRef.current === 0 || region.longitudeDelta === 0) return;
    // Android reports east minus west, which is negative across the 180th meridian.
    const longitudeDelta = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
    onZoomChange?.(calculateZoom(longitudeDelta, widthRef.current));
    onCenterChange?.(toCoordinates(region));
    if (Platform.OS === 'android' && !isStatic) setRestoredRegion({ ...region, longitudeDelta });
  }

  if (!isMapMounted) return null;

  return (
    <View
      accessible={isStatic}
      role={isStatic ? 'img' : undefined}
      aria-label={accessibilityLabel}
      onLayout={({ nativeEvent }) => (widthRef.current = nativeEvent.layout.width)}
      style={[StyleSheet.absoluteFill, isStatic && styles.static]}
    >
      <MapView
        ref={mapRef}
        initialRegion={restoredRegion ?? getFitRegion(initialArea)}
        mapPadding={isMapReady ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined}
        userInterfaceStyle={isDark ? 'dark' : 'light'}
        customMapStyle={getGoogleMapStyle(colors)}
        liteMode={isStatic}
        // The zoom is derived from longitudeDelta, which requires a flat map with north up.
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        poiClickEnabled={false}
        onMapReady={handleMapReady}
        onPress={handleMapPress}
        onRegionChangeComplete={reportCamera}
        style={StyleSheet.absoluteFill}
      >
        {/*
          On Android, inserting a child before another overwrites the library's record of the other,
          which then stays on the map for good. With these keys, children are only ever appended.
        */}
        <Fragment key={circle ? 'with-circle' : 'without-circle'}>
          {circle && (
            <Circle
              center={toLatLng(circle)}
              radius={circle.radiusKm * 1000}
              {...getCircleStyle(colors)}
            />
          )}
          {markers.map((marker, index) => (
            <NativeMarker
              key={Platform.OS === 'android' ? index : marker.id}
              marker={marker}
              hasTitle={hasMarkerTitles}
              onPress={handleMarkerPress}
            />
          ))}
        </Fragment>
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  // A press on a lite-mode map would open the Google Maps app.
  static: { pointerEvents: 'none' },
});
