import { useFormState } from 'react-hook-form';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { useIsOffline } from '@/hooks/app/use-connectivity';
import type { ProfileForm } from '@/hooks/profile-form/use-profile-form';

/** The form's main button, under the reason why it is disabled. */
export function SubmitButton({
  profileForm,
  ...buttonProps
}: ButtonProps & { profileForm: ProfileForm }) {
  const { form, section } = profileForm;
  const { errors } = useFormState({ control: form.control });
  const isOffline = useIsOffline();
  // A holder's budget follows the rent, so correcting the rent can also correct it.
  const hasBudgetError =
    section === 'housing' && !errors.roomRent && Boolean(errors.budgetMin ?? errors.budgetMax);

  return (
    <>
      {hasBudgetError && (
        <Text variant="smallLabel" color="danger" align="center">
          Fix your budget to continue
        </Text>
      )}
      {isOffline && buttonProps.offlineAction ? (
        <Text variant="smallLabel" color="textSecondary" align="center">
          Offline – reconnect to {buttonProps.offlineAction}
        </Text>
      ) : null}
      <Button isDisabled={hasBudgetError} {...buttonProps} />
    </>
  );
}
