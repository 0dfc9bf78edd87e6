import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type ColorName, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useTheme } from '@/hooks/app/use-theme';
import { VISIBILITY_LEVELS, type VisibilityLevel } from '@/server/src/shared/redaction';
import { VISIBILITY_LEVEL_LABELS } from '@/utils/privacy/privacy-labels';

const TRACK_PADDING = 3;

type SegmentColors = { fill: ColorName; border: ColorName; content: ColorName };

const SEGMENT_COLORS: Record<VisibilityLevel | 'unselected' | 'unsaved', SegmentColors> = {
  everyone: { fill: 'surface', border: 'borderStrong', content: 'textPrimary' },
  mutual: { fill: 'personAccent', border: 'personAccent', content: 'onPerson' },
  hidden: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  unsaved: { fill: 'accentContainer', border: 'onAccentContainer', content: 'onAccentContainer' },
  unselected: { fill: 'surfaceMuted', border: 'surfaceMuted', content: 'textSecondary' },
};

type VisibilityControlProps = {
  label: string;
  value: VisibilityLevel;
  isSaved: boolean;
  onChange: (level: VisibilityLevel) => void;
};

export function VisibilityControl({ label, value, isSaved, onChange }: VisibilityControlProps) {
  const { colors } = useTheme();
  const isCompactLayout = useIsCompactLayout();
  const selectedState = isSaved ? value : 'unsaved';

  function renderSegment(level: VisibilityLevel) {
    const isSelected = level === value;
    const { fill, border, content } = SEGMENT_COLORS[isSelected ? selectedState : 'unselected'];
    return (
      <Touchable
        key={level}
        role="radio"
        aria-label={`${label}: ${VISIBILITY_LEVEL_LABELS[level]}`}
        aria-checked={isSelected}
        aria-busy={isSelected && !isSaved}
        haptic="selection"
        hitSlop={{ top: TRACK_PADDING, bottom: TRACK_PADDING }}
        offlineAction="change who sees this"
        onPress={() => onChange(level)}
        style={[styles.segment, { backgroundColor: colors[fill], borderColor: colors[border] }]}
      >
        <Text variant={isSelected ? 'smallLabel' : 'footnote'} color={content}>
          {VISIBILITY_LEVEL_LABELS[level]}
        </Text>
      </Touchable>
    );
  }

  return (
    <Row gap="xs" wraps>
      <Text variant="label" style={isCompactLayout ? styles.stackedLabel : styles.label}>
        {label}
      </Text>
      <Row
        fills
        wraps
        role="radiogroup"
        aria-label={label}
        style={[styles.track, { backgroundColor: colors.surfaceMuted }]}
      >
        {VISIBILITY_LEVELS.map(renderSegment)}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { width: '30%', paddingLeft: SPACING.sm },
  stackedLabel: { width: '100%', paddingLeft: SPACING.sm, paddingTop: SPACING.xs },
  track: { padding: TRACK_PADDING, borderRadius: MIN_TOUCH_SIZE / 2 },
  segment: {
    flexGrow: 1,
    // Yoga resolves a percentage against the track's parent, which would wrap the third segment.
    minWidth: 64,
    minHeight: MIN_TOUCH_SIZE - 2 * TRACK_PADDING,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxs,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
