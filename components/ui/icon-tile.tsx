import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { IconName } from '@/constants/icons';
import { type ColorName, type Tone, TONES } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

type IconTileProps = { icon: IconName; tone: Tone; size?: number; background?: ColorName };

export function IconTile({ icon, tone, size = 34, background }: IconTileProps) {
  const { colors } = useTheme();
  const backgroundColor = colors[background ?? TONES[tone].container];
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius: size * 0.3, backgroundColor },
      ]}
    >
      <Icon name={icon} size={Math.round(size / 2)} color={TONES[tone].content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
