import { useState } from 'react';

import { ModerationSheet, type ModerationStep } from '@/components/moderation/moderation-sheet';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useShowToast } from '@/hooks/app/use-show-toast';
import type { Event } from '@/types/api.generated';
import { getTargetTitle } from '@/utils/moderation/moderation-target';
import { describeReport } from '@/utils/moderation/report-form';

/** Reports event, and then offers to block its host. */
export function ReportEventRow({ event }: { event: Event }) {
  const showToast = useShowToast();
  const [step, setStep] = useState<ModerationStep>();
  const target = { userId: event.hostId, firstName: event.hostFirstName ?? '', eventId: event.id };

  function confirmBlock() {
    setStep(undefined);
    showToast(`${getTargetTitle(target)} is blocked. You won’t get their messages.`, 'ban');
  }

  return (
    <>
      <RowGroup>
        <ListRow
          title={describeReport(target).title}
          icon="flag"
          offlineAction="send a report"
          onPress={() => setStep('report')}
        />
      </RowGroup>
      <ModerationSheet
        target={target}
        step={step}
        onStepChange={setStep}
        onBlocked={confirmBlock}
      />
    </>
  );
}
