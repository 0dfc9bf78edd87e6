import { useEffect, useState } from 'react';

import { Notice } from '@/components/ui/notice';
import { SECOND_MS } from '@/server/src/shared/durations';

const NOTICE_DELAY_MS = 2 * SECOND_MS;

/** Mount it while a change is unsaved. It appears only if saving takes longer than usual. */
export function UnsavedPrivacyNotice() {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), NOTICE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  if (!isVisible) return null;
  return (
    <Notice
      tone="offline"
      icon="time"
      title="Not saved yet"
      message="Your earlier settings may still apply."
    />
  );
}
