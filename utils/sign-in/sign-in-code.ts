import { SIGN_IN_CODE_LENGTH } from '@/server/src/shared/limits';
import { normalizeSignInCode } from '@/server/src/shared/sign-in';

const WHOLE_CODE = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`);
const CODE_PREFIX = new RegExp(`^\\d{0,${SIGN_IN_CODE_LENGTH}}$`);

/**
 * Returns the digits to show after the input's text changed from previousCode to text, or undefined
 * if text holds neither one code nor the start of one.
 */
export function readSignInCode(text: string, previousCode: string): string | undefined {
  // A whole code that is pasted after other digits replaces them.
  if (text.startsWith(previousCode)) {
    const addedCode = normalizeSignInCode(text.slice(previousCode.length));
    if (WHOLE_CODE.test(addedCode)) return addedCode;
  }
  const code = normalizeSignInCode(text);
  return CODE_PREFIX.test(code) ? code : undefined;
}
