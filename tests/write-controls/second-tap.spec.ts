import { expect, test } from '../support/browser/fixtures';
import { tapAfterInterval, tapControl } from '../support/browser/tap-clock';
import {
  describeRequest,
  listWriteControls,
  matchesRequest,
  recordWrites,
  suspendFirstRequest,
} from './write-controls';

const EARLY_TAP_MS = 200;
const LATE_TAP_MS = 900;
// The app sends this by itself once a first follow or RSVP has obtained the permission.
const BACKGROUND_WRITE = 'PUT /me/push-token';

/** Waits until the effects of a tap have rendered, and returns what a stray tap could change. */
async function readEffects(page, writes) {
  await page.evaluate(async () => {
    for (let frameIndex = 0; frameIndex < 3; frameIndex++) await new Promise(requestAnimationFrame);
  });
  return {
    url: page.url(),
    dialogCount: await page.getByRole('dialog').count(),
    writes: writes.map(describeRequest).filter((write) => write !== BACKGROUND_WRITE),
  };
}

// The early tap lands while the request is pending, and the late one on the resulting screen.
for (const row of listWriteControls()) {
  test(`${row.title} has one effect when tapped again`, async ({ server, openApp }) => {
    const scenario = { server, ...(await row.arrange({ server, openApp })) };
    const { page } = scenario;
    const suspension = row.request && (await suspendFirstRequest(page, server, row.request));
    const writes = recordWrites(page);

    const position = await tapControl(row.getControl(scenario));
    const route = await suspension?.routePromise;
    await tapAfterInterval(page, position, EARLY_TAP_MS);
    await route?.fallback();
    await route?.request().response();
    await row.expectScreen(scenario);
    const expectedEffects = await readEffects(page, writes);
    await tapAfterInterval(page, position, LATE_TAP_MS - EARLY_TAP_MS);

    expect(await readEffects(page, writes)).toEqual(expectedEffects);
    await row.expectScreen(scenario);
    await expect(() => row.expectServer(scenario)).toPass({ timeout: 30_000 });
    if (row.request)
      expect(writes.filter((write) => matchesRequest(write, row.request))).toHaveLength(1);
    else expect(expectedEffects.writes).toEqual([]);
  });
}
