import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { type ImagePickerAsset, launchImageLibraryAsync } from 'expo-image-picker';

import { ROOM_PHOTO_SIDE_PIXELS } from '@/server/src/shared/room-photos';
import type {
  PhotoPickResult,
  PickedRoomPhoto,
  RoomPhotoPickResult,
} from '@/services/device/Adapters';

const MAX_UPLOAD_WIDTH = 800;
const JPEG_QUALITY = 0.85;
// Where expo-image-picker and expo-image-manipulator write, on iOS and Android alike.
const PICKER_DIRECTORY_NAME = 'ImagePicker';
const MANIPULATOR_DIRECTORY_NAME = 'ImageManipulator';

function deleteEntry(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}

function deleteOriginals(): void {
  deleteEntry(new Directory(Paths.cache, PICKER_DIRECTORY_NAME));
}

export async function deletePickedPhotos(): Promise<void> {
  deleteOriginals();
  deleteEntry(new Directory(Paths.cache, MANIPULATOR_DIRECTORY_NAME));
}

/** The server cannot decode HEIC, and a small file uploads quickly. */
async function convertToJpeg(uri: string, width: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const image = await context.resize({ width }).renderAsync();
  const file = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  // The decoded bitmaps would otherwise stay in memory until a garbage collection.
  context.release();
  image.release();
  return file.uri;
}

async function prepareUpload(sourceUri: string, width: number): Promise<PickedRoomPhoto> {
  const uri = await convertToJpeg(sourceUri, width);
  const formData = new FormData();
  // React Native's FormData takes a file descriptor where the DOM type declares a Blob.
  formData.append('photo', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return { status: 'picked', uri, formData, deleteFile: () => deleteEntry(new File(uri)) };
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

  const width = Math.min(asset.width || MAX_UPLOAD_WIDTH, MAX_UPLOAD_WIDTH);
  return prepareUpload(asset.uri, width).finally(deleteOriginals);
}

/** The picker reports a size of 0 when the system provides none. */
function getRoomPhotoWidth({ width, height }: ImagePickerAsset): number {
  const maxSide = ROOM_PHOTO_SIDE_PIXELS.large;
  return width ? Math.ceil((width * maxSide) / Math.max(width, height, maxSide)) : maxSide;
}

/** Converts one photo at a time, so that only one full-size bitmap is in memory. */
export async function pickRoomPhotos(maxCount: number): Promise<RoomPhotoPickResult> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: true,
    orderedSelection: true,
    selectionLimit: maxCount,
  });
  // Android's file chooser, which replaces the photo picker on older phones, ignores selectionLimit.
  const assets = result.assets?.slice(0, maxCount) ?? [];
  const photos: PickedRoomPhoto[] = [];
  for (const asset of assets) {
    const photo = await prepareUpload(asset.uri, getRoomPhotoWidth(asset)).catch(() => undefined);
    if (photo) photos.push(photo);
  }
  deleteOriginals();
  return { photos, hasUnreadablePhoto: photos.length < assets.length };
}
