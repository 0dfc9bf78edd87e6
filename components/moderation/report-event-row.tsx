import { useState } from 'react';

import { ReportActions } from '@/components/moderation/report-actions';
import { ReportFields } from '@/components/moderation/report-fields';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ListRow, RowGroup } from '@/components/ui/list-row';
import { useShowToast } from '@/hooks/app/use-show-toast';
import { useReportForm } from '@/hooks/moderation/use-report-form';
import { EVENT_PRESET_REASONS, REPORT_SENT_MESSAGE } from '@/utils/moderation/report-form';

const TITLE = 'Report this event';

export function ReportEventRow({ eventId }: { eventId: string }) {
  const showToast = useShowToast();
  const [isOpen, setIsOpen] = useState(false);
  // The form outlives the sheet, so closing the sheet loses no typed text.
  const form = useReportForm({ eventId }, () => {
    setIsOpen(false);
    showToast(REPORT_SENT_MESSAGE);
  });

  return (
    <>
      <RowGroup>
        <ListRow
          title={TITLE}
          icon="flag"
          offlineAction="send a report"
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && (
        <BottomSheet
          title={TITLE}
          isSaving={form.isPending}
          footer={<ReportActions form={form} />}
          onClose={() => setIsOpen(false)}
        >
          <ReportFields
            control={form.control}
            presetReasons={EVENT_PRESET_REASONS}
            privacyNote="The host won’t be told who reported it."
          />
        </BottomSheet>
      )}
    </>
  );
}
