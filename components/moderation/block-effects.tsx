import { IconTile } from '@/components/ui/icon-tile';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { IconLabel } from '@/constants/icons';

const BLOCK_EFFECTS: IconLabel[] = [
  { icon: 'eye-off', label: 'You won’t see each other in the app, or share a table at an event.' },
  { icon: 'person-remove', label: 'Any follows between you end.' },
  { icon: 'notifications-off', label: 'We won’t tell them. You can undo this later.' },
];

export function BlockEffects() {
  return (
    <Column gap="lg">
      {BLOCK_EFFECTS.map(({ icon, label }) => (
        <Row key={label} gap="lg">
          <IconTile icon={icon} tone="neutral" />
          <Text style={layoutStyles.fill}>{label}</Text>
        </Row>
      ))}
    </Column>
  );
}
