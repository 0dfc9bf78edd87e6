import { View } from 'react-native';

import { useTheme } from '@/hooks/app/use-theme';

export function Divider() {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}
