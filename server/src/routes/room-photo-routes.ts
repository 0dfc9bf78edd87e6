import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import {
  addRoomPhoto,
  deleteRoomPhoto,
  encodeRoomPhoto,
  readRoomPhoto,
  setRoomCover,
} from '../features/photos/room-photos';
import { getOwnProfile } from '../features/profiles/own-profile';
import { getRoomPhotoUrl, PHOTO_SIZES } from '../shared/room-photos';
import { defineRoute } from './define-route';
import { binarySchema, idParams } from './schemas/common';
import { ownProfileSchema } from './schemas/profiles';

const roomPhotosSchema = z.object({ roomPhotoUrls: ownProfileSchema.shape.roomPhotoUrls });

export const roomPhotoRoutes = [
  defineRoute({
    method: 'post',
    path: '/me/room-photos',
    operationId: 'addRoomPhoto',
    summary: 'Add a photo of my room',
    access: 'user',
    rateLimit: 'photoUpload',
    body: z.object({ photo: binarySchema }),
    bodyType: 'multipart/form-data',
    response: roomPhotosSchema.extend({ photoUrl: z.string() }),
    async handle({ context, session, body, createOnce }) {
      const jpegs = await encodeRoomPhoto(body.photo);
      const photoId = createOnce(() => {
        const newPhotoId = randomUUID();
        addRoomPhoto(context, session.userId, newPhotoId, jpegs);
        return newPhotoId;
      });
      const { roomPhotoUrls } = getOwnProfile(context, session.userId);
      return { roomPhotoUrls, photoUrl: getRoomPhotoUrl(photoId) };
    },
  }),
  defineRoute({
    method: 'put',
    path: '/me/room-photos/{id}/cover',
    operationId: 'setRoomCover',
    summary: 'Make a photo of my room the first',
    access: 'user',
    params: idParams,
    response: roomPhotosSchema,
    handle({ context, session, params, writeOnce }) {
      writeOnce(() => setRoomCover(context, session.userId, params.id));
      return getOwnProfile(context, session.userId);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/me/room-photos/{id}',
    operationId: 'deleteRoomPhoto',
    summary: 'Remove a photo of my room',
    access: 'user',
    params: idParams,
    response: roomPhotosSchema,
    handle({ context, session, params, writeOnce }) {
      writeOnce(() => deleteRoomPhoto(context, session.userId, params.id));
      return getOwnProfile(context, session.userId);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/room-photos/{id}',
    operationId: 'getRoomPhoto',
    summary: 'Download a room photo that I may see',
    access: 'user',
    params: idParams,
    query: z.object({ size: z.enum(PHOTO_SIZES, 'Use large or small.').default('large') }),
    response: binarySchema,
    responseType: 'image/jpeg',
    handle: ({ context, session, params, query }) =>
      readRoomPhoto(context, session.userId, params.id, query.size),
  }),
];
