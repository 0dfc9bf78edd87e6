import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

type PhotoContext = { photoDirectory: string };

// Each user has a directory, so a purge also removes a file that a failed transaction left behind.
function getPhotoPath({ photoDirectory }: PhotoContext, userId: string, photoId: string): string {
  return path.join(photoDirectory, userId, `${photoId}.jpg`);
}

/** Returns undefined for a missing file: a concurrent upload or deletion can remove it. */
export async function findPhotoFile(
  context: PhotoContext,
  userId: string,
  photoId: string,
): Promise<Buffer | undefined> {
  try {
    return await readFile(getPhotoPath(context, userId, photoId));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return undefined;
    throw error;
  }
}

export function writePhotoFile(
  context: PhotoContext,
  userId: string,
  photoId: string,
  jpeg: Buffer,
): void {
  const photoPath = getPhotoPath(context, userId, photoId);
  mkdirSync(path.dirname(photoPath), { recursive: true });
  writeFileSync(photoPath, jpeg, { flush: true });
}

export function deletePhotoFile(context: PhotoContext, userId: string, photoId: string): void {
  rmSync(getPhotoPath(context, userId, photoId), { force: true });
}

export function deleteUserPhotoFiles({ photoDirectory }: PhotoContext, userId: string): void {
  rmSync(path.join(photoDirectory, userId), { recursive: true, force: true });
}
