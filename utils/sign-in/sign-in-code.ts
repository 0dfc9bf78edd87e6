import { SIGN_IN_CODE_LENGTH } from '@/server/src/shared/limits';
import { normalizeDigits } from '@/server/src/shared/text';

/** Returns the code after the input's text changed from previousCode to text. */
export function readSignInCode(text: string, previousCode: string): string {
  const digits = normalizeDigits(text).replace(/\D/g, '');
  const addedDigits = digits.startsWith(previousCode) ? digits.slice(previousCode.length) : digits;
  // A whole code that is pasted after other digits replaces them.
  const code = addedDigits.length >= SIGN_IN_CODE_LENGTH ? addedDigits : digits;
  return code.slice(0, SIGN_IN_CODE_LENGTH);
}
