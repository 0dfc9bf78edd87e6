import { expect, test } from '../support/browser/fixtures';
import {
  listWriteControls,
  matchesRequest,
  recordWrites,
  suspendFirstRequest,
} from './write-controls';

const getUnconfirmedNotice = (page) => page.getByText('Not confirmed yet');

function expectUnconfirmedNotice({ page }) {
  return expect(getUnconfirmedNotice(page).last()).toBeVisible();
}

for (const row of listWriteControls().filter(({ request }) => request)) {
  test(`${row.title} shows the outcome after a lost response`, async ({ server, openApp }) => {
    const { expectUnconfirmed = expectUnconfirmedNotice, expectReconnected = row.expectScreen } =
      row;
    const scenario = { server, ...(await row.arrange({ server, openApp })) };
    const { page } = scenario;
    const { routePromise } = await suspendFirstRequest(page, server, row.request);
    const writes = recordWrites(page);

    await row.getControl(scenario).click();
    const route = await routePromise;
    await page.context().setOffline(true);
    // Playwright sends this from its own process, which stays online.
    expect((await route.fetch()).status()).toBeLessThan(300);
    await route.abort();
    await expectUnconfirmed(scenario);
    await page.context().setOffline(false);
    await row.recover?.(scenario);

    await expect(getUnconfirmedNotice(page)).toHaveCount(0);
    await expectReconnected(scenario);
    await expect(() => row.expectServer(scenario)).toPass({ timeout: 30_000 });
    const attempts = writes.filter((write) => matchesRequest(write, row.request));
    const keys = new Set(attempts.map((attempt) => attempt.headers()['idempotency-key']));
    if (!row.recover) expect(keys.size, 'distinct Idempotency-Key values').toBe(1);
  });
}
