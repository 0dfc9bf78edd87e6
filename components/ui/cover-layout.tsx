import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { EventCover } from '@/components/ui/event-cover';
import { ExpandableText } from '@/components/ui/expandable-text';
import { Column, layoutStyles } from '@/components/ui/layout';
import { FocusedStatusBar, useTopInset } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { CARD_GAP, MIN_TOUCH_SIZE, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';

/** The share of the window's height that the cover takes. */
const COVER_FRACTIONS = { fixed: 0.18, scrollable: 0.28 };

type CoverLayoutProps = PropsWithChildren<{
  eventId: string;
  /** The sheet scrolls up over a taller cover. Without it, children must scroll, as a list does. */
  isScrollable?: boolean;
  headerTrailing?: ReactNode;
  footer?: ReactNode;
}>;

/** A whole screen: an event's cover, the back button, and a rounded sheet that holds children. */
export function CoverLayout({
  eventId,
  isScrollable,
  headerTrailing,
  footer,
  children,
}: CoverLayoutProps) {
  const backgroundColor = useTheme().colors.background;
  const headerHeight = useTopInset() + MIN_TOUCH_SIZE + CARD_GAP;
  const coverFraction = COVER_FRACTIONS[isScrollable ? 'scrollable' : 'fixed'];
  const coverHeight = Math.max(useWindowDimensions().height * coverFraction, headerHeight);
  const sheetStyle = [
    styles.corners,
    styles.sheet,
    { marginTop: coverHeight - headerHeight, backgroundColor },
  ];

  return (
    <View style={[layoutStyles.fill, { backgroundColor }]}>
      <FocusedStatusBar isOverDarkContent />
      <EventCover
        eventId={eventId}
        contentPosition={{ top: '75%' }}
        style={[styles.cover, { height: coverHeight + RADII.sheet }]}
      />
      <Column justify="flex-end" style={{ minHeight: headerHeight }}>
        <ScreenHeader trailing={headerTrailing} />
      </Column>
      {isScrollable ? (
        <ScrollView
          tabIndex={0}
          // By default it consumes the first tap in a child's sheet, to close the keyboard.
          keyboardShouldPersistTaps="handled"
          style={styles.corners}
          contentContainerStyle={styles.scrollContent}
        >
          <View style={sheetStyle}>{children}</View>
        </ScrollView>
      ) : (
        <View style={[sheetStyle, layoutStyles.fill]}>{children}</View>
      )}
      {footer}
    </View>
  );
}

type CoverHeadingProps = { overline: string; title: string; description?: string };

/** The first lines of a CoverLayout's sheet. */
export function CoverHeading({ overline, title, description }: CoverHeadingProps) {
  return (
    <Column gap="xs">
      <Text variant="overline" color="eventAccent">
        {overline}
      </Text>
      <Text role="heading" variant="title1">
        {title}
      </Text>
      {description ? <ExpandableText text={description} /> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', top: 0, left: 0, right: 0 },
  corners: { borderTopLeftRadius: RADII.sheet, borderTopRightRadius: RADII.sheet },
  scrollContent: { flexGrow: 1 },
  sheet: { flexGrow: 1, paddingTop: SPACING.xl + SPACING.xs },
});
