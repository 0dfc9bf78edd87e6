import { LiveRoundLayout } from '@/components/live-event/live-round-layout';
import { NextTableButton } from '@/components/live-event/next-table-button';
import { PartnerCard } from '@/components/live-event/partner-card';
import { TableArtwork } from '@/components/live-event/table-artwork';
import { NoteButton } from '@/components/notes/note-button';
import { RowGroup, SwitchRow } from '@/components/ui/list-row';
import { Notice } from '@/components/ui/notice';
import { useIsCompactLayout } from '@/hooks/app/use-compact-layout';
import type { LiveEvent } from '@/hooks/live-event/use-live-event';
import { usePickSwitch } from '@/hooks/live-event/use-pick-switch';
import type { Event, Guest, Profile, ProfileSummary } from '@/types/api.generated';
import { isGuest, type TableAssignment } from '@/utils/live-event/attendee-status';
import { PICK_DISCLOSURE } from '@/utils/live-event/live-event-labels';

function PickCard({ event, partner }: { event: Event; partner: Profile | Guest }) {
  const { firstName } = partner;
  const isCompactLayout = useIsCompactLayout();
  const switchProps = usePickSwitch(event, partner);
  const separator = isCompactLayout ? ' ' : '\n';

  if (switchProps) {
    return (
      <RowGroup>
        <SwitchRow
          title="Talk again"
          titleVariant="title3"
          subtitle={`${firstName} only finds out if it’s mutual.${separator}${PICK_DISCLOSURE}.`}
          icon={isCompactLayout ? undefined : 'chatbubble-ellipses'}
          tone="person"
          {...switchProps}
        />
      </RowGroup>
    );
  }
  if (isGuest(partner)) {
    return (
      partner.isWalkIn && (
        <Notice
          tone="neutral"
          icon="walk"
          title={`${firstName} came without the app`}
          message="To stay in touch, swap details at the table."
        />
      )
    );
  }
  return (
    partner.isMutual && (
      <Notice tone="success" icon="checkmark-circle" title="You already follow each other" />
    )
  );
}

type TableViewProps = TableAssignment & {
  liveEvent: LiveEvent;
  onEditNote: (subject: ProfileSummary) => void;
  onOpenGuestOptions: (guest: Guest) => void;
};

export function TableView(props: TableViewProps) {
  const { liveEvent, tableNumber, partner, onEditNote, onOpenGuestOptions } = props;
  const { event, round } = liveEvent;
  const hasLeft = round.hasPartnerLeft ?? false;
  // A new key closes the list of tables, which would hide the change.
  const footerKey = `${round.roundNumber} ${hasLeft}`;

  return (
    <LiveRoundLayout
      round={round}
      footer={<NextTableButton key={footerKey} event={event} round={round} />}
    >
      <TableArtwork round={round} tableNumber={tableNumber} />
      {hasLeft && (
        <Notice
          tone="accent"
          icon="walk"
          title={`${partner.firstName} has left for the evening`}
          message="Take a break for the rest of this round."
        />
      )}
      <PartnerCard
        eventId={event.id}
        partner={partner}
        hasLeft={hasLeft}
        onOpenGuestOptions={onOpenGuestOptions}
        pickCard={<PickCard event={event} partner={partner} />}
      />
      {!isGuest(partner) && (
        <NoteButton
          profile={partner}
          savedText={round.partnerNote}
          isSingleLine
          onPress={() => onEditNote(partner)}
        />
      )}
    </LiveRoundLayout>
  );
}
