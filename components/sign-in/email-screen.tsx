import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import isEmail from 'validator/lib/isEmail';
import { z } from 'zod';

import { SignInIntro } from '@/components/sign-in/sign-in-intro';
import { Button } from '@/components/ui/button';
import { FormBody } from '@/components/ui/form-body';
import { FormTextField } from '@/components/ui/form-text-field';
import { Column } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useFormErrors } from '@/hooks/app/use-form-errors';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { isLockedError, useRequestSignInCode } from '@/hooks/sign-in/use-sign-in';
import { applyEmailRules } from '@/server/src/shared/email';

const emailFormSchema = z.object({ email: applyEmailRules(z.string(), isEmail) });

export function EmailScreen() {
  const navigation = useStackNavigation();
  const codeRequest = useRequestSignInCode();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
    shouldFocusError: false,
  });
  const { submitForm, requestError } = useFormErrors(form);

  function requestCode({ email }: { email: string }) {
    return codeRequest.mutateAsync(email).then(
      () => navigation.navigate('SignInCode', { email }),
      (error: unknown) => {
        if (!isLockedError(error)) throw error;
        navigation.navigate('SignInLocked', { email });
      },
    );
  }

  return (
    <Screen>
      <ScreenHeader />
      <FormBody
        footer={
          <Button
            label="Send code"
            offlineAction="sign in"
            isLoading={codeRequest.isPending}
            onPress={() => submitForm(requestCode)}
          />
        }
      >
        <Column gap="xxl">
          <SignInIntro icon="mail" title="What’s your email?">
            We’ll send you a code, so there’s no password to remember. Other members never see your
            email.
          </SignInIntro>
          <FormTextField
            control={form.control}
            name="email"
            label="Email"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={() => submitForm(requestCode)}
          />
        </Column>
        <ErrorNotice error={requestError} />
      </FormBody>
    </Screen>
  );
}
