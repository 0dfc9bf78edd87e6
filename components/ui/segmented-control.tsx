import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useTheme } from '@/hooks/app/use-theme';

const SEGMENT_HEIGHT = 38;

export type SegmentOption<Value> = { value: Value; label: string; icon?: IconName };

type SegmentedControlProps<Value> = {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const { colors } = useTheme();
  const isCompactLayout = useIsCompactLayout();

  return (
    <Row
      wraps
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.surface, borderColor: colors.border }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const contentColor = isSelected ? 'onPrimary' : 'textSecondary';
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            haptic="selection"
            hitSlop={(MIN_TOUCH_SIZE - SEGMENT_HEIGHT) / 2}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              { backgroundColor: isSelected ? colors.primary : colors.surface },
            ]}
          >
            {option.icon && !isCompactLayout && (
              <Icon name={option.icon} size={15} color={contentColor} />
            )}
            <Text variant="label" color={contentColor}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { padding: SPACING.xxs, borderRadius: MIN_TOUCH_SIZE / 2, borderWidth: 1 },
  segment: {
    flexGrow: 1,
    minWidth: '28%',
    minHeight: SEGMENT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
  },
});
