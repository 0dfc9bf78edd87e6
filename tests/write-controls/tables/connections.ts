import { getButton, pressButton } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';

/** Calls connectUser for Priya and then Theo, opens getPath(Priya), and presses buttonNames. */
function arrangeScreen({ getPath, connectUser = async () => {}, buttonNames = [] }) {
  return async ({ server, openApp }) => {
    const user = await server.createUser();
    await user.api.put('/me/privacy', { contactText: '555-0118' });
    const subject = await server.createUser({ firstName: 'Priya' });
    const bystander = await server.createUser({ firstName: 'Theo' });
    for (const otherUser of [subject, bystander]) await connectUser(user, otherUser);
    const page = await openApp(user, getPath(subject));
    for (const name of buttonNames) await pressButton(page, name);
    return { page, user, subject };
  };
}

const getProfilePath = ({ userId }) => `/profiles/${userId}`;
const getBlockListPath = () => '/settings/blocked';
const followUser = (user, { userId }) => user.api.post('/follows', { followeeId: userId });
const addFollower = (user, follower) => followUser(follower, user);
const blockUser = (user, { userId }) => user.api.post('/blocks', { targetId: userId });

function expectListedNames(requestPath, expectedNames) {
  return async ({ user }) => {
    const { items } = await user.api.get(requestPath);
    expect(items.map(({ firstName }) => firstName)).toEqual(expectedNames);
  };
}

const expectFollowees = (names) => expectListedNames('/follows?relationshipType=following', names);
const expectButton =
  (name) =>
  ({ page }) =>
    expect(getButton(page, name)).toBeVisible();
const expectText =
  (text) =>
  ({ page }) =>
    expect(page.getByText(text)).toBeVisible();
const locateButton =
  (name) =>
  ({ page }) =>
    getButton(page, name);

function createReportRow(name, screenOptions) {
  return {
    name,
    request: 'POST /reports',
    async arrange(fixtures) {
      const scenario = await arrangeScreen(screenOptions)(fixtures);
      await scenario.page.getByRole('radio', { name: 'Harassment' }).click();
      return scenario;
    },
    getControl: locateButton('Send report'),
    async expectServer({ user, subject }) {
      expect((await user.api.get('/me/export')).reports).toMatchObject([
        { targetId: subject.userId, reason: 'Harassment' },
      ]);
    },
    expectScreen: expectText(/^Report sent/),
  };
}

export const WRITE_CONTROLS = [
  {
    name: 'Follow',
    request: 'POST /follows',
    arrange: arrangeScreen({ getPath: getProfilePath }),
    getControl: locateButton('Follow Priya'),
    expectServer: expectFollowees(['Priya']),
    expectScreen: expectButton('Following Priya'),
  },
  {
    name: 'Following',
    request: 'DELETE /follows/{userId}',
    arrange: arrangeScreen({ getPath: getProfilePath, connectUser: followUser }),
    getControl: locateButton('Following Priya'),
    expectServer: expectFollowees(['Theo']),
    expectScreen: expectButton('Follow Priya'),
  },
  {
    name: 'Follow back in Followers',
    request: 'POST /follows',
    arrange: arrangeScreen({ getPath: () => '/connections', connectUser: addFollower }),
    getControl: locateButton('Follow back Priya'),
    expectServer: expectFollowees(['Priya']),
    expectScreen: expectButton('Message, Priya'),
  },
  {
    name: 'Follow back in Notifications',
    request: 'POST /follows',
    arrange: arrangeScreen({ getPath: () => '/notifications', connectUser: addFollower }),
    getControl: locateButton('Follow back Priya'),
    expectServer: expectFollowees(['Priya']),
    expectScreen: expectButton('Following Priya'),
  },
  {
    name: 'Block',
    request: 'POST /blocks',
    arrange: arrangeScreen({ getPath: getProfilePath, buttonNames: ['More options', /^Block/] }),
    getControl: locateButton('Block Priya'),
    expectServer: expectListedNames('/blocks', ['Priya']),
    expectScreen: expectText('Priya is blocked'),
  },
  {
    name: 'Unblock in the list',
    arrange: arrangeScreen({ getPath: getBlockListPath, connectUser: blockUser }),
    getControl: locateButton('Unblock Priya'),
    expectServer: expectListedNames('/blocks', ['Theo', 'Priya']),
    expectScreen: expectText('Unblock Priya?'),
  },
  {
    name: 'Unblock in the dialog',
    request: 'DELETE /blocks/{userId}',
    arrange: arrangeScreen({
      getPath: getBlockListPath,
      connectUser: blockUser,
      buttonNames: ['Unblock Theo'],
    }),
    getControl: locateButton('Yes, unblock'),
    expectServer: expectListedNames('/blocks', ['Priya']),
    async expectScreen({ page }) {
      await expect(page.getByRole('dialog')).toHaveCount(0);
      await expect(getButton(page, /^Unblock /)).toHaveAccessibleName('Unblock Priya');
    },
  },
  createReportRow('Send report on a profile', {
    getPath: getProfilePath,
    buttonNames: ['More options', /^Report/],
  }),
  createReportRow('Send report in Blocked people', {
    getPath: getBlockListPath,
    connectUser: blockUser,
    buttonNames: ['Report Priya'],
  }),
  {
    name: 'a notification toggle',
    request: 'PUT /me/notification-settings',
    async arrange(fixtures) {
      const scenario = await arrangeScreen({ getPath: () => '/me' })(fixtures);
      const toggle = scenario.page.getByRole('switch', { name: 'New followers' });
      await expect(toggle).toBeChecked();
      return { ...scenario, toggle };
    },
    getControl: ({ toggle }) => toggle,
    expectUnconfirmed: expectText('Saving…'),
    async expectServer({ user }) {
      expect(await user.api.get('/me/notification-settings')).toMatchObject({ newFollower: false });
    },
    expectScreen: ({ toggle }) => expect(toggle).not.toBeChecked(),
  },
];
