import { TextButton } from '@/components/ui/text-button';
import { useCurrentTime } from '@/hooks/app/use-current-time';
import { useShowErrorToast, useShowToast } from '@/hooks/app/use-show-toast';
import { isLockedError, useRequestSignInCode } from '@/hooks/sign-in/use-sign-in';
import { SECOND_MS } from '@/server/src/shared/durations';
import { SIGN_IN_CODE_RESEND_SECONDS } from '@/server/src/shared/limits';

type ResendCodeButtonProps = {
  email: string;
  /** Null once the last code no longer works. */
  sentAt: number | null;
  onResent: () => void;
  onLocked: () => void;
};

function calculateRemainingSeconds(sentAt: number | null, now: number): number {
  if (sentAt === null) return 0;
  // sentAt is in the future after the phone's clock has stepped back.
  return SIGN_IN_CODE_RESEND_SECONDS - Math.floor(Math.abs(now - sentAt) / SECOND_MS);
}

/** Counts down first, because the server sends nothing for a request made sooner. */
export function ResendCodeButton({ email, sentAt, onResent, onLocked }: ResendCodeButtonProps) {
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const codeRequest = useRequestSignInCode();
  const remainingSeconds = calculateRemainingSeconds(sentAt, useCurrentTime(SECOND_MS));

  function resendCode() {
    codeRequest.mutate(email, {
      onSuccess() {
        showToast('We sent you a new code.', 'mail');
        onResent();
      },
      onError: (error) => (isLockedError(error) ? onLocked() : showErrorToast(error)),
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
