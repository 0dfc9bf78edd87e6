import { expect, test } from 'vitest';

import { startTestServer } from '../support/test-server';

test.each(['/privacy', '/terms'])(
  '%s names the support address and how to request deletion',
  async (path) => {
    const { api } = await startTestServer();

    const { text } = await api
      .get(path)
      .expect('Content-Type', 'text/html; charset=utf-8')
      .expect(200);

    expect(text).toContain('href="mailto:support@example.com"');
    expect(text).toContain('Delete account');
  },
);

test('/privacy states the location precision and credits GeoNames', async () => {
  const { api } = await startTestServer();

  const { text } = await api.get('/privacy');

  expect(text).toContain('1.2 × 0.6 km');
  expect(text).toMatch(/GeoNames.*CC BY 4\.0/);
});

test('/terms has child safety standards with a contact address', async () => {
  const { api } = await startTestServer();

  const [section] = /<section id="child-safety".*?<\/section>/.exec((await api.get('/terms')).text);

  expect(section).toContain('prohibits child sexual abuse and exploitation');
  expect(section).toContain('href="mailto:support@example.com"');
});

test('escapes the support address', async () => {
  const { api } = await startTestServer({
    configOverrides: { supportEmail: '"<b>&"@example.com' },
  });

  expect((await api.get('/terms')).text).toContain(
    'href="mailto:&quot;&lt;b>&amp;&quot;@example.com">&quot;&lt;b>&amp;&quot;@example.com</a>',
  );
});
