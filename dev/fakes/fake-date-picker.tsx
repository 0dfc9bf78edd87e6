import { useState } from 'react';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { FONTS, RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/app/use-theme';
import type { DatePickerProps } from '@/services/device/Adapters';

export function FakeDatePicker({
  title,
  mode,
  value,
  minimumDate,
  onConfirm,
  onDismiss,
}: DatePickerProps) {
  const { colors, isDark } = useTheme();
  const datePrefix = mode === 'time' ? value.slice(0, 'YYYY-MM-DDT'.length) : '';
  const [pickedValue, setPickedValue] = useState(value.slice(datePrefix.length));
  const isValid = pickedValue !== '' && pickedValue >= (minimumDate ?? '');

  return (
    <BottomSheet
      title={title}
      onClose={onDismiss}
      footer={
        <Button
          label="Done"
          isDisabled={!isValid}
          onPress={() => onConfirm(datePrefix + pickedValue)}
        />
      }
    >
      <input
        aria-label="Picked date"
        type={mode === 'datetime' ? 'datetime-local' : mode}
        min={mode === 'date' ? minimumDate : minimumDate && `${minimumDate}T00:00`}
        value={pickedValue}
        onChange={(event) => setPickedValue(event.target.value)}
        style={{
          padding: SPACING.xl,
          border: `1px solid ${colors.borderStrong}`,
          borderRadius: RADII.input,
          background: colors.surface,
          color: colors.textPrimary,
          colorScheme: isDark ? 'dark' : 'light',
          font: `18px ${FONTS.medium}`,
        }}
      />
    </BottomSheet>
  );
}
