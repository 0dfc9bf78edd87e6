import { Card } from '@/components/ui/card';
import { IconList } from '@/components/ui/icon-list';
import type { IconLabel } from '@/constants/icons';
import { useIsHost } from '@/hooks/account/use-account';

const EFFECTS: IconLabel[] = [
  { icon: 'eye-off', label: 'Your profile disappears for everyone right away.' },
  { icon: 'ticket', label: 'You give up your seats and waitlist places.' },
  {
    icon: 'trash',
    label:
      'Your photos, follows, messages and notes are erased, and gone from our backups within 30 days.',
  },
];
const HOST_EFFECT: IconLabel = {
  icon: 'calendar',
  label: 'Events you host are cancelled, and we tell their guests.',
};

export function DeletionEffects() {
  const effects = useIsHost() ? [...EFFECTS, HOST_EFFECT] : EFFECTS;
  return (
    <Card>
      <IconList items={effects} tone="danger" />
    </Card>
  );
}
