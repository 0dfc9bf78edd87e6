import { useState } from 'react';

import { CodeInput } from '@/components/sign-in/code-input';
import { ResendCodeButton } from '@/components/sign-in/resend-code-button';
import { SignInIntro } from '@/components/sign-in/sign-in-intro';
import { Button } from '@/components/ui/button';
import { FormBody } from '@/components/ui/form-body';
import { Column } from '@/components/ui/layout';
import { ErrorNotice, Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import {
  isCodeRefusal,
  isLockedError,
  isSignInError,
  useVerifySignInCode,
} from '@/hooks/sign-in/use-sign-in';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/server/src/shared/limits';
import { INVALID_CODE_MESSAGE } from '@/server/src/shared/sign-in';
import { readSignInCode } from '@/utils/sign-in/sign-in-code';

export function CodeScreen({ email }: { email: string }) {
  const navigation = useStackNavigation();
  const { playHaptic } = useAdapters();
  const verification = useVerifySignInCode();
  const [code, setCode] = useState('');
  const [hasUnreadableInput, setHasUnreadableInput] = useState(false);
  const [sentAt, setSentAt] = useState<number | null>(Date.now);

  function offerLink() {
    navigation.navigate('SignInLocked', { email });
  }

  function handleVerificationError(error: Error) {
    playHaptic('error');
    // After any other failure the code stays, so that Continue sends it again.
    if (isCodeRefusal(error)) setCode('');
    if (isSignInError(error, 'codeExpired')) setSentAt(null);
    if (isLockedError(error)) offerLink();
  }

  function verifyCode(enteredCode: string) {
    setHasUnreadableInput(false);
    verification.mutate({ email, code: enteredCode }, { onError: handleVerificationError });
  }

  function changeCode(nextCode: string) {
    setCode(nextCode);
    setHasUnreadableInput(false);
    verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyCode(nextCode);
  }

  function changeText(text: string) {
    if (verification.isPending) return;
    const nextCode = readSignInCode(text, code);
    if (nextCode === undefined) setHasUnreadableInput(true);
    else changeCode(nextCode);
  }

  function handleResent() {
    setSentAt(Date.now());
    changeCode('');
  }

  return (
    <Screen>
      <ScreenHeader />
      <FormBody
        footer={
          <Button
            label="Continue"
            offlineAction="sign in"
            isDisabled={code.length < SIGN_IN_CODE_LENGTH}
            isLoading={verification.isPending}
            onPress={() => verifyCode(code)}
          />
        }
      >
        <Column gap="xxl">
          <SignInIntro icon="mail-unread" title="Check your email">
            {`Enter the ${SIGN_IN_CODE_LENGTH}-digit code we sent to\n`}
            <Text variant="headline">{email}</Text>
          </SignInIntro>
          <CodeInput
            code={code}
            isInvalid={isCodeRefusal(verification.error)}
            onChangeText={changeText}
          />
        </Column>
        {hasUnreadableInput ? (
          <Notice tone="danger" icon="alert-circle" title={INVALID_CODE_MESSAGE} />
        ) : (
          <ErrorNotice error={verification.error} />
        )}
        <Column align="center">
          <Text variant="footnote" color="textSecondary" align="center">
            The code works once, for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
          </Text>
          <ResendCodeButton
            email={email}
            sentAt={sentAt}
            onResent={handleResent}
            onLocked={offerLink}
          />
        </Column>
      </FormBody>
    </Screen>
  );
}
