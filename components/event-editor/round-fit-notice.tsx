import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/ui/notice';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import type { EventFormControl } from '@/hooks/event-editor/use-event-form';
import { countExcessRoundMinutes } from '@/utils/event-editor/event-form-schema';

export function RoundFitNotice({ control }: { control: EventFormControl }) {
  const excessMinutes = useWatch({ control, compute: countExcessRoundMinutes });
  const title = excessMinutes > 0 ? `The rounds run ${excessMinutes} min past the end` : undefined;
  useAnnouncement(title);

  if (!title) return null;
  return (
    <Notice
      tone="accent"
      icon="timer"
      title={title}
      message="End later, or plan fewer or shorter rounds."
    />
  );
}
