import { useFormState, useWatch } from 'react-hook-form';

import { AmountField } from '@/components/profile-form/amount-field';
import { ProfileDateField } from '@/components/profile-form/profile-date-field';
import type { FieldProps } from '@/components/ui/field';
import { Notice } from '@/components/ui/notice';
import type { ProfileForm } from '@/hooks/profile-form/use-profile-form';
import { getDefaultBudget, getDefaultWindow } from '@/utils/profile-form/holder-defaults';
import { parseAmount } from '@/utils/profile-form/number-input';
import type { ProfileFieldName, ProfileFormValues } from '@/utils/profile-form/profile-form-values';
import { formatCalendarDay, formatCalendarRange } from '@/utils/time/calendar-date';

type FormProps = { profileForm: ProfileForm };
type FieldValues = Partial<ProfileFormValues>;

function setFieldValues({ form }: ProfileForm, values: FieldValues) {
  for (const [name, value] of Object.entries(values))
    form.setValue(name as ProfileFieldName, value, { shouldDirty: true });
}

/** Sets defaults, unless the user has given one of those fields a value of their own. */
function prefillFields(
  profileForm: ProfileForm,
  previousDefaults: FieldValues,
  defaults: FieldValues,
) {
  const values = profileForm.form.getValues();
  const names = Object.keys(defaults) as ProfileFieldName[];
  if (names.every((name) => !values[name] || values[name] === previousDefaults[name]))
    setFieldValues(profileForm, defaults);
}

export function RentField({
  profileForm,
  ...fieldProps
}: FormProps & FieldProps & { isPlain?: boolean }) {
  const { form, validateFilledFields } = profileForm;
  const { errors } = useFormState({ control: form.control, name: 'roomRent' });

  function prefillBudget(rentText: string) {
    const { roomRent, currency } = form.getValues();
    prefillFields(
      profileForm,
      getDefaultBudget(roomRent, currency),
      getDefaultBudget(rentText, currency),
    );
  }

  return (
    <AmountField
      control={form.control}
      name="roomRent"
      error={errors.roomRent?.message}
      onBeforeChange={prefillBudget}
      onBlur={() => validateFilledFields('roomRent')}
      {...fieldProps}
    />
  );
}

export function RoomDateField({ profileForm }: FormProps) {
  function prefillWindow(date: string) {
    const previousDate = profileForm.form.getValues('roomAvailable');
    prefillFields(profileForm, getDefaultWindow(previousDate), getDefaultWindow(date));
  }

  return (
    <ProfileDateField
      profileForm={profileForm}
      name="roomAvailable"
      label="Available from"
      onBeforeChange={prefillWindow}
    />
  );
}

/** Questions answers that are allowed, but are usually mistakes. */
export function RoomQuestions({ profileForm }: FormProps) {
  const { form, today } = profileForm;
  const [roomRent, currency, roomAvailable, moveInFrom, moveInTo] = useWatch({
    control: form.control,
    name: ['roomRent', 'currency', 'roomAvailable', 'moveInFrom', 'moveInTo'],
  });
  // A room that is already free suits any later window.
  const isDateOutsideWindow =
    roomAvailable &&
    moveInFrom &&
    moveInTo &&
    roomAvailable >= today &&
    (roomAvailable < moveInFrom || roomAvailable > moveInTo);

  return (
    <>
      {parseAmount(roomRent, currency).value === 0 && (
        <Notice
          tone="accent"
          icon="help-circle"
          title="Is the rent really 0?"
          message="People will see a room that costs nothing."
        />
      )}
      {isDateOutsideWindow ? (
        <Notice
          tone="accent"
          icon="help-circle"
          title={`Start your move-in window on ${formatCalendarDay(roomAvailable)}?`}
          message={`It’s ${formatCalendarRange(moveInFrom, moveInTo)} now, which misses the room’s date.`}
          action={{
            label: 'Move it',
            onPress: () => setFieldValues(profileForm, getDefaultWindow(roomAvailable)),
          }}
        />
      ) : null}
    </>
  );
}
