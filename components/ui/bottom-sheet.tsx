import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FieldLockContext } from '@/components/ui/field-lock';
import { IconButton } from '@/components/ui/icon-button';
import { layoutStyles, Row } from '@/components/ui/layout';
import { ModalLayer } from '@/components/ui/modal-layer';
import { Text } from '@/components/ui/text';
import { UnconfirmedWriteNotice } from '@/components/ui/unconfirmed-write-notice';
import { CARD_GAP, DURATIONS_MS, RADII, SCREEN_INSET, SHADOWS, SPACING } from '@/constants/theme';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import { useTheme } from '@/hooks/app/use-theme';

const SLIDE_ANIMATION = {
  animationName: { from: { transform: [{ translateY: 400 }] } },
  animationDuration: DURATIONS_MS.sheet,
  animationTimingFunction: 'ease-out' as const,
};

export const FADE_ANIMATION = {
  animationName: { from: { opacity: 0 } },
  animationDuration: DURATIONS_MS.reducedMotionFade,
};

/** The fill, shape, shadow and entrance of a sheet, for an Animated.View. */
export function useSheetStyle() {
  const { colors, isMotionReduced } = useTheme();
  return [
    styles.sheet,
    { backgroundColor: colors.surface },
    isMotionReduced ? FADE_ANIMATION : SLIDE_ANIMATION,
  ];
}

type BottomSheetProps = PropsWithChildren<{
  title: string;
  onClose: () => void;
  /** Fills the top of the sheet. The title is then centered, and scrolls with the content. */
  artwork?: ReactNode;
  /** Stays visible while the content scrolls. */
  footer?: ReactNode;
  /** Locks the fields in children, and shows a notice above footer after a lost response. */
  isSaving?: boolean;
  /** Set it when children hold a virtualized list, which cannot sit inside a ScrollView. */
  hasOwnScrollView?: boolean;
}>;

/** A modal sheet. It is open while it is mounted. */
export function BottomSheet({
  title,
  onClose,
  artwork,
  footer,
  isSaving = false,
  hasOwnScrollView,
  children,
}: BottomSheetProps) {
  const sheetStyle = useSheetStyle();
  const isCompactLayout = useIsCompactLayout();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SCREEN_INSET);
  const content = <FieldLockContext value={isSaving}>{children}</FieldLockContext>;
  const closeButton = <IconButton icon="close" label="Close" onPress={onClose} />;

  return (
    <ModalLayer label={title} justify="flex-end" onClose={onClose}>
      <Animated.View style={[...sheetStyle, { paddingBottom }]}>
        {artwork ? (
          <View style={styles.artwork}>
            {artwork}
            <View style={styles.floatingButton}>{closeButton}</View>
          </View>
        ) : (
          <Row style={styles.section}>
            <Text
              role="heading"
              variant="title2"
              maxFontSizeMultiplier={1.3}
              style={layoutStyles.fill}
            >
              {title}
            </Text>
            {closeButton}
          </Row>
        )}
        {hasOwnScrollView ? (
          <View style={[styles.section, layoutStyles.shrink]}>{content}</View>
        ) : (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.section}
          >
            {artwork ? (
              <Text
                role="heading"
                variant={isCompactLayout ? 'title2' : 'title1'}
                align="center"
                maxFontSizeMultiplier={1.3}
                style={styles.centeredTitle}
              >
                {title}
              </Text>
            ) : null}
            {content}
          </ScrollView>
        )}
        {footer ? (
          <View style={styles.section}>
            {isSaving && <UnconfirmedWriteNotice />}
            {footer}
          </View>
        ) : null}
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    gap: SPACING.md,
    paddingTop: CARD_GAP,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: SHADOWS.sheet,
  },
  artwork: {
    marginTop: -CARD_GAP,
    overflow: 'hidden',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  floatingButton: { position: 'absolute', top: CARD_GAP, right: SCREEN_INSET },
  centeredTitle: { paddingTop: SPACING.md },
  section: { gap: CARD_GAP, paddingHorizontal: SCREEN_INSET, paddingVertical: SPACING.xxs },
});
