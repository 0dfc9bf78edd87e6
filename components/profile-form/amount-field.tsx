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
  name: 'budgetMin' | 'budgetMax' | 'roomRent' | 'roomBills' | 'roomDeposit';
  /** Uses the type size of an ordinary text field. */
  isPlain?: boolean;
  /** Called with the new text while the form still holds the previous one. */
  onBeforeChange?: (text: string) => void;
  onBlur: () => void;
};

/** Rewrites its text on blur, which shows the user how the amount was read. */
export function AmountField({
  control,
  name,
  isPlain,
  onBeforeChange,
  onBlur,
  ...fieldProps
}: AmountFieldProps) {
  const currency = useWatch({ control, name: 'currency' });
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  function changeText(text: string) {
    onBeforeChange?.(text);
    onChange(text);
  }

  function handleBlur() {
    const amount = parseAmount(value, currency).value;
    if (amount !== undefined && formatNumber(amount) !== value) onChange(formatNumber(amount));
    onBlur();
  }

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={changeText}
      onBlur={handleBlur}
      accessibilityHint={error?.message}
      inputMode="numeric"
      autoComplete="off"
      enterKeyHint="done"
      leading={
        <Text
          variant={isPlain ? 'input' : 'title2'}
          color={value ? 'textPrimary' : 'textSecondary'}
          style={!isPlain && styles.amount}
        >
          {getCurrencySymbol(currency)}
        </Text>
      }
      style={!isPlain && styles.amount}
      boxStyle={[styles.box, !isPlain && styles.largeBox]}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  box: { gap: 0 },
  largeBox: { minHeight: 54 },
  amount: { fontFamily: FONTS.extraBold, fontSize: 20, letterSpacing: 0 },
});
