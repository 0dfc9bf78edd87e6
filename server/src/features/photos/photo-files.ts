import { mkdirSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { AppContext } from '../app-context';

// Each user has a directory, so a purge also removes a file that a failed transaction left behind.
function getPhotoPath({ photoDirectory }: AppContext, userId: string, photoId: string): string {
  return path.join(photoDirectory, userId, `${photoId}.jpg`);
}

export function readPhotoFile(
  context: AppContext,
  userId: string,
  photoId: string,
): Promise<Buffer> {
  return readFile(getPhotoPath(context, userId, photoId));
}

export function writePhotoFile(
  context: AppContext,
  userId: string,
  photoId: string,
  jpeg: Buffer,
): void {
  const photoPath = getPhotoPath(context, userId, photoId);
  mkdirSync(path.dirname(photoPath), { recursive: true });
  writeFileSync(photoPath, jpeg, { flush: true });
}

export function deleteOtherPhotoFiles(context: AppContext, userId: string, photoId: string): void {
  const { dir: userDirectory, base: currentFileName } = path.parse(
    getPhotoPath(context, userId, photoId),
  );
  for (const fileName of readdirSync(userDirectory)) {
    if (fileName !== currentFileName) rmSync(path.join(userDirectory, fileName));
  }
}

export function deletePhotoFiles({ photoDirectory }: AppContext, userId: string): void {
  rmSync(path.join(photoDirectory, userId), { recursive: true, force: true });
}
