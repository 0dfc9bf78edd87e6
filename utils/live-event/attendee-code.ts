import { hashId } from '@/utils/text/hashing';

const CODE_LENGTH = 4;

/** Returns a short identifier, such as "#4821", that an attendee can show or say to the host. */
export function getAttendeeCode(userId: string): string {
  return `#${String(hashId(userId) % 10 ** CODE_LENGTH).padStart(CODE_LENGTH, '0')}`;
}
