import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '@/components/ui/button';
import { FormBody } from '@/components/ui/form-body';
import { Spinner } from '@/components/ui/spinner';
import { Stepper } from '@/components/ui/stepper';
import { TextField } from '@/components/ui/text-field';
import { createFakeAdapters } from '@/dev/fakes/fake-adapters';
import { AdaptersContext } from '@/hooks/app/use-adapters';

jest.unmock('@/components/ui/repeated-tap');
// The icon font loads after these synchronous tests have ended.
jest.mock('@/components/ui/icon', () => ({ Icon: () => null }));

let timeStamp = 0;

function renderControls(controls) {
  render(<AdaptersContext value={createFakeAdapters()}>{controls}</AdaptersContext>);
}

/** Returns the array that receives the label of each accepted press. */
function renderButtons({ repeatableLabels = [] } = {}) {
  const pressedLabels = [];
  renderControls(
    ['Done', 'Publish'].map((label) => (
      <Button
        key={label}
        label={label}
        isRepeatable={repeatableLabels.includes(label)}
        onPress={() => pressedLabels.push(label)}
      />
    )),
  );
  return pressedLabels;
}

function tapButton(name, { intervalMs = 60_000, nativeEvent = { pageX: 0, pageY: 0 } } = {}) {
  timeStamp += intervalMs;
  fireEvent.press(screen.getByRole('button', { name }), { timeStamp, nativeEvent });
}

describe('a second tap', () => {
  test.each([
    ['on the same control', 'Done', 200, 0],
    ['elsewhere on the same control', 'Done', 200, 120],
    ['on another control at the same position', 'Publish', 900, 0],
    ['on another control 15 points away', 'Publish', 900, 15],
  ])('has no effect %s', (_, name, intervalMs, pageX) => {
    const pressedLabels = renderButtons();
    tapButton('Done');

    tapButton(name, { intervalMs, nativeEvent: { pageX, pageY: 0 } });

    expect(pressedLabels).toEqual(['Done']);
  });

  test.each([
    ['on a control 44 points away', 200, { pageX: 0, pageY: 44 }],
    ['at the same position after 1,001 ms', 1001, { pageX: 0, pageY: 0 }],
  ])('is accepted %s', (_, intervalMs, nativeEvent) => {
    const pressedLabels = renderButtons();
    tapButton('Done');

    tapButton('Publish', { intervalMs, nativeEvent });

    expect(pressedLabels).toEqual(['Done', 'Publish']);
  });

  test('does not extend the interval when it is ignored', () => {
    const pressedLabels = renderButtons();
    tapButton('Done');
    tapButton('Publish', { intervalMs: 700 });

    tapButton('Publish', { intervalMs: 700 });

    expect(pressedLabels).toEqual(['Done', 'Publish']);
  });

  test.each([
    ['TalkBack', 'press'],
    ['VoiceOver', 'accessibilityTap'],
  ])('is accepted from %s', (_, eventName) => {
    const pressedLabels = renderButtons();
    tapButton('Done');

    const button = screen.getByRole('button', { name: 'Done' });
    fireEvent(button, eventName, { timeStamp, nativeEvent: {} });

    expect(pressedLabels).toEqual(['Done', 'Done']);
  });

  test.each([
    { repeatableLabels: ['Done', 'Publish'], expectedLabels: ['Done', 'Publish'] },
    { repeatableLabels: ['Done'], expectedLabels: ['Done'] },
    { repeatableLabels: ['Publish'], expectedLabels: ['Done'] },
  ])(
    'at the same position presses $expectedLabels when $repeatableLabels are repeatable',
    ({ repeatableLabels, expectedLabels }) => {
      const pressedLabels = renderButtons({ repeatableLabels });
      tapButton('Done');

      tapButton('Publish', { intervalMs: 500 });

      expect(pressedLabels).toEqual(expectedLabels);
    },
  );

  test('is accepted on a stepper', () => {
    const onChange = jest.fn();
    renderControls(
      <Stepper label="Rounds" value={5} range={{ min: 1, max: 9 }} onChange={onChange} />,
    );
    tapButton('Increase rounds');

    tapButton('Increase rounds', { intervalMs: 120 });

    expect(onChange).toHaveBeenCalledTimes(2);
  });
});

test.each([
  { isSaving: true, expectedCount: 0 },
  { isSaving: false, expectedCount: 2 },
])(
  'FormBody accepts $expectedCount of 2 changes when isSaving is $isSaving',
  async ({ isSaving, expectedCount }) => {
    const onChange = jest.fn();
    renderControls(
      <FormBody isSaving={isSaving} footer={null}>
        <TextField label="Bio" onChangeText={onChange} />
        <Button label="Early bird" onPress={onChange} />
      </FormBody>,
    );

    await userEvent.paste(screen.getByLabelText('Bio'), 'Late text');
    tapButton('Early bird');

    expect(onChange).toHaveBeenCalledTimes(expectedCount);
  },
);

test('Spinner gives its label to an accessible view', () => {
  renderControls(<Spinner label="Loading" />);

  expect(screen.getByRole('progressbar', { name: 'Loading' }).type).toBe('View');
});
