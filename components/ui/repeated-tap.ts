import type { GestureResponderEvent } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { SECOND_MS } from '@/server/src/shared/durations';

const REPEAT_INTERVAL_MS = SECOND_MS;
const REPEAT_RADIUS = MIN_TOUCH_SIZE / 2;

type TapTarget = { controlId: string; isRepeatable?: boolean };

// Shared by all controls, because a second tap often lands on one that replaced the first.
let lastTap: (TapTarget & { pageX: number; pageY: number; timeStamp: number }) | undefined;

function isRepeatedTap(
  { nativeEvent: { pageX, pageY }, timeStamp }: GestureResponderEvent,
  { controlId, isRepeatable }: TapTarget,
): boolean {
  if (!lastTap || timeStamp - lastTap.timeStamp > REPEAT_INTERVAL_MS) return false;
  if (isRepeatable && lastTap.isRepeatable) return false;
  if (controlId === lastTap.controlId) return true;
  return Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) < REPEAT_RADIUS;
}

/**
 * Returns false for a tap within REPEAT_INTERVAL_MS of the last accepted one, on the same control
 * or at the same position, unless both targets are repeatable. Times come from the events, so a
 * slow render between them has no effect.
 */
export function acceptTap(event: GestureResponderEvent, target: TapTarget): boolean {
  const { pageX, pageY } = event.nativeEvent;
  // A press by TalkBack or a hardware keyboard has no position.
  if (pageX === undefined) return true;
  if (isRepeatedTap(event, target)) return false;
  lastTap = { ...target, pageX, pageY, timeStamp: event.timeStamp };
  return true;
}
