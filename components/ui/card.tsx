import { type StyleProp, StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

function useCardStyle(): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  return [
    styles.card,
    {
      backgroundColor: colors.surface,
      borderColor: colors.border,
      boxShadow: `0 6px 18px ${colors.cardShadow}`,
    },
  ];
}

export function Card({ style, ...viewProps }: ViewProps) {
  return <View style={[useCardStyle(), style]} {...viewProps} />;
}

/** Screen readers treat it as one control, so it cannot contain another. */
export function TouchableCard({ style, ...touchableProps }: TouchableProps) {
  return <Touchable style={[useCardStyle(), style]} {...touchableProps} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.xl, borderRadius: RADII.card, borderWidth: 1 },
});
