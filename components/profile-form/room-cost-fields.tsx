import { useFormState, useWatch } from 'react-hook-form';

import { AmountField } from '@/components/profile-form/amount-field';
import { FieldPair } from '@/components/ui/field';
import { useIsNarrowLayout } from '@/hooks/app/use-compact-layout';
import type { ProfileForm } from '@/hooks/profile-form/use-profile-form';
import { hasLongSymbol } from '@/utils/profile-form/currencies';

export function RoomCostFields({ profileForm }: { profileForm: ProfileForm }) {
  const { form, validateFilledFields } = profileForm;
  const { control } = form;
  const { errors } = useFormState({ control });
  const currency = useWatch({ control, name: 'currency' });
  const isNarrowLayout = useIsNarrowLayout();

  function renderAmount(name: 'roomBills' | 'roomDeposit', label: string, hint?: string) {
    return (
      <AmountField
        isPlain
        control={control}
        name={name}
        label={label}
        hint={hint}
        error={errors[name]?.message}
        onBlur={() => validateFilledFields(name)}
      />
    );
  }

  return (
    <FieldPair isStacked={isNarrowLayout || hasLongSymbol(currency)}>
      {renderAmount('roomBills', 'Bills', 'a month, 0 if included')}
      {renderAmount('roomDeposit', 'Deposit')}
    </FieldPair>
  );
}
