import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Dimensions, type LayoutChangeEvent, Pressable, StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { getCircleStyle } from '@/constants/map-style';
import { FakeMapBackdrop } from '@/dev/fakes/fake-map-backdrop';
import { useFakeMapGestures } from '@/dev/fakes/fake-map-gestures';
import { useTheme } from '@/hooks/app/use-theme';
import type { Coordinates } from '@/server/src/shared/distance';
import type { MapMarker, MapSurfaceProps } from '@/services/device/MapSurface';
import {
  calculateFitZoom,
  getFitArea,
  getPointsPerKm,
  type MapCamera,
  projectPoint,
  type ScreenOffset,
  unprojectOffset,
} from '@/utils/location/map-projection';

function FakeMarker({ marker, position }: { marker: MapMarker; position: ScreenOffset }) {
  const { accessibilityLabel, content, onPress } = marker;
  return (
    <View style={[styles.anchor, { left: position.x, top: position.y }, !onPress && styles.inert]}>
      {onPress ? (
        <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress}>
          {content}
        </Pressable>
      ) : (
        <View accessible role="img" aria-label={accessibilityLabel}>
          {content}
        </View>
      )}
    </View>
  );
}

export function FakeMap({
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
  const circleStyle = getCircleStyle(useTheme().colors);
  const [area, setArea] = useState(initialArea);
  const [{ width, height }, setSize] = useState<{ width: number; height: number }>(
    Dimensions.get('window'),
  );

  const fitWidth = Math.min(width, height);
  const { lat, lng } = area;
  const zoom = calculateFitZoom(area, fitWidth);
  const camera = { lat, lng, zoom };
  const origin = { x: width / 2, y: (height - bottomInset) / 2 };

  const moveCamera = (nextCamera: MapCamera) => setArea(getFitArea(nextCamera, fitWidth));
  const gestureProps = useFakeMapGestures({ camera, origin, onCameraChange: moveCamera, onPress });
  useImperativeHandle(ref, () => ({
    showArea: setArea,
    showPoint: (point) => moveCamera({ ...point, zoom }),
  }));

  const reportCamera = useEffectEvent(({ zoom: nextZoom, ...center }: MapCamera) => {
    onZoomChange?.(nextZoom);
    onCenterChange?.(center);
  });
  useEffect(() => reportCamera({ lat, lng, zoom }), [lat, lng, zoom]);

  function storeSize({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another one covers has no size in a browser.
    if (layout.width > 0 && layout.height > 0) setSize(layout);
  }

  function getPosition(point: Coordinates): ScreenOffset {
    const { x, y } = projectPoint(point, camera);
    return { x: origin.x + x, y: origin.y + y };
  }

  return (
    <View role="group" aria-label={accessibilityLabel} onLayout={storeSize} style={styles.map}>
      <FakeMapBackdrop
        camera={{ ...unprojectOffset({ x: 0, y: bottomInset / 2 }, camera), zoom }}
        width={width}
        height={height}
        hasLabels={!isStatic}
        markers={markers}
      />
      {circle && (
        <Svg aria-hidden width={width} height={height} style={StyleSheet.absoluteFill}>
          <Circle
            cx={getPosition(circle).x}
            cy={getPosition(circle).y}
            r={circle.radiusKm * getPointsPerKm({ ...circle, zoom })}
            fill={circleStyle.fillColor}
            stroke={circleStyle.strokeColor}
            strokeWidth={circleStyle.strokeWidth}
          />
        </Svg>
      )}
      {!isStatic && <View style={StyleSheet.absoluteFill} {...gestureProps} />}
      {markers.map((marker) => (
        <FakeMarker key={marker.id} marker={marker} position={getPosition(marker)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { ...StyleSheet.absoluteFill, overflow: 'hidden', userSelect: 'none' },
  anchor: {
    position: 'absolute',
    width: 0,
    height: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
});
