import { useState } from 'react';

import { CodeInput } from '@/components/sign-in/code-input';
import { ResendCodeButton } from '@/components/sign-in/resend-code-button';
import { SignInIntro } from '@/components/sign-in/sign-in-intro';
import { Button } from '@/components/ui/button';
import { FormBody } from '@/components/ui/form-body';
import { Column } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useVerifySignInCode } from '@/hooks/sign-in/use-sign-in';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@/server/src/shared/limits';

export function CodeScreen({ email }: { email: string }) {
  const { playHaptic } = useAdapters();
  const verification = useVerifySignInCode();
  const [code, setCode] = useState('');

  function verifyCode(enteredCode: string) {
    verification.mutate({ email, code: enteredCode }, { onError: () => playHaptic('error') });
  }

  function changeCode(nextCode: string) {
    if (nextCode === code || verification.isPending) return;
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) verifyCode(nextCode);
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
          <CodeInput code={code} isInvalid={verification.isError} onChange={changeCode} />
        </Column>
        <ErrorNotice error={verification.error} />
        <Column align="center">
          <Text variant="footnote" color="textSecondary" align="center">
            The code works once, for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes.
          </Text>
          <ResendCodeButton email={email} onResent={() => changeCode('')} />
        </Column>
      </FormBody>
    </Screen>
  );
}
