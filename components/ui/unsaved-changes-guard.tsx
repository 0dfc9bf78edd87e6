import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ui/confirm-dialog';

/** Asks before the screen closes, by its button, Android back or the iOS swipe. */
export function UnsavedChangesGuard({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(action: NavigationAction) {
    setBlockedAction(null);
    navigation.dispatch(action);
  }

  if (!blockedAction) return null;
  return (
    <ConfirmDialog
      icon="create"
      title="Discard your changes?"
      message="You haven’t saved them yet."
      confirmButton={{
        label: 'Discard changes',
        variant: 'danger',
        onPress: () => discardChanges(blockedAction),
      }}
      cancelLabel="Keep editing"
      onCancel={() => setBlockedAction(null)}
    />
  );
}
