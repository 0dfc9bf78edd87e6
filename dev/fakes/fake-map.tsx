import { Image } from 'expo-image';
import { useImperativeHandle, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import backdropImage from '@/dev/assets/map-backdrop.svg';
import { useTheme } from '@/hooks/app/use-theme';
import { type Coordinates, KM_PER_LATITUDE_DEGREE } from '@/server/src/shared/distance';
import type { MapSurfaceProps } from '@/services/device/MapSurface';

export function FakeMap({
  ref,
  accessibilityLabel,
  initialArea,
  circle,
  markers,
  isStatic,
  onPress,
}: MapSurfaceProps) {
  const { colors } = useTheme();
  const [area, setArea] = useState(initialArea);
  const [size, setSize] = useState({ width: 390, height: 390 });
  useImperativeHandle(ref, () => ({ showArea: setArea }));

  const pointsPerKm = Math.min(size.width, size.height) / (2.2 * area.radiusKm);
  const pointsPerLat = pointsPerKm * KM_PER_LATITUDE_DEGREE;
  const pointsPerLng = pointsPerLat * Math.cos((area.lat * Math.PI) / 180);
  const getPosition = ({ lat, lng }: Coordinates) => ({
    left: size.width / 2 + (lng - area.lng) * pointsPerLng,
    top: size.height / 2 - (lat - area.lat) * pointsPerLat,
  });
  const diameter = 2 * (circle?.radiusKm ?? 0) * pointsPerKm;

  return (
    <View
      role="group"
      aria-label={accessibilityLabel}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
      style={styles.map}
    >
      <Image source={backdropImage} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {circle && (
        <View style={[styles.anchor, getPosition(circle)]}>
          <View
            style={{
              width: diameter,
              height: diameter,
              borderRadius: diameter,
              borderWidth: 1.5,
              borderColor: colors.primary,
              backgroundColor: `${colors.accent}29`,
            }}
          />
        </View>
      )}
      <View
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => !isStatic}
        onResponderRelease={({ nativeEvent }) =>
          onPress?.({
            lat: area.lat - (nativeEvent.locationY - size.height / 2) / pointsPerLat,
            lng: area.lng + (nativeEvent.locationX - size.width / 2) / pointsPerLng,
          })
        }
      />
      {markers.map((marker) => (
        <View key={marker.id} style={[styles.anchor, getPosition(marker)]}>
          <Pressable
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.accessibilityLabel}
            onPress={marker.onPress}
          >
            {marker.content}
          </Pressable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFillObject, overflow: 'hidden' },
  anchor: {
    position: 'absolute',
    width: 0,
    height: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
