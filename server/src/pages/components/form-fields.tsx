import type { InputHTMLAttributes } from 'preact';

import type { ApiError } from '../../lib/api-error';
import type { TextValues } from '../page-route';
import { Icon } from './icon';
import { Notice } from './notice';

export type FieldState = { value?: string; error?: ApiError };
type TextFieldProps = InputHTMLAttributes & FieldState & { name: string; label: string };

/** An invalid input takes the focus, and is described by its FieldError. */
export function getErrorAttributes(name: string, error?: ApiError) {
  if (!error?.details.fieldErrors?.[name]) return undefined;
  return { autofocus: true, 'aria-invalid': true, 'aria-describedby': `${name}-error` };
}

export function FieldError({ name, error }: { name: string; error?: ApiError }) {
  const message = error?.details.fieldErrors?.[name];
  if (!message) return null;
  return (
    <p id={`${name}-error`} class="field-error" role="alert">
      <Icon name="alert-circle" />
      {message}
    </p>
  );
}

export function TextField({ name, label, error, ...inputProps }: TextFieldProps) {
  return (
    <div class="field">
      <label for={name}>{label}</label>
      <input id={name} name={name} required {...getErrorAttributes(name, error)} {...inputProps} />
      <FieldError name={name} error={error} />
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
  return <Notice tone="danger" icon="alert-circle" role="alert" text={error.message} />;
}
