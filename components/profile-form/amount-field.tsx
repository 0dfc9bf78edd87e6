import { useController, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/text';
import { TextField, type TextFieldProps } from '@/components/ui/text-field';
import { FONTS } from '@/constants/theme';
import type { ProfileControl } from '@/hooks/profile-form/use-profile-form';
import { getCurrencySymbol } from '@/utils/profile-form/currencies';
import { parseAmount } from '@/utils/profile-form/number-input';
import { formatNumber } from '@/utils/text/format-number';

type AmountFieldProps = Omit<TextFieldProps, 'onBlur'> & {
  control: ProfileControl;
  name: 'budgetMin' | 'budgetMax' | 'roomRent';
  onBlur: () => void;
};

/** Rewrites its text on blur, which shows the user how the amount was read. */
export function AmountField({ control, name, onBlur, ...fieldProps }: AmountFieldProps) {
  const currency = useWatch({ control, name: 'currency' });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  function handleBlur() {
    const amount = parseAmount(value, currency).value;
    if (amount !== undefined && formatNumber(amount) !== value) onChange(formatNumber(amount));
    onBlur();
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={handleBlur}
      accessibilityHint={error?.message}
      inputMode="numeric"
      autoComplete="off"
      enterKeyHint="done"
      leading={
        <Text
          variant="title2"
          color={value ? 'textPrimary' : 'textSecondary'}
          style={styles.amount}
        >
          {getCurrencySymbol(currency)}
        </Text>
      }
      style={styles.amount}
      boxStyle={styles.box}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  box: { minHeight: 54, gap: 0 },
  amount: { fontFamily: FONTS.extraBold, fontSize: 20, letterSpacing: 0 },
});
