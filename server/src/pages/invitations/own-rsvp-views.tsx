import { getInvitationPath } from '../../features/events/event-links';
import { describeRsvp, getRsvpStage } from '../../features/invitations/rsvp-stage';
import { getCoverIndex } from '../../shared/event-cover';
import { Button } from '../components/button';
import { Layout } from '../components/layout';
import { MessagePage } from '../components/message-page';
import { EventHeading, INVITATION_STYLE_SHEET } from './event-parts';
import {
  ACTIVE_STAGES,
  AppCard,
  AssignmentCard,
  CANCELLABLE_STAGES,
  EventFacts,
  HostMessagesCard,
  type OwnRsvpProps,
} from './own-rsvp-cards';
import { getRsvpFormPath } from './paths';

function StageButton({ event, rsvp, createPath, now, isSeatAvailable }: OwnRsvpProps) {
  switch (getRsvpStage(event, rsvp, now)) {
    case 'confirmed': {
      const href = createPath('calendarFile');
      return <Button label="Add to calendar" icon="calendar" variant="outlined" href={href} />;
    }
    case 'waitlisted':
      if (!isSeatAvailable) return null;
      return (
        <Button label="Take a free seat" icon="ticket" href={getRsvpFormPath(event.publicCode)} />
      );
    case 'cancelled':
      return <Button label="See the event" variant="outlined" href={getInvitationPath(event)} />;
    default:
      return null;
  }
}

export function StatusPage(props: OwnRsvpProps) {
  const { event, rsvp, createPath, now } = props;
  const stage = getRsvpStage(event, rsvp, now);
  const { heading, message } = describeRsvp(props, now);
  return (
    <Layout title={heading} styleSheet={INVITATION_STYLE_SHEET}>
      <EventHeading coverIndex={getCoverIndex(event.id)} title={heading}>
        {message}
      </EventHeading>
      <AssignmentCard {...props} />
      {(stage === 'doorRequested' || stage === 'checkedIn') && (
        <Button label="Check for my table" href={createPath('status')} />
      )}
      <HostMessagesCard {...props} />
      {ACTIVE_STAGES.includes(stage) && <EventFacts {...props} />}
      <StageButton {...props} />
      <AppCard {...props} />
      {CANCELLABLE_STAGES.includes(stage) && (
        <a class="text-link" href={createPath('cancellation')}>
          Can’t make it?
        </a>
      )}
    </Layout>
  );
}

export function CancellationPage(props: OwnRsvpProps) {
  const { event, rsvp, createPath, now } = props;
  const statusPath = createPath('status');
  const isConfirmed = rsvp.state === 'confirmed';
  if (isConfirmed && now >= event.startsAt) {
    return (
      <MessagePage
        title="It has already started"
        message={`Seats at ${event.title} can’t be cancelled now. If you can’t come, there’s nothing you need to do.`}
      >
        <Button label="See my RSVP" href={statusPath} />
      </MessagePage>
    );
  }

  const noun = isConfirmed ? 'seat' : 'place';
  return (
    <Layout title="Can’t make it?" styleSheet={INVITATION_STYLE_SHEET}>
      <EventHeading coverIndex={getCoverIndex(event.id)} title="Can’t make it?">
        Cancel and your {noun} at <strong>{event.title}</strong> goes to someone else.
      </EventHeading>
      <EventFacts {...props} />
      <form method="post">
        <Button label={`Give up my ${noun}`} variant="danger" />
      </form>
      <Button label={`Keep my ${noun}`} variant="outlined" href={statusPath} />
    </Layout>
  );
}
