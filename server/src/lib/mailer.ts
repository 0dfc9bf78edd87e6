import { createTransport } from 'nodemailer';
import { encodeWord } from 'nodemailer/lib/mime-funcs';

import { SECOND_MS } from '../shared/durations';

// Shorter than the app's 10 s request timeout, so an unresponsive SMTP server yields a 503.
const SMTP_TIMEOUT_MS = 7 * SECOND_MS;
// Keeps each header line within the 76 characters that RFC 2047 allows.
const MAX_ENCODED_WORD_LENGTH = 52;

export type MailAttachment = { filename: string; contentType: string; content: string };
type MailMessage = { to: string; subject: string; text: string; html: string };
export type Mailer = { sendMail(message: MailMessage): Promise<void> };

/** nodemailer sends ASCII as is, so a mail client would decode a literal "=?UTF-8?Q?...?=". */
function escapeEncodedWords(subject: string): string {
  return subject.includes('=?') ? encodeWord(subject, 'B', MAX_ENCODED_WORD_LENGTH) : subject;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text, html }) {
      await transport.sendMail({ from, to, subject: escapeEncodedWords(subject), text, html });
    },
  };
}

/** Returns the fields of an SMTP error that are safe to log. Its message can quote the recipient. */
export function describeMailError(error: unknown): { code?: string; responseCode?: number } {
  const { code, responseCode } = error as { code?: string; responseCode?: number };
  return { code, responseCode };
}
