import { SignInIntro } from '@/components/sign-in/sign-in-intro';
import { Button } from '@/components/ui/button';
import { FormBody } from '@/components/ui/form-body';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { isSignInError, useVerifySignInLink } from '@/hooks/sign-in/use-sign-in';

/** Asks first, because a link from someone else would sign the user in to that person's account. */
export function LinkScreen({ email, token }: { email: string; token: string }) {
  const navigation = useStackNavigation();
  const verification = useVerifySignInLink();
  const openEmailScreen = () => navigation.replace('SignInEmail');

  return (
    <Screen>
      <ScreenHeader />
      <FormBody
        footer={
          isSignInError(verification.error, 'linkExpired') ? (
            <Button label="Start again" onPress={openEmailScreen} />
          ) : (
            <Button
              label="Sign in"
              offlineAction="sign in"
              isLoading={verification.isPending}
              onPress={() => verification.mutate({ email, token })}
            />
          )
        }
      >
        <SignInIntro icon="key" title="Is this you?">
          {'This link signs you in as\n'}
          <Text variant="headline">{email}</Text>
        </SignInIntro>
        <ErrorNotice error={verification.error} />
        <TextButton
          label="Use a different email"
          isDisabled={verification.isPending}
          onPress={openEmailScreen}
        />
      </FormBody>
    </Screen>
  );
}
