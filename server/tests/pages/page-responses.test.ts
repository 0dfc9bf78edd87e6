import { expect, test, vi } from 'vitest';

import { DEFAULT_RATE_LIMITS } from '../../src/middleware/rate-limit';
import { PAGE_ROUTES } from '../../src/pages/page-routes';
import { MINUTE_MS } from '../../src/shared/durations';
import { fillPath } from '../support/access-levels';
import { startTestServer } from '../support/test-server';

const BROWSER_ACCEPT_HEADER = 'text/html,application/xhtml+xml,application/xml;q=0.9,*/*;q=0.8';
const AXIOS_ACCEPT_HEADER = 'application/json, text/plain, */*';

/** Returns the responses for the files that a page and its style sheet refer to. */
async function fetchAssets({ api, url }, pagePath) {
  const pagePaths = (await api.get(pagePath)).text.match(/\/assets\/[^"]+/g);
  const styleSheetUrl = new URL(
    pagePaths.find((path) => path.endsWith('.css')),
    url,
  );
  const fontPaths = (await api.get(styleSheetUrl.pathname)).text.match(/(?<=url\(')[^']+/g);
  const paths = [...new Set([...pagePaths, ...fontPaths])];
  return Promise.all(paths.map((path) => fetch(new URL(path, styleSheetUrl))));
}

test.each(PAGE_ROUTES)(
  '$method $path is HTML that allows no script, caching or referrer',
  async ({ method, path }) => {
    const { api } = await startTestServer();

    const { headers } = await api[method](fillPath(path, {})).redirects(1);

    expect(headers).toMatchObject({
      'content-type': 'text/html; charset=utf-8',
      'content-security-policy': expect.stringMatching(/^default-src 'none'(?!.*(script|unsafe))/),
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  },
);

test('serves the assets of a page as immutable for a year', async () => {
  const responses = await fetchAssets(await startTestServer(), '/terms');

  expect(new Set(responses.map(({ headers }) => headers.get('cache-control')))).toEqual(
    new Set(['public, max-age=31536000, immutable']),
  );
});

test('keeps the style sheet, fonts and logo under 80 kB before compression', async () => {
  const responses = await fetchAssets(await startTestServer(), '/terms');

  const bodies = await Promise.all(responses.map((response) => response.blob()));

  expect(new Blob(bodies).size).toBeLessThan(80_000);
});

test('lets another origin load an asset by a path without a version', async () => {
  const { api } = await startTestServer();

  const { headers } = await api.get('/assets/images/logo.png').expect(200);

  expect(headers['cross-origin-resource-policy']).toBe('cross-origin');
});

test.each([
  ['text/html', BROWSER_ACCEPT_HEADER],
  ['application/json', AXIOS_ACCEPT_HEADER],
])('responds 404 as %s to an unknown path with Accept: %s', async (expectedType, accept) => {
  const { api } = await startTestServer();

  const response = await api.get('/unknown').set('Accept', accept);

  expect([response.status, response.type]).toEqual([404, expectedType]);
});

test('responds with a 429 page past the request limit', async () => {
  const rateLimits = { ...DEFAULT_RATE_LIMITS, request: { limit: 1, windowMs: MINUTE_MS } };
  const { api } = await startTestServer({ configOverrides: { rateLimits } });
  await api.get('/terms').expect(200);

  const { text } = await api.get('/privacy').expect(429).expect('Retry-After', /^\d+$/);

  expect(text).toContain('<h1>One moment, please</h1>');
});

test('responds with a 500 page that omits the exception', async () => {
  const { api } = await startTestServer();
  const route = PAGE_ROUTES.find(({ path }) => path === '/terms');
  vi.spyOn(route, 'handle').mockRejectedValueOnce(new Error('internal detail'));

  const { text } = await api.get('/terms').expect(500);

  expect(text).toContain('<h1>That didn’t work</h1>');
  expect(text).not.toContain('internal detail');
});
