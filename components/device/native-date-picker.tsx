import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { Button } from '@/components/ui/button';
import { useClockSettings } from '@/hooks/app/use-clock-settings';
import { useTheme } from '@/hooks/app/use-theme';
import type { DatePickerProps } from '@/services/device/Adapters';
import { parseLocalDateTime, toCalendarDate, toLocalDateTime } from '@/utils/time/calendar-date';

type PlatformPickerProps = Pick<DatePickerProps, 'title' | 'mode' | 'onDismiss'> & {
  initialDate: Date;
  minimumDate: Date | undefined;
  onConfirm: (date: Date) => void;
};

function IosDatePicker({
  title,
  mode,
  initialDate,
  minimumDate,
  onConfirm,
  onDismiss,
}: PlatformPickerProps) {
  const { colors, isDark } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <BottomSheet
      title={title}
      onClose={onDismiss}
      footer={<Button label="Done" onPress={() => onConfirm(date)} />}
    >
      <DateTimePicker
        mode={mode}
        display={mode === 'date' ? 'inline' : 'spinner'}
        value={date}
        minimumDate={minimumDate}
        accentColor={colors.personAccent}
        themeVariant={isDark ? 'dark' : 'light'}
        onValueChange={(_event, pickedDate) => setDate(pickedDate)}
        style={styles.picker}
      />
    </BottomSheet>
  );
}

/** Android has no combined dialog, so 'datetime' opens the date dialog and then the time dialog. */
function AndroidDatePicker({
  mode,
  initialDate,
  minimumDate,
  onConfirm,
  onDismiss,
}: PlatformPickerProps) {
  const { uses24HourClock } = useClockSettings();

  function openDialog(dialogMode: 'date' | 'time', value: Date, onPick: (date: Date) => void) {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value,
      minimumDate,
      is24Hour: uses24HourClock,
      onValueChange: (_event, date) => onPick(date),
      onDismiss,
      onError: onDismiss,
    });
  }

  const openFirstDialog = useEffectEvent(() =>
    mode === 'datetime'
      ? openDialog('date', initialDate, (date) => openDialog('time', date, onConfirm))
      : openDialog(mode, initialDate, onConfirm),
  );
  useEffect(() => openFirstDialog(), []);
  return null;
}

export function NativeDatePicker({
  value,
  minimumDate,
  onConfirm,
  ...pickerProps
}: DatePickerProps) {
  const PlatformPicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;
  const formatValue = pickerProps.mode === 'date' ? toCalendarDate : toLocalDateTime;
  // A picker shows minimumDate in place of an earlier value without reporting the change.
  const initialValue =
    minimumDate && value < minimumDate ? minimumDate + value.slice(minimumDate.length) : value;
  return (
    <PlatformPicker
      initialDate={parseLocalDateTime(initialValue)}
      minimumDate={minimumDate ? parseLocalDateTime(`${minimumDate}T00:00`) : undefined}
      onConfirm={(date) => onConfirm(formatValue(date))}
      {...pickerProps}
    />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
