import type { InputHTMLAttributes } from 'preact';

import type { ApiError } from '../../lib/api-error';
import type { TextValues } from '../page-route';
import { Icon } from './icon';

type FieldState = { value?: string; error?: ApiError };
type TextFieldProps = InputHTMLAttributes & FieldState & { name: string; label: string };

/** Shows the message that error holds for name, and then takes the focus. */
export function TextField({ name, label, error, ...inputProps }: TextFieldProps) {
  const message = error?.details.fieldErrors?.[name];
  const messageId = `${name}-error`;
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <input
        id={name}
        name={name}
        required
        {...(message && { autofocus: true, 'aria-invalid': true, 'aria-describedby': messageId })}
        {...inputProps}
      />
      {message && (
        <p id={messageId} class="field-error" role="alert">
          <Icon name="alert-circle" />
          {message}
        </p>
      )}
    </div>
  );
}

// With type="email" the browser would refuse a pasted "Sam Lee <sam@example.com>".
export function EmailField(fieldState: FieldState) {
  return (
    <TextField
      name="email"
      label="Email"
      placeholder="name@example.com"
      inputmode="email"
      autocomplete="email"
      autocapitalize="none"
      spellcheck={false}
      {...fieldState}
    />
  );
}

export function HiddenFields({ values }: { values: TextValues }) {
  return Object.entries(values).map(([name, value]) => (
    <input type="hidden" name={name} value={value} />
  ));
}

/** Shows an error that belongs to no field. */
export function FormError({ error }: { error?: ApiError }) {
  if (!error || error.details.fieldErrors) return null;
  return (
    <p class="notice tone-danger" role="alert">
      <Icon name="alert-circle" />
      {error.message}
    </p>
  );
}
