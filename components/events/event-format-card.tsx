import { Card } from '@/components/ui/card';
import { IconList } from '@/components/ui/icon-list';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { IconLabel } from '@/constants/icons';

export function EventFormatCard({ roundMinutes }: { roundMinutes: number }) {
  const steps: IconLabel[] = [
    { icon: 'hand-left', label: 'Check in with the host.' },
    {
      icon: 'swap-horizontal',
      label: `Meet someone new every ${roundMinutes}\u00a0minutes. Your phone shows your table.`,
    },
    {
      icon: 'heart',
      label: 'Switch on Talk again for anyone you like. If it’s mutual, you can message.',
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
