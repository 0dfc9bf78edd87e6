import { Platform, Switch } from 'react-native';

import { useTheme } from '@/hooks/app/use-theme';

export function NativeSwitch({ isOn }: { isOn: boolean }) {
  const { colors } = useTheme();
  return (
    <Switch
      value={isOn}
      // On iOS, any thumbColor removes the thumb's shadow.
      thumbColor={Platform.select({ android: 'white' })}
      trackColor={{ true: colors.success, false: colors.borderStrong }}
      ios_backgroundColor={colors.borderStrong}
    />
  );
}
