import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deleteSharedFiles, shareJsonFile, shareText } from '@/services/device/DeviceSharing';
import { fakeFiles } from '@/tests/support/fake-file-system';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => jest.requireActual('@/tests/support/fake-file-system'));

beforeEach(() => fakeFiles.clear());

test('shareText opens the share sheet with the text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareText('Roommate Night');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Roommate Night' });
});

test('shareJsonFile replaces an earlier file of the same name', async () => {
  await shareJsonFile('export.json', '[1]');
  await shareJsonFile('export.json', '[2]');

  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  expect([fakeFiles.get(uri), mimeType]).toEqual(['[2]', 'application/json']);
});

test('deleteSharedFiles removes the shared files', async () => {
  await shareJsonFile('export.json', '[1]');

  await deleteSharedFiles();

  expect(fakeFiles.size).toBe(0);
});

test('deleteSharedFiles succeeds when nothing was shared', async () => {
  await expect(deleteSharedFiles()).resolves.toBeUndefined();
});
