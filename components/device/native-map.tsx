import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import MapView, { Circle, type LatLng, Marker, type Region } from 'react-native-maps';

import { useTheme } from '@/hooks/app/use-theme';
import { type Coordinates, KM_PER_LATITUDE_DEGREE } from '@/server/src/shared/distance';
import type { MapArea, MapSurfaceProps } from '@/services/device/MapSurface';

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function toRegion(area: MapArea): Region {
  const latitudeDelta = (2.2 * area.radiusKm) / KM_PER_LATITUDE_DEGREE;
  return {
    ...toLatLng(area),
    latitudeDelta,
    longitudeDelta: latitudeDelta / Math.cos((area.lat * Math.PI) / 180),
  };
}

export function NativeMap({
  ref,
  accessibilityLabel,
  initialArea,
  circle,
  markers,
  isStatic,
  onPress,
  onZoomChange,
}: MapSurfaceProps) {
  const { colors, isDark } = useTheme();
  const { width } = useWindowDimensions();
  const mapRef = useRef<MapView>(null);
  useImperativeHandle(ref, () => ({
    showArea: (area) => mapRef.current?.animateToRegion(toRegion(area)),
  }));

  return (
    <MapView
      ref={mapRef}
      aria-label={accessibilityLabel}
      initialRegion={toRegion(initialArea)}
      userInterfaceStyle={isDark ? 'dark' : 'light'}
      pointerEvents={isStatic ? 'none' : 'auto'}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
      onRegionChangeComplete={(region) =>
        onZoomChange?.(Math.log2((360 * width) / (256 * region.longitudeDelta)))
      }
      style={StyleSheet.absoluteFill}
    >
      {circle && (
        <Circle
          center={toLatLng(circle)}
          radius={circle.radiusKm * 1000}
          fillColor={`${colors.accent}29`}
          strokeColor={colors.primary}
          strokeWidth={1.5}
        />
      )}
      {markers.map((marker) => (
        <Marker
          key={marker.id}
          coordinate={toLatLng(marker)}
          anchor={{ x: 0.5, y: 0.5 }}
          aria-label={marker.accessibilityLabel}
          onPress={marker.onPress}
        >
          {marker.content}
        </Marker>
      ))}
    </MapView>
  );
}
