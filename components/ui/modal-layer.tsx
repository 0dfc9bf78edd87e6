import { type PropsWithChildren, useId, useState } from 'react';
import { type FlexStyle, Modal, Pressable, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { RootSiblingParent } from 'react-native-root-siblings';

import { FieldLockContext } from '@/components/ui/field-lock';
import { layoutStyles } from '@/components/ui/layout';
import { ModalQueueContext, useIsModalVisible } from '@/components/ui/modal-queue';
import { acceptTap } from '@/components/ui/repeated-tap';
import { useTopInset } from '@/components/ui/screen';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useTheme } from '@/hooks/app/use-theme';

type ModalLayerProps = PropsWithChildren<{
  label: string;
  justify: FlexStyle['justifyContent'];
  onClose: () => void;
}>;

/** The scrim behind a sheet or dialog. Android back and a press on the scrim call onClose. */
export function ModalLayer({ label, justify, onClose, children }: ModalLayerProps) {
  const { colors } = useTheme();
  const paddingTop = useTopInset();
  const isOffline = useIsOffline();
  const [nestedModalIds, setNestedModalIds] = useState<string[]>([]);
  // On iOS, dismissing a modal that presents another dismisses only the other, so this one hides last.
  const isVisible = useIsModalVisible() || nestedModalIds.length > 0;
  const controlId = useId();

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[
          layoutStyles.fill,
          { paddingTop, justifyContent: justify, backgroundColor: colors.scrim },
        ]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={(event) => acceptTap(event, { controlId }) && onClose()}
          style={StyleSheet.absoluteFill}
        />
        {/* iOS presents a nested modal from this one, so it must not wait for this one to close. */}
        <ModalQueueContext value={[nestedModalIds, setNestedModalIds]}>
          <FieldLockContext value={false}>{children}</FieldLockContext>
        </ModalQueueContext>
      </KeyboardAvoidingView>
      {/* A native modal covers the app's toasts, so the offline toast gets a host inside it. */}
      {isOffline && <RootSiblingParent>{null}</RootSiblingParent>}
    </Modal>
  );
}
