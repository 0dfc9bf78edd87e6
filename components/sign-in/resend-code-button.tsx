import { useState } from 'react';

import { TextButton } from '@/components/ui/text-button';
import { useCurrentTime } from '@/hooks/app/use-current-time';
import { useShowErrorToast, useShowToast } from '@/hooks/app/use-show-toast';
import { useRequestSignInCode } from '@/hooks/sign-in/use-sign-in';
import { SECOND_MS } from '@/server/src/shared/durations';
import { SIGN_IN_CODE_RESEND_SECONDS } from '@/server/src/shared/limits';

/** Counts down first, because the server sends nothing for a request made sooner. */
export function ResendCodeButton({ email, onResent }: { email: string; onResent: () => void }) {
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const codeRequest = useRequestSignInCode();
  const [sentAt, setSentAt] = useState(Date.now);
  const elapsedSeconds = Math.floor(Math.max(0, useCurrentTime(SECOND_MS) - sentAt) / SECOND_MS);
  const remainingSeconds = SIGN_IN_CODE_RESEND_SECONDS - elapsedSeconds;

  function resendCode() {
    codeRequest.mutate(email, {
      onSuccess() {
        setSentAt(Date.now());
        showToast('We sent you a new code.', 'mail');
        onResent();
      },
      onError: showErrorToast,
    });
  }

  return (
    <TextButton
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds}s` : 'Send a new code'}
      isDisabled={remainingSeconds > 0 || codeRequest.isPending}
      offlineAction="get a new code"
      onPress={resendCode}
    />
  );
}
