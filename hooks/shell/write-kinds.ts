import { hostWrite } from '@/hooks/hosting/host-write';
import { messageWrite } from '@/hooks/messages/message-write';
import { noteWrite } from '@/hooks/notes/note-write';
import { pickWrite } from '@/hooks/picks/pick-write';
import { privacyWrite } from '@/hooks/privacy/use-privacy';
import type { WriteKind } from '@/services/write-queue/WriteKind';

/** Lists every kind of queued write, so that a restart sends them without opening their screens. */
export const WRITE_KINDS: WriteKind<unknown>[] = [
  hostWrite,
  messageWrite,
  noteWrite,
  pickWrite,
  privacyWrite,
];
