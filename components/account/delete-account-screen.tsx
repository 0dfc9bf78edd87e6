import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { DeletionEffects } from '@/components/account/deletion-effects';
import { Button } from '@/components/ui/button';
import { FormBody } from '@/components/ui/form-body';
import { FormTextField } from '@/components/ui/form-text-field';
import { Column } from '@/components/ui/layout';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { ErrorNotice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { useAccount } from '@/hooks/account/use-account';
import { useDeleteAccount } from '@/hooks/account/use-account-deletion';
import { useAdapters } from '@/hooks/app/use-adapters';
import { useStackNavigation } from '@/hooks/app/use-stack-navigation';
import { DELETION_CONFIRMATION, isDeletionConfirmed } from '@/utils/account/deletion-confirmation';

const deletionFormSchema = z.object({
  confirmation: z
    .string()
    .refine(isDeletionConfirmed, `Type the word ${DELETION_CONFIRMATION} to continue.`),
});

export function DeleteAccountScreen() {
  const navigation = useStackNavigation();
  const { email } = useAccount();
  const { playHaptic } = useAdapters();
  const deletion = useDeleteAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deletionFormSchema),
    defaultValues: { confirmation: '' },
  });

  const submitForm = handleSubmit(
    () => deletion.mutate(),
    () => playHaptic('error'),
  );

  return (
    <Screen>
      <ScreenHeader />
      <FormBody
        isSaving={deletion.isPending}
        footer={
          <>
            <FormTextField
              control={control}
              name="confirmation"
              label={`Type ${DELETION_CONFIRMATION} to confirm`}
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="done"
            />
            <ErrorNotice error={deletion.error} />
            <Button
              label="Delete my account"
              icon="trash"
              variant="danger"
              offlineAction="delete your account"
              isLoading={deletion.isPending}
              onPress={() => void submitForm()}
            />
          </>
        }
      >
        <Column gap="xs">
          <Text role="heading" variant="title1">
            Delete your account?
          </Text>
          <Text color="textSecondary">This removes {email} for good. It can’t be undone.</Text>
        </Column>
        <DeletionEffects />
        <RowGroup>
          <ListRow
            title="Just need a break?"
            subtitle="Pause your profile and lose nothing."
            icon="pause"
            tone="accent"
            // Pause is at the top of Me, and the mounted Me is scrolled to its end.
            onPress={() =>
              navigation.reset({ routes: [{ name: 'Tabs', params: { screen: 'Me' } }] })
            }
          />
        </RowGroup>
      </FormBody>
    </Screen>
  );
}
