import sharp from 'sharp';

export function createImage({ width = 40, height = 40, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function sendPhoto(user, bytes) {
  return user.api.put('/me/photo').attach('photo', bytes, 'photo.jpg');
}

/** Uploads a JPEG of one color and returns its photoUrl. */
export async function uploadPhoto(user, imageOptions = {}) {
  const jpeg = await createImage(imageOptions).jpeg().toBuffer();
  return (await sendPhoto(user, jpeg).expect(200)).body.photoUrl;
}

export function sendRoomPhoto(user, bytes) {
  return user.api.post('/me/room-photos').attach('photo', bytes, 'photo.jpg');
}

export async function uploadRoomPhoto(user, imageOptions = {}) {
  const jpeg = await createImage(imageOptions).jpeg().toBuffer();
  return (await sendRoomPhoto(user, jpeg).expect(200)).body.photoUrl;
}

export async function downloadPhoto(user, photoUrl) {
  return (await user.api.get(photoUrl).expect('Content-Type', 'image/jpeg').expect(200)).body;
}
