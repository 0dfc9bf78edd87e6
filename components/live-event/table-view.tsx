import { LiveRoundLayout } from '@/components/live-event/live-round-layout';
import { PartnerCard } from '@/components/live-event/partner-card';
import { RoundCountdown } from '@/components/live-event/round-countdown';
import { WindowArtwork, WindowText } from '@/components/live-event/window-artwork';
import { NoteButton } from '@/components/notes/note-button';
import { Column } from '@/components/ui/layout';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { useSavedNoteText } from '@/hooks/notes/use-note';
import type { Profile, Round } from '@/types/api.generated';

export type TableAssignment = { tableNumber: number; partner: Profile };

type TableViewProps = TableAssignment & {
  eventId: string;
  round: Round;
  onEditNote: () => void;
};

export function TableView({ eventId, round, tableNumber, partner, onEditNote }: TableViewProps) {
  const savedText = useSavedNoteText(partner.userId);
  useAnnouncement(`Round ${round.roundNumber}. Table ${tableNumber}, with ${partner.firstName}.`);

  return (
    <LiveRoundLayout
      round={round}
      footer={
        <NoteButton profile={partner} savedText={savedText} isSingleLine onPress={onEditNote} />
      }
    >
      <WindowArtwork>
        <WindowText label="Table" value={String(tableNumber)} valueVariant="tableNumber" />
      </WindowArtwork>
      <Column gap="lg">
        <RoundCountdown round={round} />
        <PartnerCard eventId={eventId} partner={partner} />
      </Column>
    </LiveRoundLayout>
  );
}
