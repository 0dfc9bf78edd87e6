import path from 'node:path';

import sharp from 'sharp';

import type { AppContext } from '../../src/features/app-context';
import {
  addRoomPhoto,
  encodeRoomPhoto,
  type RoomPhotoJpegs,
} from '../../src/features/photos/room-photos';
import { updateProfile } from '../../src/features/profiles/own-profile';
import { getProfileRecord } from '../../src/features/profiles/profile-records';
import { createSampleId } from './sample-ids';
import { getNamedUserId, listGeneratedUserIds } from './sample-users';
import { getCyclicItem } from './seeded-random';

const BEDROOM_INDEXES = [1, 2, 0];
/** A living room, a kitchen and a front door. */
const SHARED_SPACE_INDEXES = [3, 4, 5];

const DESCRIPTIONS = [
  'Corner room with a desk by the window. Dishwasher, bike storage, two blocks from the park.',
  'Exposed brick and a view of the skyline. Fourth floor, no elevator, worth every step.',
  'Big, bright and quiet, with room for a queen bed. We share a garden with the neighbors.',
  'Small but well laid out. The kitchen gets the morning sun, and the laundromat is next door.',
];

/** Returns the drawn rooms by the number in their file name, encoded as uploads would be. */
export function renderSampleRoomPhotos(): Promise<RoomPhotoJpegs[]> {
  return Promise.all(
    [...BEDROOM_INDEXES, ...SHARED_SPACE_INDEXES].sort().map(async (index) => {
      const artworkPath = path.join(__dirname, 'room-photos', `room-photo-${index}.svg`);
      return encodeRoomPhoto(await sharp(artworkPath).jpeg({ quality: 95 }).toBuffer());
    }),
  );
}

/** A room that has only a rent and a date gets no description, area or photo either. */
export function completeSampleRooms(context: AppContext, photos: RoomPhotoJpegs[]): void {
  function addPhotos(userId: string, indexes: number[]) {
    for (const index of indexes) {
      addRoomPhoto(
        context,
        userId,
        createSampleId(`room ${userId} ${index}`),
        getCyclicItem(photos, index),
      );
    }
  }

  addPhotos(getNamedUserId(context, 'holder'), [0, ...SHARED_SPACE_INDEXES]);
  addPhotos(getNamedUserId(context, 'longestText'), [...BEDROOM_INDEXES, ...SHARED_SPACE_INDEXES]);
  const records = listGeneratedUserIds(context)
    .map((userId) => getProfileRecord(context, userId))
    .filter(({ fields }) => fields.roomDeposit !== null);
  for (const [index, { userId, searchArea }] of records.entries()) {
    updateProfile(context, userId, {
      roomDescription: getCyclicItem(DESCRIPTIONS, index),
      roomAreaLabel: searchArea.neighborhoodLabel,
    });
    addPhotos(userId, [
      getCyclicItem(BEDROOM_INDEXES, index),
      getCyclicItem(SHARED_SPACE_INDEXES, index),
    ]);
  }
}
