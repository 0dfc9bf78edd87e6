// RFC 3463: a bad mailbox, domain or syntax, a moved or disabled mailbox, or a null MX record.
// The other 5.x.x statuses, such as 5.1.8 and 5.7.1, fault the sender or the relay.
const UNKNOWN_RECIPIENT_STATUS = /^5\d\d[ -]5\.(1\.(1|2|3|6|10)|2\.1)\b/;
// Exim and qmail send no RFC 3463 status.
const UNKNOWN_RECIPIENT_TEXT =
  /^55\d (unrouteable address|unknown user|user unknown|no such user|sorry, no mailbox)/i;

export type MailErrorDescription = { code?: string; responseCode?: number };
type SmtpError = MailErrorDescription & { command?: string; response?: string };

/** Returns the fields of an SMTP error that are safe to log. Its message can quote the recipient. */
export function describeMailError(error: unknown): MailErrorDescription {
  const { code, responseCode } = error as SmtpError;
  return { code, responseCode };
}

/** True when the SMTP server reports that the address cannot receive mail, so no retry can succeed. */
export function isUnknownRecipientError(error: unknown): boolean {
  const { command, response = '' } = error as SmtpError;
  return (
    command === 'RCPT TO' &&
    (UNKNOWN_RECIPIENT_STATUS.test(response) || UNKNOWN_RECIPIENT_TEXT.test(response))
  );
}
