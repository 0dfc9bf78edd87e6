import { randomUUID } from 'node:crypto';

import type { ApiError } from '../../lib/api-error';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '../../shared/limits';
import type { TextValues } from '../page-route';
import { Button } from './button';
import { FormError, HiddenFields, TextField } from './form-fields';

type CodeFormProps = {
  verifyPath: string;
  resendPath: string;
  /** The answers of the previous step, which both paths receive. */
  values: TextValues;
  typedCode?: string;
  error?: ApiError;
};

/** Posts code and idempotencyKey to verifyPath. With the key, a second tap succeeds like the first. */
export function CodeForm({ verifyPath, resendPath, values, typedCode, error }: CodeFormProps) {
  return (
    <>
      <form method="post" action={verifyPath}>
        <HiddenFields values={{ ...values, idempotencyKey: randomUUID() }} />
        <div class="card">
          <TextField
            name="code"
            label={`${SIGN_IN_CODE_LENGTH}-digit code`}
            inputmode="numeric"
            autocomplete="one-time-code"
            autofocus
            value={typedCode}
            error={error}
          />
        </div>
        <FormError error={error} />
        <Button label="Continue" />
      </form>
      <form method="post" action={resendPath}>
        <HiddenFields values={values} />
        <Button label="Send a new code" variant="outlined" />
      </form>
      <p class="footnote">
        A code works once, for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Give it a minute to arrive
        before you ask for another.
      </p>
    </>
  );
}
