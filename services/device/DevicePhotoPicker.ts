import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPickResult } from '@/services/device/Adapters';

const MAX_UPLOAD_WIDTH = 800;
const JPEG_QUALITY = 0.85;
// Where expo-image-picker and expo-image-manipulator write, on iOS and Android alike.
const PICKER_DIRECTORY_NAME = 'ImagePicker';
const MANIPULATOR_DIRECTORY_NAME = 'ImageManipulator';

function deleteEntry(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

export async function deletePickedPhotos(): Promise<void> {
  deleteEntry(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
  deleteEntry(new Directory(Paths.cache, MANIPULATOR_DIRECTORY_NAME));
}

/** The server cannot decode HEIC, and a small file uploads within the request timeout. */
async function convertToJpeg(uri: string, width: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context
    .resize({ width: Math.min(width || MAX_UPLOAD_WIDTH, MAX_UPLOAD_WIDTH) })
    .renderAsync();
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The decoded bitmaps would otherwise stay in memory until a garbage collection.
  context.release();
  image.release();
  return file.uri;
}

/** The system picker grants access to the chosen photo only, so the app requests no permission. */
export async function pickPhoto(): Promise<PhotoPickResult> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsEditing: true,
    aspect: [5, 6],
  });
  const asset = result.assets?.[0];
  if (!asset) return { status: 'cancelled' };

  const uri = await convertToJpeg(asset.uri, asset.width).finally(() =>
    deleteEntry(new Directory(Paths.cache, PICKER_DIRECTORY_NAME)),
  );
  const formData = new FormData();
  // React Native's FormData takes a file descriptor where the DOM type declares a Blob.
  formData.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return { status: 'picked', formData, deleteFile: () => deleteEntry(new File(uri)) };
}
