import { useFormState, useWatch } from 'react-hook-form';

import { AmountField } from '@/components/profile-form/amount-field';
import { CurrencyPicker } from '@/components/profile-form/currency-picker';
import { FormCard } from '@/components/profile-form/form-card';
import { FieldPair } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import type { ProfileForm } from '@/hooks/profile-form/use-profile-form';
import { hasLongSymbol } from '@/utils/profile-form/currencies';
import { parseAmount } from '@/utils/profile-form/number-input';
import { formatMoney } from '@/utils/text/format-number';

/** Returns undefined unless the minimum is above the maximum. */
function formatRangeAdvice(minText: string, maxText: string, currency: string): string | undefined {
  const min = parseAmount(minText, currency).value;
  const max = parseAmount(maxText, currency).value;
  if (min === undefined || max === undefined || min <= max) return undefined;
  return `Lower it to ${formatMoney(max, currency)} or raise the maximum.`;
}

export function BudgetCard({
  profileForm,
  isHolder,
}: {
  profileForm: ProfileForm;
  isHolder: boolean;
}) {
  const { form, getSectionRef, validateFilledFields } = profileForm;
  const { control } = form;
  const [budgetMin, budgetMax, currency] = useWatch({
    control,
    name: ['budgetMin', 'budgetMax', 'currency'],
  });
  const { errors } = useFormState({ control });
  const errorMessage = (errors.budgetMin ?? errors.budgetMax ?? errors.currency)?.message;
  const rangeAdvice = errors.budgetMin && formatRangeAdvice(budgetMin, budgetMax, currency);
  const validateBudget = () => validateFilledFields('budgetMin', 'budgetMax');

  return (
    <FormCard
      ref={getSectionRef('budgetMin', 'budgetMax', 'currency')}
      title="Monthly budget"
      icon="wallet"
      description={isHolder ? 'The range you’d accept from a roommate.' : undefined}
      trailing={!isHolder && <CurrencyPicker control={control} />}
    >
      <FieldPair isStacked={hasLongSymbol(currency)}>
        <AmountField
          control={control}
          name="budgetMin"
          label="Minimum"
          isInvalid={Boolean(errors.budgetMin)}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('budgetMax')}
          onBlur={validateBudget}
        />
        <AmountField
          control={control}
          name="budgetMax"
          label="Maximum"
          isInvalid={Boolean(errors.budgetMax ?? rangeAdvice)}
          onBlur={validateBudget}
        />
      </FieldPair>
      {errorMessage ? (
        <Notice tone="danger" icon="alert-circle" title={errorMessage} message={rangeAdvice} />
      ) : null}
    </FormCard>
  );
}
