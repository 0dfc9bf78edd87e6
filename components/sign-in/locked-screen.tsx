import { SignInIntro } from '@/components/sign-in/sign-in-intro';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormBody } from '@/components/ui/form-body';
import { IconList } from '@/components/ui/icon-list';
import { Column } from '@/components/ui/layout';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import type { IconLabel } from '@/constants/icons';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useRequestSignInLink } from '@/hooks/sign-in/use-sign-in';
import { SIGN_IN_LINK_LIFETIME_MINUTES } from '@/server/src/shared/sign-in';

const LINK_HINTS: IconLabel[] = [
  { icon: 'phone-portrait', label: 'Open the email on this phone.' },
  { icon: 'time', label: `The link works once, for ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes.` },
  { icon: 'mail', label: 'We send one link an hour. If nothing new arrives, use the last one.' },
];

function LinkSentBody({ email }: { email: string }) {
  useAnnouncement('Check your email');
  return (
    <ScreenScrollView>
      <Column gap="xxl">
        <SignInIntro icon="mail-unread" title="Check your email">
          {'We sent a sign-in link to\n'}
          <Text variant="headline">{email}</Text>
        </SignInIntro>
        <Card>
          <IconList items={LINK_HINTS} tone="person" />
        </Card>
      </Column>
    </ScreenScrollView>
  );
}

/** Offers a sign-in link to an address for which the server refuses codes. */
export function LockedScreen({ email }: { email: string }) {
  const linkRequest = useRequestSignInLink();

  return (
    <Screen>
      <ScreenHeader />
      {linkRequest.isSuccess ? (
        <LinkSentBody email={email} />
      ) : (
        <FormBody
          footer={
            <Button
              label="Email me a link"
              icon="mail"
              offlineAction="get a link"
              isLoading={linkRequest.isPending}
              onPress={() => linkRequest.mutate(email)}
            />
          }
        >
          <SignInIntro icon="link" title="Use a link instead">
            There have been too many sign-in attempts for <Text variant="headline">{email}</Text>,
            so codes are paused for up to a day. A link still gets you in.
          </SignInIntro>
          <ErrorNotice error={linkRequest.error} />
        </FormBody>
      )}
    </Screen>
  );
}
