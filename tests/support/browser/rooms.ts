import { createRequire } from 'node:module';
import path from 'node:path';

import { pressButton } from './controls';

const SERVER_DIRECTORY = path.join(__dirname, '../../../server');
const sharp = createRequire(path.join(SERVER_DIRECTORY, 'package.json'))('sharp');

export const UNREADABLE_PHOTO = {
  name: 'room.png',
  mimeType: 'image/png',
  buffer: Buffer.from('text'),
};

/** index selects one of the seed data's six room photos. */
export async function createRoomPhotoFile(index) {
  const artworkPath = path.join(SERVER_DIRECTORY, `dev/seed/room-photos/room-photo-${index}.svg`);
  return {
    name: `room-${index}.jpg`,
    mimeType: 'image/jpeg',
    buffer: await sharp(artworkPath).jpeg().toBuffer(),
  };
}

export async function pickRoomPhotos(page, files) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (await fileChooser).setFiles(files);
}

/** Returns the photoUrl. */
export async function uploadRoomPhoto(server, { token }, index) {
  const body = new FormData();
  body.set('photo', new Blob([(await createRoomPhotoFile(index)).buffer]), 'room.jpg');
  const headers = { Authorization: `Bearer ${token}` };
  const response = await fetch(`${server.url}/me/room-photos`, { method: 'POST', headers, body });
  return (await response.json()).photoUrl;
}

export async function fetchRoomPhotoUrls(user) {
  return (await user.api.get('/me/profile')).roomPhotoUrls;
}
