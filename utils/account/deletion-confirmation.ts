import { normalizeSingleLineText } from '@/server/src/shared/text';

export const DELETION_CONFIRMATION = 'DELETE';

/** Ignores case, spaces, quotation marks, and the period that a double space inserts. */
export function isDeletionConfirmed(text: string): boolean {
  const word = normalizeSingleLineText(text)
    .normalize('NFKC')
    .replace(/[\s.!"'“”‘’]/g, '');
  return word.toUpperCase() === DELETION_CONFIRMATION;
}
