import { ApiError } from '../../lib/api-error';
import { findPhotoFile } from '../../lib/photo-files';
import type { AppContext } from '../app-context';
import { findProfileRecord } from '../profiles/profile-records';
import { getVisibleFields } from '../profiles/profile-view';
import { loadRelationships } from '../relationships/relationships';

/** The profile field whose visibility a download follows. */
type PhotoField = 'photoUrl' | 'roomPhotoUrls';
type StoredPhoto = { ownerId: string | undefined; fileId: string; field: PhotoField };

export function createPhotoNotFoundError(): ApiError {
  return new ApiError(404, 'PHOTO_NOT_FOUND', 'This photo isn’t available.');
}

function canViewField(
  context: AppContext,
  viewerId: string,
  ownerId: string,
  field: PhotoField,
): boolean {
  if (viewerId === ownerId) return true;
  const relationships = loadRelationships(context, viewerId);
  const record = findProfileRecord(context, ownerId);
  if (!record || relationships.blockedIds.has(ownerId)) return false;
  return getVisibleFields(relationships, record)[field] !== undefined;
}

/** Throws the same 404 for a photo that has no owner, is hidden, or has lost its file. */
export async function readVisiblePhoto(
  context: AppContext,
  viewerId: string,
  { ownerId, fileId, field }: StoredPhoto,
): Promise<Buffer> {
  const isVisible = ownerId !== undefined && canViewField(context, viewerId, ownerId, field);
  const jpeg = isVisible ? await findPhotoFile(context, ownerId, fileId) : undefined;
  if (!jpeg) throw createPhotoNotFoundError();
  return jpeg;
}
