import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import type { MailAttachment } from '../src/lib/mailer';
import { SIGN_IN_CODE_LENGTH } from '../src/shared/limits';

const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}\\b`);
const URL_PATTERN = /https?:\/\/\S+/g;
// stop() would otherwise wait 30 s for the idle connections of a mailer's pool.
const CLOSE_TIMEOUT_MS = 100;

export type ReceivedMail = {
  to: string;
  subject: string;
  text: string;
  html: string;
  /** The URLs in text, in order. */
  links: string[];
  attachments: MailAttachment[];
  signInCode?: string;
};

export type DevSmtpServer = {
  url: string;
  receivedMails: ReceivedMail[];
  stop(): Promise<void>;
};

function createReceivedMail(to: string, parsedMail: ParsedMail): ReceivedMail {
  const { subject = '', text = '', html, attachments } = parsedMail;
  return {
    to,
    subject,
    text,
    html: html || '',
    links: text.match(URL_PATTERN) ?? [],
    attachments: attachments.map(({ filename = 'attachment', contentType, content }) => ({
      filename,
      contentType,
      content: content.toString(),
    })),
    signInCode: SIGN_IN_CODE_PATTERN.exec(subject)?.[0],
  };
}

/** Accepts mail on an ephemeral loopback port and relays none of it. */
export async function startDevSmtpServer(
  onMail?: (mail: ReceivedMail) => void,
): Promise<DevSmtpServer> {
  const receivedMails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: CLOSE_TIMEOUT_MS,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then((parsedMail) => {
        for (const { address } of envelope.rcptTo) {
          const mail = createReceivedMail(address, parsedMail);
          receivedMails.push(mail);
          onMail?.(mail);
        }
        callback();
      }, callback);
    },
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    receivedMails,
    stop: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
