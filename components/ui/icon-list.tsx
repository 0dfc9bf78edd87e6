import { IconTile } from '@/components/ui/icon-tile';
import { Column, layoutStyles, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { IconLabel } from '@/constants/icons';
import type { Tone } from '@/constants/theme';

/** Sentences that each follow an icon tile, such as the effects of an action. */
export function IconList({ items, tone }: { items: IconLabel[]; tone: Tone }) {
  return (
    <Column gap="lg">
      {items.map(({ icon, label }) => (
        <Row key={label} gap="lg">
          <IconTile icon={icon} tone={tone} />
          <Text style={layoutStyles.fill}>{label}</Text>
        </Row>
      ))}
    </Column>
  );
}
