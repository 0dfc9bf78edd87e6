import { createHash } from 'node:crypto';

/** Derives a UUID from key. Ids select artwork and break ties, so sample ids must be stable. */
export function createSampleId(key: string): string {
  return createHash('sha256')
    .update(key)
    .digest('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}
