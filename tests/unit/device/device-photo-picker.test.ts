import { launchImageLibraryAsync } from 'expo-image-picker';
import NativeFormData from 'react-native/Libraries/Network/FormData';

import { deletePickedPhotos, pickPhoto, pickRoomPhotos } from '@/services/device/DevicePhotoPicker';
import { fakeFiles } from '@/tests/support/fake-file-system';

const ORIGINAL_URI = 'file:///cache/ImagePicker/1.heic';
const JPEG_URI = 'file:///cache/ImageManipulator/1.jpg';

const mockImage = {
  saveAsync: jest.fn(async () => {
    fakeFiles.set(JPEG_URI, '');
    return { uri: JPEG_URI };
  }),
  release: jest.fn(),
};
const mockContext = {
  resize: jest.fn().mockReturnThis(),
  renderAsync: async () => mockImage,
  release: jest.fn(),
};

jest.mock('expo-file-system', () => jest.requireActual('@/tests/support/fake-file-system'));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => mockContext },
}));

globalThis.FormData = NativeFormData;

function pickPhotoOfWidth(width) {
  fakeFiles.set(ORIGINAL_URI, '');
  const assets = [{ uri: ORIGINAL_URI, width }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
  return pickPhoto();
}

/** Replaces the global XMLHttpRequest, and returns the object that records its request. */
function installFakeXmlHttpRequest() {
  const request = { headers: {} };
  globalThis.XMLHttpRequest = class {
    onloadend = null;
    status = 200;
    responseText = '{}';
    open() {}
    setRequestHeader(name, value) {
      request.headers[name] = value;
    }
    send(body) {
      request.body = body;
      queueMicrotask(() => this.onloadend());
    }
  };
  return request;
}

beforeEach(() => fakeFiles.clear());

test('returns cancelled when the picker is dismissed', async () => {
  jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: true, assets: null });

  expect(await pickPhoto()).toEqual({ status: 'cancelled' });
});

// The picker reports width 0 when the system provides none.
test.each([
  [4032, 800],
  [500, 500],
  [0, 800],
])('converts a photo of width %i to a JPEG of width %i', async (width, expectedWidth) => {
  await pickPhotoOfWidth(width);

  expect(mockContext.resize).toHaveBeenLastCalledWith({ width: expectedWidth });
  expect(mockImage.saveAsync).toHaveBeenLastCalledWith(expect.objectContaining({ format: 'jpeg' }));
});

test('uploads the file as a multipart part, and leaves the boundary to React Native', async () => {
  const request = installFakeXmlHttpRequest();
  // axios looks for XMLHttpRequest when it loads.
  const { createApiClient } = jest.requireActual('@/services/api/ApiClient');
  const { formData } = await pickPhotoOfWidth(800);

  await createApiClient({ apiUrl: 'https://api.example.com', httpAdapter: 'xhr' }).put(
    '/me/photo',
    { body: formData },
  );

  expect(request.body.getParts()).toMatchObject([
    { fieldName: 'photo', uri: JPEG_URI, headers: { 'content-type': 'image/jpeg' } },
  ]);
  expect(request.headers).not.toHaveProperty('Content-Type');
});

test('keeps only the JPEG, until deleteFile is called', async () => {
  const { deleteFile } = await pickPhotoOfWidth(800);
  expect([...fakeFiles.keys()]).toEqual([JPEG_URI]);

  deleteFile();

  expect(fakeFiles.size).toBe(0);
});

test('deletes the picked copy when the conversion fails', async () => {
  mockImage.saveAsync.mockRejectedValueOnce(new Error('Encoding failed'));

  await expect(pickPhotoOfWidth(800)).rejects.toThrow('Encoding failed');

  expect(fakeFiles.size).toBe(0);
});

test('deletePickedPhotos deletes the files of both libraries and no other', async () => {
  for (const uri of [ORIGINAL_URI, JPEG_URI, 'file:///cache/font.ttf']) fakeFiles.set(uri, '');

  await deletePickedPhotos();

  expect([...fakeFiles.keys()]).toEqual(['file:///cache/font.ttf']);
});

describe('pickRoomPhotos', () => {
  function pickAssets(sizes, maxCount = 6) {
    fakeFiles.set(ORIGINAL_URI, '');
    const assets = sizes.map((size) => ({ uri: ORIGINAL_URI, ...size }));
    jest.mocked(launchImageLibraryAsync).mockResolvedValueOnce({ canceled: false, assets });
    return pickRoomPhotos(maxCount);
  }

  test.each([
    [4032, 3024, 1600],
    [3024, 4032, 1200],
    [900, 600, 900],
    [0, 0, 1600],
  ])('converts %i × %i pixels to width %i', async (width, height, expectedWidth) => {
    await pickAssets([{ width, height }]);

    expect(mockContext.resize).toHaveBeenLastCalledWith({ width: expectedWidth });
  });

  test('returns the readable photos among the first maxCount, and deletes the originals', async () => {
    mockImage.saveAsync.mockRejectedValueOnce(new Error('Encoding failed'));

    const result = await pickAssets(Array(3).fill({ width: 900, height: 600 }), 2);

    expect(result).toMatchObject({ photos: [{ uri: JPEG_URI }], hasUnreadablePhoto: true });
    expect([...fakeFiles.keys()]).toEqual([JPEG_URI]);
  });
});
