import { expect, test } from 'vitest';

import { startEmptyDevServer } from './dev-server-fixture';

async function setUpReceivedMail() {
  const server = await startEmptyDevServer();
  await server.api.post('/auth/code').send({ email: 'ana@example.com' }).expect(204);
  return server;
}

test('links each received mail to a page with its HTML part and text part', async () => {
  const { api } = await setUpReceivedMail();
  const [, mailPath] = /href="([^"]+)"/.exec((await api.get('/dev/mail').expect(200)).text);

  const { text } = await api.get(mailPath).expect(200);

  expect(text).toMatch(/srcdoc="[^"]*Your sign-in code/);
  expect(text).toMatch(/<pre[^>]*>Your sign-in code/);
});

test.each(['/dev/mail', '/dev/mail/0'])('refuses %s for another Host header', async (path) => {
  const { api } = await setUpReceivedMail();

  expect((await api.get(path).set('Host', 'example.com')).status).toBe(403);
});
