import { readdirSync } from 'node:fs';

/** A directory that features omits would have no import restrictions. */
export function assertFeaturesListed(features, parentDirectories) {
  for (const parentDirectory of parentDirectories) {
    for (const entry of readdirSync(parentDirectory, { withFileTypes: true })) {
      if (entry.isDirectory() && !features.includes(entry.name)) {
        throw new Error(`feature-order.mjs must list ${entry.name}, found in ${parentDirectory}`);
      }
    }
  }
}
