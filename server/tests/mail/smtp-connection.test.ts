import { generate } from 'selfsigned';
import { expect, test, vi } from 'vitest';

import { checkSmtpConnection } from '../../src/features/mail/mail-failures';
import { getMailStatus } from '../../src/features/mail/mail-status';
import { DAY_MS } from '../../src/shared/durations';
import { createErrorLog } from '../support/error-log';
import { startServerProcess } from '../support/server-process';
import { createSmtpError, startSmtpServer } from '../support/smtp-server';
import { createTemporaryDirectory, startTestServer } from '../support/test-server';

const MESSAGE = { to: 'maya@example.com', subject: 'Hello', text: 'Text', html: '<p>Text</p>' };
const PASSWORD = 'p@ss/word';
const CREDENTIALS = `user:${encodeURIComponent(PASSWORD)}`;

function authenticateUser({ username, password }, _session, callback) {
  if (password === PASSWORD) callback(null, { user: username });
  else callback(createSmtpError('535 5.7.8 Authentication failed'));
}

/** trustQuery is the URL query with which a mailer trusts the server's certificate. */
async function startTlsSmtpServer(serverOptions) {
  const { private: key, cert } = await generate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames: [{ type: 7, ip: '127.0.0.1' }] }],
  });
  const tlsOptions = { key, cert, disabledCommands: [], onAuth: authenticateUser };
  const smtp = await startSmtpServer({ ...tlsOptions, ...serverOptions });
  return { smtp, trustQuery: { 'tls.ca': cert } };
}

test('sends EHLO with the domain of the sender', async () => {
  const smtp = await startSmtpServer();

  await smtp.createMailer().sendMail(MESSAGE);

  expect(smtp.receivedMails).toMatchObject([{ ehloName: 'example.com' }]);
});

test.each(['smtp', 'smtps'])('authenticates over TLS with %s://', async (protocol) => {
  const { smtp, trustQuery } = await startTlsSmtpServer({ secure: protocol === 'smtps' });

  await smtp
    .createMailer({ protocol, credentials: CREDENTIALS, query: trustQuery })
    .sendMail(MESSAGE);

  expect(smtp.receivedMails).toMatchObject([{ isSecure: true }]);
});

test.each([{}, { requireTLS: false }, { ignoreTLS: true }])(
  'sends no password to a server without STARTTLS, with the URL query %o',
  async (query) => {
    const onAuth = vi.fn(authenticateUser);
    const smtp = await startSmtpServer({
      disabledCommands: ['STARTTLS'],
      allowInsecureAuth: true,
      onAuth,
    });
    const mailer = smtp.createMailer({ credentials: CREDENTIALS, query });

    await expect(mailer.sendMail(MESSAGE)).rejects.toMatchObject({ code: 'ETLS' });
    await expect(mailer.verifyConnection()).rejects.toMatchObject({ code: 'ETLS' });

    expect(onAuth).not.toHaveBeenCalled();
  },
);

test('sends no password to a server with an untrusted certificate', async () => {
  const onAuth = vi.fn(authenticateUser);
  const { smtp } = await startTlsSmtpServer({ onAuth });

  await expect(smtp.createMailer({ credentials: CREDENTIALS }).sendMail(MESSAGE)).rejects.toThrow(
    /certificate/,
  );

  expect(onAuth).not.toHaveBeenCalled();
});

async function setUpFailedCheck() {
  const { smtp, trustQuery } = await startTlsSmtpServer();
  const { logger, errorEntries } = createErrorLog();
  const mailer = smtp.createMailer({ credentials: 'user:wrong-password', query: trustQuery });
  const server = await startTestServer({ mailer, logger });
  await checkSmtpConnection(server.context);
  return { server, smtp, trustQuery, errorEntries };
}

test('logs an error without the password when the startup check cannot authenticate', async () => {
  const { errorEntries } = await setUpFailedCheck();

  expect(errorEntries).toMatchObject([
    { code: 'EAUTH', responseCode: 535, msg: expect.stringContaining('HOUSEWARM_SMTP_URL') },
  ]);
  expect(JSON.stringify(errorEntries)).not.toContain('wrong-password');
});

test('needs attention from a failed startup check until a check passes', async () => {
  const { server, smtp, trustQuery } = await setUpFailedCheck();
  server.clock.advanceBy(2 * DAY_MS);
  expect(getMailStatus(server.context)).toMatchObject({
    needsAttention: true,
    lastFailure: { code: 'EAUTH' },
  });

  const mailer = smtp.createMailer({ credentials: CREDENTIALS, query: trustQuery });
  await checkSmtpConnection({ ...server.context, mailer });

  expect(getMailStatus(server.context).needsAttention).toBe(false);
});

test('checks SMTP when the production entry point starts, and serves requests after a failure', async () => {
  const { url, waitForLogEntry } = await startServerProcess(createTemporaryDirectory());

  const entry = await waitForLogEntry(
    'SMTP check failed: no mail can be sent through HOUSEWARM_SMTP_URL',
  );

  expect(entry.level).toBe(50);
  expect((await fetch(`${url}/health`)).status).toBe(200);
});
