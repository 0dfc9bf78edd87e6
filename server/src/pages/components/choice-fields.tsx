import type { ComponentChildren } from 'preact';

import { FieldError, type FieldState, getErrorAttributes } from './form-fields';
import { Icon, type IconName } from './icon';

type CheckboxProps = FieldState & { name: string; children: ComponentChildren };

export function Checkbox({ name, value, error, children }: CheckboxProps) {
  return (
    <>
      <label class="checkbox">
        <input
          type="checkbox"
          name={name}
          checked={value === 'on'}
          required
          {...getErrorAttributes(name, error)}
        />
        <span>{children}</span>
      </label>
      <FieldError name={name} error={error} />
    </>
  );
}

type SegmentedFieldProps = FieldState & {
  name: string;
  label: string;
  options: readonly { value: string; label: string; icon: IconName }[];
};

export function SegmentedField({ name, label, options, value, error }: SegmentedFieldProps) {
  return (
    <fieldset>
      <legend>{label}</legend>
      <div class="segments">
        {options.map((option) => (
          <label>
            <input
              type="radio"
              name={name}
              value={option.value}
              checked={option.value === value}
              required
              {...getErrorAttributes(name, error)}
            />
            <span>
              <Icon name={option.icon} />
              {option.label}
            </span>
          </label>
        ))}
      </div>
      <FieldError name={name} error={error} />
    </fieldset>
  );
}
