import { screen, waitFor } from '@testing-library/react-native';

import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createMessage } from '@/tests/in-memory-api/message-handlers';
import { createProfile } from '@/tests/in-memory-api/sample-records';
import { renderApp } from '@/tests/support/render-app';

function openConversation(message = createMessage(1)) {
  const api = createInMemoryApi({
    profiles: [createProfile({ isFollowing: true, isFollower: true, isMutual: true })],
    messagesByUserId: { 'user-priya': [message] },
  });
  return renderApp({ path: '/conversations/user-priya', api });
}

test('a block dismisses the delivered alerts about its target', async () => {
  const { pressButton, adapters } = await openConversation();

  for (const name of ['More options', /^Block/, 'Block Priya']) await pressButton(name);

  await waitFor(() => expect(adapters.pushGateway.dismissedUserIds).toEqual(['user-priya']));
});

test('a cancelled viewing says to remove its calendar entry', async () => {
  const viewing = {
    id: 'viewing-1',
    state: 'cancelled',
    suggesterId: 'user-priya',
    startsAt: '2099-01-16T16:00:00.000Z',
    timeZone: 'America/New_York',
    address: '218 Sterling Pl',
    videoUrl: null,
    isMeetUp: false,
  };

  await openConversation(createMessage(1, { text: '', viewing, viewingAction: 'cancelled' }));

  expect(await screen.findByText('If it’s in your calendar, remove it.')).toBeVisible();
});
