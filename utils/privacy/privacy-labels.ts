import type { VisibilityKey, VisibilityLevel } from '@/server/src/shared/redaction';
import { CATEGORY_LABELS } from '@/utils/profiles/profile-labels';

export const VISIBILITY_LEVEL_LABELS: Record<VisibilityLevel, string> = {
  everyone: 'Everyone',
  mutual: 'Mutual',
  hidden: 'Hidden',
};

export const VISIBILITY_KEY_LABELS: Record<VisibilityKey, { label: string }> = {
  ...CATEGORY_LABELS,
  birthYear: { label: 'Birth year' },
  gender: { label: 'Gender' },
  photo: { label: 'Photo' },
  bio: { label: 'Bio' },
  room: { label: 'Room details' },
};
