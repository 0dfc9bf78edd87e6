import { randomUUID } from 'node:crypto';

import { z } from 'zod';

import { encodePhoto } from '../features/photos/photo-encoding';
import { deletePhoto, readPhoto, savePhoto } from '../features/photos/profile-photos';
import { getAccountView } from '../features/profiles/account-view';
import { defineRoute } from './define-route';
import { binarySchema, idParams } from './schemas/common';

const photoUrlSchema = z.object({ photoUrl: z.string().nullable() });

export const photoRoutes = [
  defineRoute({
    method: 'put',
    path: '/me/photo',
    operationId: 'uploadPhoto',
    summary: 'Set my photo',
    access: 'user',
    rateLimit: 'photoUpload',
    body: z.object({ photo: binarySchema }),
    bodyType: 'multipart/form-data',
    response: photoUrlSchema,
    async handle({ context, session, body, writeOnce }) {
      const jpeg = await encodePhoto(body.photo);
      writeOnce(() => savePhoto(context, session.userId, randomUUID(), jpeg));
      return getAccountView(context, session.userId);
    },
  }),
  defineRoute({
    method: 'delete',
    path: '/me/photo',
    operationId: 'deletePhoto',
    summary: 'Remove my photo',
    access: 'user',
    response: photoUrlSchema,
    handle({ context, session, writeOnce }) {
      writeOnce(() => deletePhoto(context, session.userId));
      return getAccountView(context, session.userId);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/photos/{id}',
    operationId: 'getPhoto',
    summary: 'Download a photo that I may see',
    access: 'user',
    params: idParams,
    response: binarySchema,
    responseType: 'image/jpeg',
    handle: ({ context, session, params }) => readPhoto(context, session.userId, params.id),
  }),
];
