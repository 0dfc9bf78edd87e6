import type { IconName } from '@/constants/icons';
import type { ProfileRole } from '@/server/src/shared/profile-fields';

export const ROLE_CHOICES: Record<ProfileRole, { title: string; detail: string; icon: IconName }> =
  {
    seeker: { title: 'I need a room', detail: 'Or someone to search\u00A0with', icon: 'search' },
    holder: { title: 'I have a room', detail: 'And want the right\u00A0person', icon: 'home' },
  };

export const SCALE_QUESTIONS = [
  { name: 'cleanliness', label: 'Cleanliness', minLabel: 'Relaxed', maxLabel: 'Spotless' },
  {
    name: 'social',
    label: 'Social at home',
    minLabel: 'Keep to myself',
    maxLabel: 'Always hanging out',
  },
  { name: 'guests', label: 'Guests', minLabel: 'Rarely', maxLabel: 'Most nights' },
  { name: 'noise', label: 'Noise', minLabel: 'Library quiet', maxLabel: 'Lively' },
] as const;

export type ScaleQuestion = (typeof SCALE_QUESTIONS)[number];
