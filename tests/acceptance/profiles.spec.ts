import { expect, test } from '../support/browser/fixtures';
import { createMutualFollow } from '../support/browser/follows';

const CONTACT_TEXT = 'Text me: (718) 555-0142';

async function createUserPair(server) {
  const viewer = await server.createUser({ firstName: 'Maya' });
  const target = await server.createUser({ firstName: 'Priya' });
  await viewer.api.put('/me/privacy', { contactText: 'maya@example.org' });
  await target.api.put('/me/privacy', {
    contactText: CONTACT_TEXT,
    fieldVisibility: { budget: 'mutual' },
  });
  return { viewer, target };
}

test('check 2: shows 80% for profiles that differ only in cleanliness 5 and 1', async ({
  server,
  openApp,
}) => {
  await server.createUser({ firstName: 'Priya', cleanliness: 1 });
  const page = await openApp(await server.createUser({ cleanliness: 5 }));

  await page.getByRole('button', { name: /Priya/ }).click();

  await expect(page.getByRole('listitem', { name: /^Cleanliness/ })).toContainText('0 / 20');
  await expect(page.getByRole('img', { name: '80% match' })).toHaveText('80%');
});

test('check 7: shows contactText only once the follow is mutual', async ({ server, openApp }) => {
  const { viewer, target } = await createUserPair(server);
  const viewerPage = await openApp(viewer, `/profiles/${target.userId}`);
  const followResponse = viewerPage.waitForResponse(`${server.url}/follows`);
  await viewerPage.getByRole('button', { name: 'Follow Priya' }).click();
  await followResponse;
  await viewerPage.reload();
  await expect(viewerPage.getByRole('button', { name: 'Following Priya' })).toBeVisible();
  await expect(viewerPage.getByText(CONTACT_TEXT)).toHaveCount(0);

  const targetPage = await openApp(target, '/connections');
  await targetPage.getByRole('button', { name: 'Follow back Maya' }).click();

  await expect(targetPage.getByText('maya@example.org')).toBeVisible();
  await expect(viewerPage.getByText(CONTACT_TEXT)).toBeVisible();
});

test('an unfollow hides contactText and mutual-only fields', async ({ server, openApp }) => {
  const { viewer, target } = await createUserPair(server);
  await createMutualFollow(viewer, target);
  const page = await openApp(viewer, `/profiles/${target.userId}`);
  const budgetRow = page.getByRole('listitem', { name: /^Budget/ });
  await expect(budgetRow).toContainText('$800–1,200');

  await page.getByRole('button', { name: 'Following Priya' }).click();

  await expect(budgetRow).toContainText('Private');
  await expect(page.getByText(CONTACT_TEXT)).toHaveCount(0);
});

test('a report followed by a block hides each user from the other', async ({ server, openApp }) => {
  const { viewer, target } = await createUserPair(server);
  await createMutualFollow(viewer, target);
  const page = await openApp(viewer, '/connections');
  await page.getByRole('button', { name: /^Priya/ }).click();
  await page.getByRole('button', { name: 'More options' }).click();
  await page.getByRole('button', { name: /^Report/ }).click();
  await page.getByRole('radio', { name: 'Scam or spam' }).click();
  await page.getByRole('button', { name: 'Send report' }).click();
  await expect(page.getByText('Report sent')).toBeVisible();

  await page.getByRole('button', { name: 'Block Priya' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByText('No mutual follows yet')).toBeVisible();
  expect((await target.api.get('/profiles')).items).toEqual([]);
});

test('an unblocked user returns to Discover', async ({ server, openApp }) => {
  const { viewer, target } = await createUserPair(server);
  await viewer.api.post('/blocks', { targetId: target.userId });
  const page = await openApp(viewer, '/settings/blocked');

  await page.getByRole('button', { name: 'Unblock Priya' }).click();
  await page.getByRole('button', { name: 'Yes, unblock' }).click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: /Priya.*match/ })).toBeVisible();
});
