import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';

const DISCARD_TEXTS = {
  title: 'Discard your changes?',
  message: 'You haven’t saved them yet.',
  confirmLabel: 'Discard changes',
  cancelLabel: 'Keep editing',
};
const SAVING_TEXTS = {
  title: 'Leave while it’s saving?',
  message: 'We haven’t confirmed your changes yet. Leaving doesn’t undo them.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

type UnsavedChangesGuardProps = {
  hasUnsavedChanges: boolean;
  isSaving?: boolean;
  onDiscard?: () => void;
};

/** Asks before the screen closes, by its button, Android back or the iOS swipe. */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  isSaving,
  onDiscard,
}: UnsavedChangesGuardProps) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(action: NavigationAction) {
    setBlockedAction(null);
    if (!isSaving) onDiscard?.();
    navigation.dispatch(action);
  }

  if (!blockedAction) return null;
  const { confirmLabel, ...texts } = isSaving ? SAVING_TEXTS : DISCARD_TEXTS;
  return (
    <ConfirmDialog
      icon="create"
      {...texts}
      confirmButton={{
        label: confirmLabel,
        variant: 'danger',
        onPress: () => discardChanges(blockedAction),
      }}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
