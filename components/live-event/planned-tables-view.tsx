import { AttendeeCodeText } from '@/components/live-event/attendee-code-text';
import { LiveRoundLayout } from '@/components/live-event/live-round-layout';
import { OwnTableList } from '@/components/live-event/own-table-list';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import type { ProfileSummary } from '@/types/api.generated';
import { ATTENDEE_STATUS_LABELS } from '@/utils/live-event/live-event-labels';

type PlannedTablesViewProps = {
  liveEvent: LiveEvent;
  status: 'followingPlan' | 'withoutPlan';
  onEditNote: (subject: ProfileSummary) => void;
};

/** Replaces a round that may be outdated, so it marks no round as current. */
export function PlannedTablesView({ liveEvent, status, onEditNote }: PlannedTablesViewProps) {
  const { event, round } = liveEvent;
  const { title, message } = ATTENDEE_STATUS_LABELS[status];
  useAnnouncement(title);

  return (
    <LiveRoundLayout footer={<AttendeeCodeText />}>
      <Column gap="xs">
        <Text role="heading" variant="title2">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </Column>
      <OwnTableList event={event} round={round} isPlanFirst onEditNote={onEditNote} />
    </LiveRoundLayout>
  );
}
