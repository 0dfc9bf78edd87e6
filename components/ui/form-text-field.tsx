import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/ui/text-field';

type FormTextFieldProps<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

/** A TextField bound to a react-hook-form field. A keystroke re-renders only this component. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: FormTextFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error?.message}
      {...fieldProps}
    />
  );
}
