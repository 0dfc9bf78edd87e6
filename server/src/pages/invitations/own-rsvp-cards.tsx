import { OPEN_APP_PATH, type OwnRsvpPage } from '../../features/events/event-links';
import type { HostMessageView } from '../../features/events/host-message-records';
import type { CurrentAssignment } from '../../features/invitations/current-assignment';
import { getRsvpStage, type OwnRsvp, type RsvpStage } from '../../features/invitations/rsvp-stage';
import { getAssetPath } from '../assets';
import { Button } from '../components/button';
import { IconList } from '../components/icon-list';
import { appendQuery } from '../urls';
import { createTimeItem } from './event-parts';

export const CANCELLABLE_STAGES: RsvpStage[] = ['confirmed', 'waitlisted', 'doorRequested'];
export const ACTIVE_STAGES: RsvpStage[] = [...CANCELLABLE_STAGES, 'checkedIn'];

export type OwnRsvpProps = OwnRsvp & {
  createPath: (page: OwnRsvpPage) => string;
  now: number;
  hasProfile: boolean;
  hostMessages: HostMessageView[];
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
    const heading = 'The app has the other events near you';
    return { heading, label: 'Find another event', path: 'events' };
  }
  if (hasProfile) {
    return { heading: 'Your tables and matches are in the app', label: 'Go to the app', path };
  }
  const heading = 'Finish your profile so we can seat you with your best matches';
  return { heading, label: 'Finish my profile', path };
}

export function AppCard(props: OwnRsvpProps) {
  const { heading, label, path } = describeAppLink(props);
  return (
    <section class="app-card">
      <h2>{heading}</h2>
      <img src={getAssetPath('images/step-talk.svg')} alt="" width={100} height={69} />
      <Button label={label} href={appendQuery(OPEN_APP_PATH, { path })} />
    </section>
  );
}

export function EventFacts({ event, now }: OwnRsvpProps) {
  const venueItem = {
    icon: 'location',
    title: event.venueName,
    detail: event.venueAddress,
  } as const;
  return <IconList tone="event" items={[createTimeItem(event, now), venueItem]} />;
}

export function AssignmentCard({ event, rsvp, assignment }: OwnRsvpProps) {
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

export function HostMessagesCard({ event, rsvp, now, hostMessages }: OwnRsvpProps) {
  const isAdmitted = ['confirmed', 'checkedIn'].includes(getRsvpStage(event, rsvp, now));
  if (!isAdmitted || hostMessages.length === 0) return null;
  return (
    <section class="card prose">
      <h2>From your host</h2>
      {hostMessages.map(({ text }) => (
        <p class="description" dir="auto">
          {text}
        </p>
      ))}
    </section>
  );
}
