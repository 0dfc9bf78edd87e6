import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { createInMemoryApi } from '@/tests/in-memory-api/in-memory-api';
import { createMessage } from '@/tests/in-memory-api/message-handlers';
import { createProfile } from '@/tests/in-memory-api/sample-records';
import { renderApp } from '@/tests/support/render-app';

function emitKeyboardEvent(eventName) {
  for (const [name, listener] of jest.mocked(KeyboardEvents.addListener).mock.calls) {
    if (name === eventName) listener();
  }
}

test.each([
  { eventNames: ['keyboardWillShow'], expectedCount: 0 },
  { eventNames: ['keyboardWillHide'], expectedCount: 0 },
  { eventNames: ['keyboardWillShow', 'keyboardDidShow'], expectedCount: 1 },
  { eventNames: ['keyboardWillHide', 'keyboardDidHide'], expectedCount: 1 },
])(
  'a scroll after $eventNames shows $expectedCount Latest buttons',
  async ({ eventNames, expectedCount }) => {
    const api = createInMemoryApi({
      profiles: [createProfile({ isFollowing: true, isFollower: true, isMutual: true })],
      messagesByUserId: { 'user-priya': [createMessage(1)] },
    });
    await renderApp({ path: '/conversations/user-priya', api });
    await screen.findByText('Message 1');
    eventNames.forEach(emitKeyboardEvent);

    fireEvent.scroll(screen.getByLabelText('Messages'), {
      nativeEvent: {
        contentOffset: { x: 0, y: 300 },
        contentSize: { width: 390, height: 2000 },
        layoutMeasurement: { width: 390, height: 600 },
      },
    });

    expect(screen.queryAllByRole('button', { name: 'Latest' })).toHaveLength(expectedCount);
  },
);
