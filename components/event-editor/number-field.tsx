import { useController } from 'react-hook-form';

import { Stepper } from '@/components/ui/stepper';
import type { EventFormControl } from '@/hooks/event-editor/use-event-form';
import { NUMBER_RANGES } from '@/server/src/shared/limits';

type NumberFieldProps = {
  control: EventFormControl;
  name: 'capacity' | 'roundMinutes' | 'roundCount';
  label: string;
  unit?: string;
};

export function NumberField({ control, name, ...stepperProps }: NumberFieldProps) {
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });

  return (
    <Stepper
      value={value}
      range={NUMBER_RANGES[name]}
      error={error?.message}
      onChange={onChange}
      {...stepperProps}
    />
  );
}
