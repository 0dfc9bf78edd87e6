import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { SPACING } from '@/constants/theme';

/** Overlays the top right corner of a map on which the user picks a point. */
export function DeviceLocationButton(buttonProps: Pick<ButtonProps, 'isLoading' | 'onPress'>) {
  return (
    <Button
      isCompact
      variant="outlined"
      label="Use my location"
      icon="navigate"
      style={styles.button}
      {...buttonProps}
    />
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
