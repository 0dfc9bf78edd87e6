import { Notice } from '@/components/ui/notice';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import { useHasUnconfirmedWrites } from '@/hooks/app/use-unconfirmed-writes';

/** Renders nothing unless the response to a write was lost. */
export function UnconfirmedWriteNotice() {
  const isOffline = useIsOffline();
  if (!useHasUnconfirmedWrites()) return null;
  return (
    <Notice
      tone="offline"
      icon="sync"
      title="Not confirmed yet"
      message={
        isOffline
          ? 'Keep the app open. We’ll finish your last change when you’re back online.'
          : 'We’re finishing your last change.'
      }
    />
  );
}
