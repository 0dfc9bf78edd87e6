import { useRef } from 'react';
import type { GestureResponderEvent } from 'react-native';

import type { Coordinates } from '@/server/src/shared/distance';
import {
  type MapCamera,
  type ScreenOffset,
  unprojectOffset,
} from '@/utils/location/map-projection';

const TAP_TOLERANCE = 6;
const DOUBLE_TAP_INTERVAL_MS = 300;
const WHEEL_DELTA_PER_ZOOM_LEVEL = 240;
const MIN_ZOOM = 3;
const MAX_ZOOM = 18;

type GestureOptions = {
  camera: MapCamera;
  /** The position of the camera's center in the view. */
  origin: ScreenOffset;
  onCameraChange: (camera: MapCamera) => void;
  onPress?: (point: Coordinates) => void;
};

/** Returns the View props for drag to pan, wheel and double tap to zoom, and tap to pick. */
export function useFakeMapGestures({ camera, origin, onCameraChange, onPress }: GestureOptions) {
  const dragRef = useRef({ pageX: 0, pageY: 0, camera, hasMoved: false });
  const lastTapRef = useRef({ x: 0, y: 0, time: -Infinity });

  /** Keeps the point under the pointer in place. */
  function zoomAround({ x, y }: ScreenOffset, zoomDelta: number) {
    const zoom = Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, camera.zoom + zoomDelta));
    const pointerCamera = { ...unprojectOffset({ x, y }, camera), zoom };
    onCameraChange({ ...unprojectOffset({ x: -x, y: -y }, pointerCamera), zoom });
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,

    onResponderGrant({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
      dragRef.current = { pageX, pageY, camera, hasMoved: false };
    },

    onResponderMove({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
      const drag = dragRef.current;
      const offset = { x: drag.pageX - pageX, y: drag.pageY - pageY };
      if (!drag.hasMoved && Math.hypot(offset.x, offset.y) <= TAP_TOLERANCE) return;
      drag.hasMoved = true;
      onCameraChange({ ...drag.camera, ...unprojectOffset(offset, drag.camera) });
    },

    onResponderRelease({ nativeEvent: { locationX, locationY } }: GestureResponderEvent) {
      if (dragRef.current.hasMoved) return;
      const lastTap = lastTapRef.current;
      const tap = { x: locationX - origin.x, y: locationY - origin.y, time: Date.now() };
      lastTapRef.current = tap;
      const isDoubleTap =
        tap.time - lastTap.time < DOUBLE_TAP_INTERVAL_MS &&
        Math.hypot(tap.x - lastTap.x, tap.y - lastTap.y) <= TAP_TOLERANCE;
      if (isDoubleTap) zoomAround(tap, 1);
      else onPress?.(unprojectOffset(tap, camera));
    },

    onWheel({ nativeEvent: { offsetX, offsetY, deltaY } }: { nativeEvent: WheelEvent }) {
      const offset = { x: offsetX - origin.x, y: offsetY - origin.y };
      zoomAround(offset, -deltaY / WHEEL_DELTA_PER_ZOOM_LEVEL);
    },
  };
}
