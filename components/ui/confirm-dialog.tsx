import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { FADE_ANIMATION } from '@/components/ui/bottom-sheet';
import { Button, type ButtonProps } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon-tile';
import { Column } from '@/components/ui/layout';
import { ModalLayer } from '@/components/ui/modal-layer';
import { ErrorNotice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { UnconfirmedWriteNotice } from '@/components/ui/unconfirmed-write-notice';
import type { IconName } from '@/constants/icons';
import { RADII, SHADOWS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import { useHasUnconfirmedWrites } from '@/hooks/app/use-unconfirmed-writes';
import { isOutcomeUnknown } from '@/services/api/ApiErrors';

type ConfirmDialogProps = {
  icon: IconName;
  title: string;
  message: string;
  confirmButton: ButtonProps;
  cancelLabel: string;
  /** The failure of the confirmed request, shown inline. */
  error?: unknown;
  onCancel: () => void;
};

/** The app's one dialog. It is open while it is mounted, and shows children below message. */
export function ConfirmDialog({
  icon,
  title,
  message,
  confirmButton,
  cancelLabel,
  error,
  onCancel,
  children,
}: PropsWithChildren<ConfirmDialogProps>) {
  const { colors } = useTheme();
  const isUnconfirmed = useHasUnconfirmedWrites() && confirmButton.isLoading === true;
  // A request that has been sent cannot be withdrawn, so the dialog stays open for its response.
  const isAwaitingResponse = confirmButton.isLoading && !isUnconfirmed;
  // cancelLabel promises that nothing has changed, which is unknown after a lost response.
  const closeLabel = isUnconfirmed || isOutcomeUnknown(error) ? 'Close' : cancelLabel;

  function cancelUnlessPending() {
    if (!isAwaitingResponse) onCancel();
  }

  return (
    <ModalLayer label={title} justify="center" onClose={cancelUnlessPending}>
      <Animated.View style={[styles.dialog, { backgroundColor: colors.surface }, FADE_ANIMATION]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <Column gap="md" align="center">
            <IconTile
              icon={icon}
              tone={confirmButton.variant === 'danger' ? 'danger' : 'accent'}
              size={56}
            />
            <Text role="heading" variant="title2" align="center" style={styles.text}>
              {title}
            </Text>
            <Text color="textSecondary" align="center" style={styles.text}>
              {message}
            </Text>
          </Column>
          {children}
          {isUnconfirmed && <UnconfirmedWriteNotice />}
          <ErrorNotice error={error} />
          <Column gap="md">
            <Button {...confirmButton} />
            <Button
              label={closeLabel}
              variant="outlined"
              isDisabled={isAwaitingResponse}
              onPress={onCancel}
            />
          </Column>
        </ScrollView>
      </Animated.View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    flexShrink: 1,
    margin: SPACING.xxl,
    borderRadius: RADII.sheet,
    boxShadow: SHADOWS.toast,
  },
  content: { gap: SPACING.xl, padding: SPACING.xxl },
  text: { alignSelf: 'stretch' },
});
