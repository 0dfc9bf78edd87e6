import { type ReactNode, use, useId, useState } from 'react';
import {
  type AccessibilityProps,
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated from 'react-native-reanimated';

import { FieldLockContext } from '@/components/ui/field-lock';
import { acceptTap } from '@/components/ui/repeated-tap';
import { DURATIONS_MS } from '@/constants/theme';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useTheme } from '@/hooks/app/use-theme';
import type { HapticKind } from '@/services/device/Adapters';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const TRANSITIONS = {
  transitionProperty: ['transform' as const, 'backgroundColor' as const],
  transitionDuration: [DURATIONS_MS.press, DURATIONS_MS.selection],
};

export type TouchableProps = AccessibilityProps &
  Pick<PressableProps, 'hitSlop'> & {
    onPress: () => void;
    isDisabled?: boolean;
    /** Accepts taps in quick succession, as a stepper does. */
    isRepeatable?: boolean;
    /**
     * Marks a control that writes, and completes the toast "You’re offline. Reconnect to …".
     * Such a control needs an aria-label.
     */
    offlineAction?: string;
    haptic?: HapticKind;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
  };

/** Reads as a disabled control, and explains why when pressed. */
function OfflineControl({
  offlineAction,
  style,
  children,
  role = 'button',
  ...props
}: TouchableProps) {
  const showToast = useShowToast();
  const message = `You’re offline. Reconnect to ${offlineAction}.`;
  const { flexDirection, alignItems, justifyContent, gap } = StyleSheet.flatten([style]);
  // A disabled element receives no presses, so the element that handles them is a separate one.
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={[style, styles.offlineContainer]}
      onPress={() => showToast(message, 'cloud-offline-outline')}
    >
      <View
        accessible
        role={role}
        aria-label={props['aria-label']}
        aria-checked={props['aria-checked']}
        aria-busy={props['aria-busy']}
        aria-disabled
        accessibilityHint={message}
        style={[styles.disabledElement, { flexDirection, alignItems, justifyContent, gap }]}
      >
        {children}
      </View>
    </Pressable>
  );
}

/** The base of every control: press feedback, haptics, second taps and the offline behavior. */
export function Touchable(props: TouchableProps) {
  const {
    onPress,
    isDisabled,
    isRepeatable,
    offlineAction,
    haptic,
    style,
    role = 'button',
    ...pressableProps
  } = props;
  const { playHaptic } = useAdapters();
  const { isMotionReduced } = useTheme();
  const isOffline = useIsOffline();
  const [isPressed, setIsPressed] = useState(false);
  const controlId = useId();
  const isInactive = use(FieldLockContext) || isDisabled;

  if (offlineAction && isOffline) return <OfflineControl {...props} />;

  function activateControl() {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  function handlePress(event: GestureResponderEvent) {
    if (acceptTap(event, { controlId, isRepeatable })) activateControl();
  }

  const pressedStyle = isMotionReduced ? styles.dimmed : styles.scaled;
  return (
    <AnimatedPressable
      role={role}
      disabled={isInactive}
      onPress={handlePress}
      // Without this handler VoiceOver simulates a touch, which could count as a second tap.
      onAccessibilityTap={isInactive ? undefined : activateControl}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, !isMotionReduced && TRANSITIONS, isPressed && pressedStyle]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  scaled: { transform: [{ scale: 0.97 }] },
  dimmed: { opacity: 0.7 },
  offlineContainer: { flexDirection: 'column', alignItems: 'stretch', justifyContent: 'center' },
  disabledElement: { pointerEvents: 'none' },
});
