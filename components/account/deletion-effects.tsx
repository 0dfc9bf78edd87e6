import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon-tile';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { IconLabel } from '@/constants/icons';
import { useAccount } from '@/hooks/account/use-account';

const EFFECTS: IconLabel[] = [
  { icon: 'eye-off', label: 'Your profile disappears for everyone right away.' },
  { icon: 'ticket', label: 'You give up your seats and waitlist spots.' },
  {
    icon: 'trash',
    label: 'Your photo, follows and notes are erased, and gone from our backups within 30 days.',
  },
];
const HOST_EFFECT: IconLabel = {
  icon: 'calendar',
  label: 'Events you host are cancelled, and their guests are told.',
};

export function DeletionEffects() {
  const effects = useAccount().roles.includes('host') ? [...EFFECTS, HOST_EFFECT] : EFFECTS;
  return (
    <Card>
      <Column gap="lg">
        {effects.map(({ icon, label }) => (
          <Row key={icon} gap="lg">
            <IconTile icon={icon} tone="danger" />
            <Text style={layoutStyles.fill}>{label}</Text>
          </Row>
        ))}
      </Column>
    </Card>
  );
}
