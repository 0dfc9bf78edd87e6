import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { SignInIntro } from '@/components/sign-in/sign-in-intro';
import { Button } from '@/components/ui/button';
import { FormBody } from '@/components/ui/form-body';
import { FormTextField } from '@/components/ui/form-text-field';
import { Column } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { useRequestSignInCode } from '@/hooks/sign-in/use-sign-in';
import { normalizeEmail } from '@/server/src/shared/text';

const emailFormSchema = z.object({
  email: z
    .string()
    .overwrite(normalizeEmail)
    .check(z.email('Enter an email address, like name@example.com.')),
});

export function EmailScreen() {
  const navigation = useStackNavigation();
  const { playHaptic } = useAdapters();
  const codeRequest = useRequestSignInCode();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });

  const submitForm = handleSubmit(
    ({ email }) =>
      codeRequest.mutate(email, {
        onSuccess: () => navigation.navigate('SignInCode', { email }),
      }),
    () => playHaptic('error'),
  );

  return (
    <Screen>
      <ScreenHeader />
      <FormBody
        footer={
          <Button
            label="Send code"
            offlineAction="sign in"
            isLoading={codeRequest.isPending}
            onPress={() => void submitForm()}
          />
        }
      >
        <Column gap="xxl">
          <SignInIntro icon="mail" title="What’s your email?">
            We’ll send you a code, so there’s no password to remember. No one else sees your
            address.
          </SignInIntro>
          <FormTextField
            control={control}
            name="email"
            label="Email"
            placeholder="name@example.com"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            enterKeyHint="send"
            onSubmitEditing={() => void submitForm()}
          />
        </Column>
        <ErrorNotice error={codeRequest.error} />
      </FormBody>
    </Screen>
  );
}
