import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { deleteSharedFiles, shareJsonFile, shareText } from '@/services/device/DeviceSharing';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class FakeEntry {
    constructor(parent, name) {
      this.uri = `${parent.uri}/${name}`;
    }
    listUris() {
      return [...mockFiles.keys()].filter((uri) => uri.startsWith(this.uri));
    }
    get exists() {
      return this.listUris().length > 0;
    }
    create({ overwrite }) {
      if (this.exists && !overwrite) throw new Error(`${this.uri} already exists`);
    }
    write(content) {
      mockFiles.set(this.uri, content);
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of this.listUris()) mockFiles.delete(uri);
    }
  }
  return { File: FakeEntry, Directory: FakeEntry, Paths: { cache: { uri: 'file:///cache' } } };
});

beforeEach(() => mockFiles.clear());

test('shareText opens the share sheet with the text', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await shareText('Roommate Night');

  expect(Share.share).toHaveBeenCalledWith({ message: 'Roommate Night' });
});

test('shareJsonFile replaces an earlier file of the same name', async () => {
  await shareJsonFile('export.json', '[1]');
  await shareJsonFile('export.json', '[2]');

  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  expect([mockFiles.get(uri), mimeType]).toEqual(['[2]', 'application/json']);
});

test('deleteSharedFiles removes the shared files', async () => {
  await shareJsonFile('export.json', '[1]');

  await deleteSharedFiles();

  expect(mockFiles.size).toBe(0);
});

test('deleteSharedFiles succeeds when nothing was shared', async () => {
  await expect(deleteSharedFiles()).resolves.toBeUndefined();
});
