import { type PropsWithChildren, useRef } from 'react';
import { AccessibilityInfo, Dimensions, StyleSheet } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { RootSiblingParent } from 'react-native-root-siblings';
import Toast from 'react-native-root-toast';

import { Icon } from '@/components/ui/icon';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { DURATIONS_MS, RADII, SCREEN_INSET, SHADOWS, SPACING } from '@/constants/theme';
import { type ShowToast, ShowToastContext } from '@/hooks/app/use-show-toast';
import { useTheme } from '@/hooks/app/use-theme';

// Clears the tab bar with the live banner, and a footer with a notice.
const BOTTOM_OFFSET = 136;

/** Shows one toast at a time over its children. */
export function ToastHost({ children }: PropsWithChildren) {
  const { colors } = useTheme();
  const visibleToastRef = useRef<unknown>(null);

  const showToast: ShowToast = (message, icon = 'checkmark-circle') => {
    if (visibleToastRef.current) Toast.hide(visibleToastRef.current);
    AccessibilityInfo.announceForAccessibility(message);
    visibleToastRef.current = Toast.show(
      <Row gap="md">
        <Icon name={icon} size={19} color="background" />
        <Text variant="label" color="background" style={layoutStyles.fill}>
          {message}
        </Text>
      </Row>,
      {
        duration: DURATIONS_MS.toast,
        // The library avoids only a keyboard that opens after the toast does.
        position: KeyboardController.isVisible() ? Toast.positions.TOP : -BOTTOM_OFFSET,
        opacity: 1,
        shadow: false,
        backgroundColor: colors.textPrimary,
        containerStyle: [
          styles.toast,
          { width: Dimensions.get('window').width - 2 * SCREEN_INSET },
        ],
      },
    );
  };

  return (
    <ShowToastContext value={showToast}>
      <RootSiblingParent>{children}</RootSiblingParent>
    </ShowToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: 0,
    padding: SPACING.xl,
    borderRadius: RADII.input,
    boxShadow: SHADOWS.toast,
  },
});
