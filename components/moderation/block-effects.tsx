import { IconList } from '@/components/ui/icon-list';
import type { IconLabel } from '@/constants/icons';

const BLOCK_EFFECTS: IconLabel[] = [
  { icon: 'eye-off', label: 'You won’t see each other in the app, or share a table at an event.' },
  { icon: 'person-remove', label: 'Any follows, messages and viewings between you are removed.' },
  { icon: 'notifications-off', label: 'We won’t tell them. You can unblock later.' },
];

export function BlockEffects() {
  return <IconList items={BLOCK_EFFECTS} tone="neutral" />;
}
