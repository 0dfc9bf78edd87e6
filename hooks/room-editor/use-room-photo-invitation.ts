import { z } from 'zod';

import { useStoredDraft } from '@/hooks/app/use-stored-draft';

/** Onboarding stores true for a new holder, and the first screen after it shows the invitation. */
export function useRoomPhotoInvitation() {
  return useStoredDraft('room-photo-invitation', z.literal(true));
}
