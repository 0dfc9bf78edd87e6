import { type PropsWithChildren, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { RootSiblingParent } from 'react-native-root-siblings';
import Toast from 'react-native-root-toast';

import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { IconLabel } from '@/constants/icons';
import { DURATIONS_MS, RADII, SCREEN_INSET, SHADOWS, SPACING } from '@/constants/theme';
import { type ShowToast, ShowToastContext } from '@/hooks/app/use-show-toast';
import { useTheme } from '@/hooks/app/use-theme';

// Clears the tab bar with the live banner, and a footer with a notice.
const BOTTOM_OFFSET = 136;

/** Draws the whole toast, since Toast.show reads its options once and misses a theme change. */
function ToastContent({ icon, label }: IconLabel) {
  const backgroundColor = useTheme().colors.textPrimary;
  const width = useWindowDimensions().width - 2 * SCREEN_INSET;

  return (
    <Row gap="md" style={[styles.toast, { width, backgroundColor }]}>
      <Icon name={icon} size={19} color="background" />
      <Text variant="label" color="background" style={layoutStyles.fill}>
        {label}
      </Text>
    </Row>
  );
}

/** Shows one toast at a time over its children. */
export function ToastHost({ children }: PropsWithChildren) {
  const visibleToastRef = useRef<unknown>(null);

  const showToast: ShowToast = (message, icon = 'checkmark-circle') => {
    if (visibleToastRef.current) Toast.hide(visibleToastRef.current);
    AccessibilityInfo.announceForAccessibility(message);
    visibleToastRef.current = Toast.show(<ToastContent icon={icon} label={message} />, {
      duration: DURATIONS_MS.toast,
      // The library avoids only a keyboard that opens after the toast does.
      position: KeyboardController.isVisible() ? Toast.positions.TOP : -BOTTOM_OFFSET,
      opacity: 1,
      shadow: false,
      containerStyle: styles.container,
    });
  };

  return (
    <ShowToastContext value={showToast}>
      <RootSiblingParent>{children}</RootSiblingParent>
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  container: { marginHorizontal: 0, padding: 0, backgroundColor: 'transparent' },
  toast: {
    padding: SPACING.xl,
    borderRadius: RADII.input,
    boxShadow: SHADOWS.toast,
  },
});
