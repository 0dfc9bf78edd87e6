import { useController } from 'react-hook-form';

import { DateField } from '@/components/ui/picker-field';
import type { ProfileForm } from '@/hooks/profile-form/use-profile-form';
import { formatCalendarDate } from '@/utils/time/calendar-date';

const DATE_FIELD_NAMES = ['moveInFrom', 'moveInTo', 'roomAvailable'] as const;

type ProfileDateFieldProps = {
  profileForm: ProfileForm;
  name: (typeof DATE_FIELD_NAMES)[number];
  label: string;
  /** Applies when it is after today. */
  earliestDate?: string | null;
  /** Called with the new date while the form still holds the previous one. */
  onBeforeChange?: (date: string) => void;
};

export function ProfileDateField({
  profileForm,
  name,
  label,
  earliestDate,
  onBeforeChange,
}: ProfileDateFieldProps) {
  const { form, today, validateFilledFields } = profileForm;
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control: form.control, name });
  const minimumDate = earliestDate && earliestDate > today ? earliestDate : today;

  function changeDate(date: string) {
    onBeforeChange?.(date);
    onChange(date);
    validateFilledFields(...DATE_FIELD_NAMES);
  }

  return (
    <DateField
      label={label}
      mode="date"
      value={value ?? minimumDate}
      valueText={value ? formatCalendarDate(value) : undefined}
      minimumDate={minimumDate}
      error={error?.message}
      onChange={changeDate}
    />
  );
}
