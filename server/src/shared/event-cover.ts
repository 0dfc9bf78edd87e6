import { hashId } from './id-hash';

const COVER_COUNT = 4;

/** Selects the same cover artwork for an event in the app, on pages and in mail. */
export function getCoverIndex(eventId: string): number {
  return hashId(eventId) % COVER_COUNT;
}
