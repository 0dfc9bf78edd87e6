import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

export const MARKER_SIZE = 18;

export type MarkerOwner = 'viewer' | 'profile';

/** An outline for the viewer and a fill for the profile. A style can stretch it into a bar. */
export function ChartMarker({
  owner,
  style,
}: {
  owner: MarkerOwner;
  style?: StyleProp<ViewStyle>;
}) {
  const { colors } = useTheme();
  const colorStyle =
    owner === 'viewer'
      ? { backgroundColor: colors.surface, borderColor: colors.textPrimary }
      : { backgroundColor: colors.personAccent };
  return <View style={[styles[owner], colorStyle, style]} />;
}

export function LabeledMarker({ owner, label }: { owner: MarkerOwner; label: string }) {
  return (
    <Row gap="xs" style={layoutStyles.shrink}>
      <ChartMarker owner={owner} />
      <Text variant="caption" style={layoutStyles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  viewer: { width: MARKER_SIZE, height: MARKER_SIZE, borderWidth: 2, borderRadius: RADII.pill },
  profile: { width: 10, height: 10, borderRadius: RADII.pill },
});
