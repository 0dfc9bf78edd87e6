import supertest from 'supertest';
import { onTestFinished } from 'vitest';

import { prepareSeedData } from '../../dev/seed/seed-data';
import { startDevServer } from '../../dev/start-dev-server';
import { FakeClock } from '../support/fake-clock';
import { createTemporaryDirectory } from '../support/test-server';

export async function startEmptyDevServer(clock = new FakeClock()) {
  const dataDirectory = createTemporaryDirectory();
  const server = await startDevServer({
    dataDirectory,
    listenAddress: '127.0.0.1',
    port: 0,
    clock,
  });
  onTestFinished(() => server.stop());
  const url = `http://127.0.0.1:${server.port}`;
  return { url, clock, context: server.context, api: supertest.agent(url) };
}

export async function startSeededDevServer(clock = new FakeClock()) {
  const server = await startEmptyDevServer(clock);
  await prepareSeedData(server.context);
  return server;
}

/** Signs in through the requests that the preview's test logins send. */
export async function signInWithDevCode({ api, url }, email) {
  await api.post('/auth/code').send({ email }).expect(204);
  const { code } = (await api.get(`/dev/sign-in-codes/${email}`).expect(200)).body;
  const { body } = await api.post('/auth/verify').send({ email, code }).expect(200);
  return { ...body, api: supertest.agent(url).auth(body.token, { type: 'bearer' }) };
}
