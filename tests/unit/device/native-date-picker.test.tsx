import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { NativeDatePicker } from '@/components/device/native-date-picker';
import { createFakeAdapters } from '@/dev/fakes/fake-adapters';
import { AdaptersContext } from '@/hooks/app/use-adapters';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@/components/ui/modal-queue', () => ({
  ...jest.requireActual('@/components/ui/modal-queue'),
  useIsModalVisible: () => true,
}));
jest.useFakeTimers();

const nativePicker = jest.mocked(
  Platform.select({ ios: DateTimePicker, android: DateTimePickerAndroid.open }),
);

beforeEach(() => nativePicker.mockClear());

function getNativeProps() {
  return nativePicker.mock.lastCall[0];
}

const pickerDriver = Platform.select({
  ios: {
    confirmDates(...dates) {
      for (const date of dates) act(() => getNativeProps().onValueChange({}, date));
      fireEvent.press(screen.getByRole('button', { name: 'Done' }));
    },
    dismissPicker: () => fireEvent.press(screen.getAllByRole('button', { name: 'Close' })[0]),
  },
  android: {
    confirmDates(...dates) {
      for (const date of dates) getNativeProps().onValueChange({}, date);
    },
    dismissPicker: () => getNativeProps().onDismiss(),
  },
});

async function renderPicker(props) {
  const callbacks = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  render(
    <AdaptersContext value={createFakeAdapters()}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <NativeDatePicker title="Starts" mode="date" value="2027-02-01" {...callbacks} {...props} />
      </SafeAreaInsetsContext>
    </AdaptersContext>,
  );
  await act(() => jest.advanceTimersByTimeAsync(0));
  return callbacks;
}

test('confirms the local calendar date of the picked time', async () => {
  const { onConfirm } = await renderPicker();

  pickerDriver.confirmDates(new Date(2027, 2, 15, 23, 59));

  expect(onConfirm.mock.calls).toEqual([['2027-03-15']]);
});

test('confirms once after a date and a time are picked', async () => {
  const { onConfirm } = await renderPicker({ mode: 'datetime', value: '2027-02-01T19:00' });

  pickerDriver.confirmDates(new Date(2027, 2, 15, 19, 0), new Date(2027, 2, 15, 20, 30));

  expect(onConfirm.mock.calls).toEqual([['2027-03-15T20:30']]);
});

test('confirms after one pick in time mode', async () => {
  const { onConfirm } = await renderPicker({ mode: 'time', value: '2027-02-01T19:00' });

  pickerDriver.confirmDates(new Date(2027, 1, 1, 20, 30));

  expect(onConfirm.mock.calls).toEqual([['2027-02-01T20:30']]);
});

test('starts at minimumDate when value is earlier', async () => {
  await renderPicker({ mode: 'datetime', value: '2027-02-01T19:00', minimumDate: '2027-03-01' });

  expect(getNativeProps().value).toEqual(new Date(2027, 2, 1, 19, 0));
});

test('confirms nothing when dismissed', async () => {
  const { onConfirm, onDismiss } = await renderPicker();

  pickerDriver.dismissPicker();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});
