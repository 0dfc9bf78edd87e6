import { StyleSheet, View } from 'react-native';

import { SearchAreaButton } from '@/components/location/search-area-button';
import { Row } from '@/components/ui/layout';
import { Spinner } from '@/components/ui/spinner';
import { Text } from '@/components/ui/text';
import { CARD_GAP, MIN_TOUCH_SIZE, RADII, SCREEN_INSET } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useTheme } from '@/hooks/app/use-theme';
import type { MapContent } from '@/types/api.generated';
import { formatProfileCount } from '@/utils/map/format-map';
import { formatCount } from '@/utils/text/format-number';

function LegendEntry({ kind, label }: { kind: 'person' | 'event'; label: string }) {
  const { colors } = useTheme();
  return (
    <Row gap="sm">
      <View style={[styles.swatch, styles[kind], { backgroundColor: colors[`${kind}Accent`] }]} />
      <Text variant="smallLabel" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Row>
  );
}

type MapHeaderProps = { content: MapContent | undefined; isLoading: boolean };

/** The search area, and a legend with the counts. */
export function MapHeader({ content, isLoading }: MapHeaderProps) {
  const { colors } = useTheme();
  const isCompactLayout = useIsCompactLayout();
  const pillStyle = [styles.pill, { backgroundColor: colors.surface, borderColor: colors.border }];

  return (
    <Row gap="sm" justify="space-between" wraps={isCompactLayout} style={styles.header}>
      <SearchAreaButton />
      {content && (
        <Row accessible gap="md" style={pillStyle}>
          <LegendEntry kind="person" label={formatProfileCount(content.cells)} />
          <LegendEntry kind="event" label={formatCount(content.events.length, 'event')} />
        </Row>
      )}
      {isLoading && (
        <Row style={pillStyle}>
          <Spinner label="Loading" />
        </Row>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginBottom: CARD_GAP, paddingHorizontal: SCREEN_INSET, pointerEvents: 'box-none' },
  pill: {
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 11,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  swatch: { width: 12, height: 12 },
  person: { borderRadius: RADII.pill },
  event: { borderRadius: 3 },
});
