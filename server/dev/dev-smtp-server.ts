import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { SIGN_IN_CODE_LENGTH } from '../src/shared/limits';

const SIGN_IN_CODE_PATTERN = new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}\\b`);

export type ReceivedMail = { to: string; subject: string; signInCode?: string };

export type DevSmtpServer = {
  url: string;
  receivedMails: ReceivedMail[];
  stop(): Promise<void>;
};

/** Accepts mail on an ephemeral loopback port and relays none of it. */
export async function startDevSmtpServer(
  onMail?: (mail: ReceivedMail) => void,
): Promise<DevSmtpServer> {
  const receivedMails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '' }) => {
        const signInCode = SIGN_IN_CODE_PATTERN.exec(subject)?.[0];
        for (const { address } of envelope.rcptTo) {
          const mail = { to: address, subject, signInCode };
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
