import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useTheme } from '@/hooks/app/use-theme';

/** Without children it shows removedLabel at their last height, so the rows below stay in position. */
export function RowSlot({ removedLabel, children }: PropsWithChildren<{ removedLabel: string }>) {
  const { colors } = useTheme();
  const [height, setHeight] = useState<number>();
  return (
    <View onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}>
      {children ?? (
        <View style={[styles.removedRow, { minHeight: height, borderColor: colors.borderStrong }]}>
          <Text variant="footnote" color="textSecondary" align="center">
            {removedLabel}
          </Text>
        </View>
      )}
    </View>
  );
}

/** Floats at the top of its parent, so that it takes no space from the list there. */
export function DeferredRowsButton({ label, onPress }: { label: string; onPress: () => void }) {
  useAnnouncement(label);
  return (
    <View style={styles.overlay}>
      <Button label={label} icon="arrow-up" isCompact onPress={onPress} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  removedRow: {
    justifyContent: 'center',
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  overlay: { position: 'absolute', top: -SPACING.sm, alignSelf: 'center', zIndex: 1 },
  button: { boxShadow: SHADOWS.pin },
});
