import { once } from 'node:events';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';

import { createSmtpMailer } from '../../src/lib/mailer';

/** Converts a reply such as "550 5.1.1 User unknown" to the error that smtp-server sends it for. */
export function createSmtpError(reply) {
  return Object.assign(new Error(reply.slice(4)), { responseCode: Number(reply.slice(0, 3)) });
}

/** Starts a real SMTP server on a loopback port, and stops it when the test finishes. */
export async function startSmtpServer(serverOptions = {}) {
  const smtp = {
    receivedMails: [],
    /** When set, RCPT TO fails with this reply. */
    recipientReply: null,
    /** Delays the acceptance of a mail until it resolves. */
    waitBeforeAccepting: async (mail) => void mail,
    createMailer({ protocol = 'smtp', credentials = '', query = {} } = {}) {
      const url = `${protocol}://${credentials}@127.0.0.1:${port}?${new URLSearchParams(query)}`;
      const mailer = createSmtpMailer(url, 'Housewarm <hello@example.com>');
      onTestFinished(() => mailer.close());
      return mailer;
    },
  };
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onRcptTo: (_address, _session, callback) =>
      callback(smtp.recipientReply && createSmtpError(smtp.recipientReply)),
    async onData(stream, { envelope, hostNameAppearsAs, secure }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      const mail = await simpleParser(stream);
      await smtp.waitBeforeAccepting(mail);
      smtp.receivedMails.push({
        ...mail,
        recipients,
        ehloName: hostNameAppearsAs,
        isSecure: secure,
      });
      callback();
    },
    ...serverOptions,
  });
  // A client that refuses the certificate ends the handshake, which smtp-server reports as an error.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address();
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));
  return smtp;
}
