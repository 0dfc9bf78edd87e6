import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';

import { Field } from '@/components/ui/field';
import { FormTextField } from '@/components/ui/form-text-field';
import { ErrorNotice } from '@/components/ui/notice';
import { OptionSheet } from '@/components/ui/option-sheet';
import { PickerField } from '@/components/ui/picker-field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Spinner } from '@/components/ui/spinner';
import { Stepper } from '@/components/ui/stepper';
import { useOwnProfile } from '@/hooks/account/use-own-profile';
import { useNeighborhoodQuery } from '@/hooks/location/use-neighborhood';
import type { ProfileControl } from '@/hooks/profile-form/use-profile-form';
import { NUMBER_RANGES, TEXT_LENGTHS } from '@/server/src/shared/limits';
import { formatTextLength, measureText } from '@/utils/text/text-length';

const FURNISHED_OPTIONS = [
  { value: 'true', label: 'Yes' },
  { value: 'false', label: 'No' },
];

type FieldProps = { control: ProfileControl };
type CountFieldProps = FieldProps & {
  name: 'roomMinStayMonths' | 'roomHousemateCount';
  label: string;
  hint?: string;
  formatCount: (count: number) => string;
};

/** The step below 1 leaves the field unanswered. */
export function CountField({ control, name, label, hint = '', formatCount }: CountFieldProps) {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  return (
    <Stepper
      label={label}
      hint={hint}
      value={value ?? 0}
      valueText={value ? formatCount(value) : 'Not set'}
      range={{ min: 0, max: NUMBER_RANGES[name].max }}
      onChange={(count) => onChange(count || null)}
    />
  );
}

/** Pressing the selected answer again withdraws it. */
export function FurnishedField({ control }: FieldProps) {
  const {
    field: { value, onChange },
  } = useController({ control, name: 'isRoomFurnished' });
  return (
    <Field label="Furnished">
      <SegmentedControl
        label="Furnished"
        options={FURNISHED_OPTIONS}
        value={String(value)}
        onChange={(answer) => onChange(answer === String(value) ? null : answer === 'true')}
      />
    </Field>
  );
}

export function AreaField({ control }: FieldProps) {
  const { searchArea } = useOwnProfile();
  const { data, isLoading, error, refetch } = useNeighborhoodQuery(searchArea, {
    isApproximate: true,
  });
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'roomAreaLabel' });
  const [isOpen, setIsOpen] = useState(false);
  const labels = new Set([...(data?.nearbyLabels ?? []), value, null]);

  return (
    <>
      <PickerField
        label="Area"
        hint="never your address"
        icon="location-outline"
        valueText={value ?? undefined}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Where is the room?"
          options={[...labels].map((label) => ({
            value: label,
            label: label ?? 'Don’t show an area',
          }))}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        >
          {isLoading && <Spinner label="Finding nearby neighborhoods" />}
          {!data && <ErrorNotice error={error} onRetry={() => void refetch()} />}
        </OptionSheet>
      )}
    </>
  );
}

export function DescriptionField({ control }: FieldProps) {
  const description = useWatch({ control, name: 'roomDescription' });
  const maxLength = TEXT_LENGTHS.roomDescription.max;
  return (
    <FormTextField
      control={control}
      name="roomDescription"
      label="Description"
      hint={formatTextLength(description, maxLength)}
      placeholder="The light, the size, the home, the street."
      isInvalid={measureText(description) > maxLength}
      multiline
    />
  );
}
