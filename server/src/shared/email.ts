import { normalizeSingleLineText } from './text';
import type { StringSchema } from './text-rules';

export const INVALID_EMAIL_MESSAGE = 'Enter an email address, like name@example.com.';
const NON_ASCII_LOCAL_PART_MESSAGE = 'Type the part before the @ with plain letters, a to z.';

// Quoting and the routing characters would give one mailbox many spellings, and so evade a ban.
const REFUSED_LOCAL_PART_CHARACTERS = '"%!';
const NAME_AND_ADDRESS = /^([^<>]*)<([^<>]*)>$/;
// isEmail accepts no surrogate, and throws a URIError for an unpaired one.
const SURROGATE = /[\ud800-\udfff]/;

/** isEmail of the validator package, which the app and the server each install. */
type EmailValidator = (
  text: string,
  options: { allow_utf8_local_part: boolean; blacklisted_chars: string },
) => boolean;

function removeDisplayName(text: string): string {
  const [, displayName = '', address] = NAME_AND_ADDRESS.exec(text) ?? [];
  // Another address before the bracket makes the text a list, which is ambiguous.
  return address && !displayName.replace(address, '').includes('@') ? address.trim() : text;
}

/** Undoes what a phone keyboard, a mail client or a sentence adds to an address. */
export function normalizeEmail(text: string): string {
  const plainText = normalizeSingleLineText(text)
    .normalize('NFKC')
    .toLowerCase()
    .replace(/’/g, "'")
    .replace(/。/g, '.')
    .replace(/[.,;]$/, '');
  return removeDisplayName(plainText).replace(/^mailto:/, '');
}

function getEmailError(email: string, isEmail: EmailValidator): string | undefined {
  const isValid = (allowsNonAsciiLocalPart: boolean) =>
    isEmail(email, {
      allow_utf8_local_part: allowsNonAsciiLocalPart,
      blacklisted_chars: REFUSED_LOCAL_PART_CHARACTERS,
    });
  if (SURROGATE.test(email) || !isValid(true)) return INVALID_EMAIL_MESSAGE;
  return isValid(false) ? undefined : NON_ASCII_LOCAL_PART_MESSAGE;
}

export function applyEmailRules<Schema extends StringSchema<Schema>>(
  schema: Schema,
  isEmail: EmailValidator,
): Schema {
  return schema.overwrite(normalizeEmail).superRefine((email, context) => {
    const message = getEmailError(email, isEmail);
    if (message) context.addIssue({ code: 'custom', message });
  });
}
