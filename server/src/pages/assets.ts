import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import express, { Router } from 'express';
import { crossOriginResourcePolicy } from 'helmet';

const ASSET_DIRECTORY = path.join(__dirname, '../../assets');
const VERSION_LENGTH = 10;

function calculateAssetVersion(): string {
  const hash = createHash('sha256');
  for (const entry of readdirSync(ASSET_DIRECTORY, { recursive: true, withFileTypes: true })) {
    if (entry.isFile()) hash.update(readFileSync(path.join(entry.parentPath, entry.name)));
  }
  return hash.digest('hex').slice(0, VERSION_LENGTH);
}

const ASSET_VERSION = calculateAssetVersion();

/** Returns the path of a file in server/assets. It changes whenever any of those files does. */
export function getAssetPath(fileName: string): string {
  return `/assets/v-${ASSET_VERSION}/${fileName}`;
}

export function createAssetRouter(): Router {
  // Webmail loads the images of a mail from its own origin, by paths without a version.
  return Router()
    .use(crossOriginResourcePolicy({ policy: 'cross-origin' }))
    .use(
      '/v-:version',
      express.static(ASSET_DIRECTORY, { redirect: false, maxAge: '1y', immutable: true }),
    )
    .use(express.static(ASSET_DIRECTORY, { redirect: false, maxAge: '1d' }));
}
