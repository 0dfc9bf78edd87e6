import { createTransport } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import { encodeWord } from 'nodemailer/lib/mime-funcs';

import { SECOND_MS } from '../shared/durations';

// Shorter than the deadline of a sign-in mail, so an unreachable SMTP server yields a 503.
const CONNECTION_TIMEOUT_MS = 7 * SECOND_MS;
// Covers a whole delivery, from the wait for a connection to the last reply.
const DELIVERY_TIMEOUT_MS = 30 * SECOND_MS;
// The outbox sends one mail at a time, which leaves the other connections to sign-in codes.
const MAX_CONNECTION_COUNT = 5;
// Keeps each header line within the 76 characters that RFC 2047 allows.
const MAX_ENCODED_WORD_LENGTH = 52;

export type MailAttachment = { filename: string; contentType: string; content: string };

export type MailMessage = {
  to: string;
  subject: string;
  text: string;
  html: string;
  attachments?: MailAttachment[];
  /** Accepts the one-click POST of RFC 8058. */
  unsubscribeUrl?: string;
};

export type Mailer = {
  sendMail(message: MailMessage): Promise<void>;
  /** Connects and authenticates without sending mail. */
  verifyConnection(): Promise<void>;
  /** Closes each pooled connection once its current mail is sent. */
  close(): void;
};

/** nodemailer sends ASCII as is, so a mail client would decode a literal "=?UTF-8?Q?...?=". */
function escapeEncodedWords(subject: string): string {
  return subject.includes('=?') ? encodeWord(subject, 'B', MAX_ENCODED_WORD_LENGTH) : subject;
}

function createUnsubscribeHeaders(unsubscribeUrl: string) {
  return {
    // A prepared value is not folded. Some mail clients ignore a folded List-Unsubscribe header.
    'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
    'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
  };
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const [sender] = parseAddresses(from, { flatten: true });
  const url = new URL(smtpUrl);
  if (url.username || url.password) url.searchParams.set('requireTLS', 'true');
  const transport = createTransport({
    url: url.href,
    // The EHLO name.
    name: sender?.address.split('@').at(-1),
    pool: true,
    maxConnections: MAX_CONNECTION_COUNT,
    // One requeue replaces a pooled connection that the SMTP server has closed.
    maxRequeues: 1,
    dnsTimeout: CONNECTION_TIMEOUT_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
    greetingTimeout: CONNECTION_TIMEOUT_MS,
  });
  return {
    async sendMail({ to, subject, text, html, attachments, unsubscribeUrl }) {
      await transport.sendMail({
        from,
        to,
        subject: escapeEncodedWords(subject),
        text,
        html,
        attachments,
        headers: {
          'Auto-Submitted': 'auto-generated',
          ...(unsubscribeUrl && createUnsubscribeHeaders(unsubscribeUrl)),
        },
        signal: AbortSignal.timeout(DELIVERY_TIMEOUT_MS),
      });
    },
    async verifyConnection() {
      await transport.verify();
    },
    close: () => transport.close(),
  };
}
