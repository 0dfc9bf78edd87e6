import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/constants/theme';

type LayoutProps = ViewProps & {
  gap?: keyof typeof SPACING;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space in the parent. */
  fills?: boolean;
};

export function Column({ gap, align, justify, fills, style, ...viewProps }: LayoutProps) {
  const layoutStyle = { gap: gap && SPACING[gap], alignItems: align, justifyContent: justify };
  return <View style={[layoutStyle, fills && layoutStyles.fill, style]} {...viewProps} />;
}

export function Row({
  align = 'center',
  wraps,
  style,
  ...layoutProps
}: LayoutProps & { wraps?: boolean }) {
  return (
    <Column align={align} style={[styles.row, wraps && styles.wrap, style]} {...layoutProps} />
  );
}

export const layoutStyles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  shrink: { flexShrink: 1, minWidth: 0 },
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
