import { once } from 'node:events';
import { request as createRequest } from 'node:http';
import { json } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

/** Sends the headers of a PUT request. The caller writes as much of the body as it needs. */
export function startPartialRequest(url, user, { headers, agent = false }) {
  const request = createRequest(url, {
    method: 'PUT',
    agent,
    headers: { Authorization: `Bearer ${user.token}`, ...headers },
  });
  onTestFinished(() => void request.on('error', () => undefined).destroy());
  request.flushHeaders();
  const responsePromise = once(request, 'response').then(async ([response]) => ({
    status: response.statusCode,
    body: await json(response),
  }));
  return { request, responsePromise };
}
