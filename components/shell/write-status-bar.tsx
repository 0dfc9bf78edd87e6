import type { PropsWithChildren } from 'react';

import { Notice } from '@/components/ui/notice';
import { TopBarLayout } from '@/components/ui/top-bar-layout';
import { UnconfirmedWriteNotice } from '@/components/ui/unconfirmed-write-notice';
import { useHasUnconfirmedWrites } from '@/hooks/app/use-unconfirmed-writes';
import { useResendFailureToast, useWriteRefusals } from '@/hooks/shell/use-write-failures';

/** Shows an unconfirmed write and the refusals of queued writes above every screen. */
export function WriteStatusBar({ children }: PropsWithChildren) {
  const { messages, dismissFirstMessage } = useWriteRefusals();
  const isVisible = useHasUnconfirmedWrites() || messages.length > 0;
  useResendFailureToast();

  const notices = (
    <>
      <UnconfirmedWriteNotice />
      {messages[0] ? (
        <Notice
          tone="danger"
          icon="alert-circle"
          title={messages[0]}
          action={{
            label: messages.length > 1 ? 'Next' : 'Dismiss',
            onPress: dismissFirstMessage,
          }}
        />
      ) : null}
    </>
  );
  return <TopBarLayout bar={isVisible && notices}>{children}</TopBarLayout>;
}
