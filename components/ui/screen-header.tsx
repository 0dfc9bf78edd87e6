import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { CARD_GAP, MIN_TOUCH_SIZE, SCREEN_INSET, type TextVariant } from '@/constants/theme';
import { useCloseScreen } from '@/hooks/app/use-close-screen';

const BADGE_WIDTH = 72;

const CLOSE_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back', isRepeatable: true },
  close: { icon: 'close', label: 'Close' },
  minimize: { icon: 'chevron-down', label: 'Close' },
} as const;

type ScreenHeaderProps = {
  title?: string;
  titleVariant?: TextVariant;
  closeKind?: keyof typeof CLOSE_BUTTONS;
  /** Defaults to closing the screen. */
  onClose?: () => void;
  trailing?: ReactNode;
};

/** The header of a screen that opens over the tabs. */
export function ScreenHeader({
  title,
  titleVariant = 'headline',
  closeKind = 'back',
  onClose,
  trailing,
}: ScreenHeaderProps) {
  const closeScreen = useCloseScreen();
  // Equal widths center the title.
  const sideStyle = { minWidth: trailing ? BADGE_WIDTH : MIN_TOUCH_SIZE };
  return (
    <Row gap="md" justify="space-between" style={styles.header}>
      <Row style={sideStyle}>
        <IconButton {...CLOSE_BUTTONS[closeKind]} onPress={onClose ?? closeScreen} />
      </Row>
      {title ? (
        <Text
          role="heading"
          variant={titleVariant}
          maxFontSizeMultiplier={1.4}
          align="center"
          style={layoutStyles.shrink}
        >
          {title}
        </Text>
      ) : null}
      <Row gap="md" justify="flex-end" style={sideStyle}>
        {trailing}
      </Row>
    </Row>
  );
}

/** The header of a tab. Its children are the controls at the right. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Row gap="md" style={styles.header}>
      <Text role="heading" variant="title1" maxFontSizeMultiplier={1.1}>
        {title}
      </Text>
      <Row fills gap="md" justify="flex-end">
        {children}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: MIN_TOUCH_SIZE, marginBottom: CARD_GAP, paddingHorizontal: SCREEN_INSET },
});
