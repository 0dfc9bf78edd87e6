import {
  getInvitationPath,
  getOwnRsvpPath,
  OPEN_APP_PATH,
} from '../../features/events/event-links';
import type { CurrentAssignment } from '../../features/invitations/current-assignment';
import {
  describeRsvp,
  getRsvpStage,
  type OwnRsvp,
  type RsvpStage,
} from '../../features/invitations/rsvp-stage';
import { getCoverIndex } from '../../shared/event-cover';
import { getAssetPath } from '../assets';
import { Button } from '../components/button';
import { IconList } from '../components/icon-list';
import { Layout } from '../components/layout';
import { MessagePage } from '../components/message-page';
import { appendQuery } from '../urls';
import { createTimeItem, EventHeading, INVITATION_STYLE_SHEET } from './event-parts';
import { getRsvpFormPath } from './paths';

export const CANCELLABLE_STAGES: RsvpStage[] = ['confirmed', 'waitlisted', 'doorRequested'];
const ACTIVE_STAGES: RsvpStage[] = [...CANCELLABLE_STAGES, 'checkedIn'];

export type OwnRsvpProps = OwnRsvp & {
  token: string;
  now: number;
  hasProfile: boolean;
  assignment: CurrentAssignment;
  /** True if repeating a waitlisted RSVP would confirm it. */
  isSeatAvailable: boolean;
};

function describeAppLink({ event, rsvp, now, hasProfile }: OwnRsvpProps) {
  const stage = getRsvpStage(event, rsvp, now);
  const path = `events/${event.id}`;
  if (stage === 'attended') {
    const heading = 'See who you met, and who you’d like to talk to again';
    return { heading, label: 'People I met', path: `${path}/people` };
  }
  if (!ACTIVE_STAGES.includes(stage)) {
    const heading = 'The app has the other evenings near you';
    return { heading, label: 'Find another event', path: 'events' };
  }
  if (hasProfile) {
    return { heading: 'Your tables and matches are in the app', label: 'Go to the app', path };
  }
  const heading = 'Finish your profile so we can seat you with your best matches';
  return { heading, label: 'Finish my profile', path };
}

function AppCard(props: OwnRsvpProps) {
  const { heading, label, path } = describeAppLink(props);
  return (
    <section class="app-card">
      <h2>{heading}</h2>
      <img src={getAssetPath('images/step-talk.svg')} alt="" width={100} height={69} />
      <Button label={label} href={appendQuery(OPEN_APP_PATH, { path })} />
    </section>
  );
}

function EventFacts({ event, now }: OwnRsvpProps) {
  const venueItem = {
    icon: 'location',
    title: event.venueName,
    detail: event.venueAddress,
  } as const;
  return <IconList tone="event" items={[createTimeItem(event, now), venueItem]} />;
}

function AssignmentCard({ event, rsvp, assignment }: OwnRsvpProps) {
  if (rsvp.state !== 'checkedIn' || !assignment) return null;
  const { roundNumber, table } = assignment;
  return (
    <section class="card assignment">
      <p class="secondary">
        Round {roundNumber} of {event.roundCount}
      </p>
      <h2>{table ? `Table ${table.tableNumber}` : 'Take a break'}</h2>
      <p>{table ? `With ${table.partnerName}` : 'You’re sitting this round out.'}</p>
    </section>
  );
}

function StageButton({ event, rsvp, token, now, isSeatAvailable }: OwnRsvpProps) {
  switch (getRsvpStage(event, rsvp, now)) {
    case 'confirmed': {
      const href = getOwnRsvpPath('calendarFile', token);
      return <Button label="Add to calendar" icon="calendar" variant="outlined" href={href} />;
    }
    case 'waitlisted':
      if (!isSeatAvailable) return null;
      return (
        <Button label="Take a free seat" icon="ticket" href={getRsvpFormPath(event.publicCode)} />
      );
    case 'doorRequested':
    case 'checkedIn':
      return <Button label="Check for my table" href={getOwnRsvpPath('status', token)} />;
    case 'cancelled':
      return <Button label="See the event" variant="outlined" href={getInvitationPath(event)} />;
    default:
      return null;
  }
}

export function StatusPage(props: OwnRsvpProps) {
  const { event, rsvp, token, now } = props;
  const stage = getRsvpStage(event, rsvp, now);
  const { heading, message } = describeRsvp(props, now);
  return (
    <Layout title={heading} styleSheet={INVITATION_STYLE_SHEET}>
      <EventHeading coverIndex={getCoverIndex(event.id)} title={heading}>
        {message}
      </EventHeading>
      <AssignmentCard {...props} />
      {ACTIVE_STAGES.includes(stage) && <EventFacts {...props} />}
      <StageButton {...props} />
      <AppCard {...props} />
      {CANCELLABLE_STAGES.includes(stage) && (
        <a class="text-link" href={getOwnRsvpPath('cancellation', token)}>
          Can’t make it?
        </a>
      )}
    </Layout>
  );
}

export function CancellationPage(props: OwnRsvpProps) {
  const { event, rsvp, token, now } = props;
  const statusPath = getOwnRsvpPath('status', token);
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
