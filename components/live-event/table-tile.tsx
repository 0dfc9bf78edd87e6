import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { getArchStyle } from '@/components/ui/avatar';
import { Text } from '@/components/ui/text';
import { LIGHT_COLORS } from '@/constants/theme';

const TILE_WIDTH = 36;

/** A table's number on a small gold arch. */
export function TableTile({ tableNumber }: { tableNumber: number }) {
  return (
    <LinearGradient colors={[LIGHT_COLORS.gradientStart, LIGHT_COLORS.accent]} style={styles.tile}>
      <Text variant="score" color="onAccent" maxFontSizeMultiplier={1.2} style={styles.number}>
        {tableNumber}
      </Text>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { ...getArchStyle(TILE_WIDTH), alignItems: 'center', justifyContent: 'center' },
  number: { fontSize: 21, lineHeight: 26 },
});
