import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

export function FakeSwitch({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.track,
        isOn && styles.trackOn,
        { backgroundColor: isOn ? colors.success : colors.borderStrong },
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: colors.onSuccess }]}>
        {isOn && <Icon name="checkmark" size={16} color="success" />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 52, padding: 3, borderRadius: RADII.pill },
  trackOn: { alignItems: 'flex-end' },
  thumb: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
});
