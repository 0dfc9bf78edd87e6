import type { PropsWithChildren, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { RADII, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useTheme } from '@/hooks/app/use-theme';

export type FieldProps = {
  label: string;
  /** Short text beside the label, such as "Optional". */
  hint?: string;
  error?: string;
};

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert" gap="sm">
      <Icon name="alert-circle" size={17} color="danger" />
      <Text variant="smallLabel" color="danger" style={layoutStyles.fill}>
        {message}
      </Text>
    </Row>
  );
}

/** A label above a control, and its error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <Column gap="sm">
      <Row gap="xs" align="baseline" wraps>
        <Text variant="label">{label}</Text>
        {hint ? (
          <Text variant="caption" color="textSecondary">
            {hint}
          </Text>
        ) : null}
      </Row>
      {children}
      <FieldError message={error} />
    </Column>
  );
}

type FieldPairProps = { isStacked?: boolean; children: [ReactNode, ReactNode] };

/** Two fields side by side, or stacked in a compact layout. */
export function FieldPair({ isStacked, children }: FieldPairProps) {
  const isRow = !useIsCompactLayout() && !isStacked;
  // Both layouts use the same elements, so a field keeps its focus and open picker across a change.
  return (
    <Column gap="lg" style={isRow && styles.pairRow}>
      <Column fills={isRow}>{children[0]}</Column>
      <Column fills={isRow}>{children[1]}</Column>
    </Column>
  );
}

/** The outlined box of an input. The shadow widens the border without moving the content. */
export function useInputBoxStyle({
  isInvalid = false,
  isFocused = false,
} = {}): StyleProp<ViewStyle> {
  const { colors } = useTheme();
  const emphasisColor = isInvalid ? colors.danger : colors.primary;
  return [
    styles.inputBox,
    { backgroundColor: colors.surface, borderColor: colors.borderStrong },
    (isInvalid || isFocused) && {
      borderColor: emphasisColor,
      boxShadow: `0 0 0 1px ${emphasisColor}`,
    },
  ];
}

const styles = StyleSheet.create({
  pairRow: { flexDirection: 'row', alignItems: 'flex-start' },
  inputBox: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    borderWidth: 1,
  },
});
