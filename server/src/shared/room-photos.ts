export const MAX_ROOM_PHOTO_COUNT = 6;
export const PHOTO_SIZES = ['large', 'small'] as const;

export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** The long side of each stored copy. Lists load the small one. */
export const ROOM_PHOTO_SIDE_PIXELS: Record<PhotoSize, number> = { large: 1600, small: 720 };

const URL_PREFIX = '/room-photos/';

export function getRoomPhotoUrl(photoId: string): string {
  return URL_PREFIX + photoId;
}

export function getRoomPhotoId(photoUrl: string): string {
  return photoUrl.slice(URL_PREFIX.length);
}
