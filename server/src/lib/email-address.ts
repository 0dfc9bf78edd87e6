import { domainToASCII, domainToUnicode } from 'node:url';

const DOMAIN = /(?<=@).*/;

/** Returns the stored form, whose domain is Punycode, or undefined if IDNA refuses the domain. */
export function toAsciiEmail(email: string): string | undefined {
  const asciiEmail = email.replace(DOMAIN, domainToASCII);
  return asciiEmail.endsWith('@') ? undefined : asciiEmail;
}

/** Returns a stored address as its owner writes it. */
export function toUnicodeEmail(email: string): string {
  return email.replace(DOMAIN, domainToUnicode);
}

/** Returns a@example.com for a+tag@example.com. */
export function removePlusTag(email: string): string {
  return email.replace(/^([^+@]+)\+[^@]*/, '$1');
}
