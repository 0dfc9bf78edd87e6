import { Card } from '@/components/ui/card';
import { IconList } from '@/components/ui/icon-list';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { IconLabel } from '@/constants/icons';

export function EventFormatCard({ roundMinutes }: { roundMinutes: number }) {
  const steps: IconLabel[] = [
    { icon: 'hand-left', label: 'Check in with the host when you arrive.' },
    {
      icon: 'swap-horizontal',
      label: `Talk with someone new for ${roundMinutes} minutes a round. Your phone shows your table.`,
    },
    {
      icon: 'heart',
      label: 'Follow the people you liked. If it’s mutual, you can swap contact details.',
    },
  ];

  return (
    <Card>
      <Column gap="lg">
        <Text role="heading" variant="title3">
          How it works
        </Text>
        <IconList items={steps} tone="event" />
      </Column>
    </Card>
  );
}
