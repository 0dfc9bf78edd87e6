import { getOwnRsvpPath, OWN_RSVP_PATHS } from '../../features/events/event-links';
import { listHostMessages } from '../../features/events/host-message-records';
import { findCurrentAssignment } from '../../features/invitations/current-assignment';
import { createInvitation } from '../../features/invitations/invitation-view';
import { getRsvpStage } from '../../features/invitations/rsvp-stage';
import { findOwnRsvp } from '../../features/invitations/web-rsvp';
import { createCalendarDownload } from '../../features/mail/calendar-file';
import { createEventCalendarEntry } from '../../features/notifications/event-mail';
import { hasProfile } from '../../features/profiles/profile-records';
import { cancelRsvp } from '../../features/rsvps/rsvp-changes';
import { ApiError } from '../../lib/api-error';
import type { PageInput, PageResponse, PageRoute } from '../page-route';
import { CANCELLABLE_STAGES, type OwnRsvpProps } from './own-rsvp-cards';
import { CancellationPage, StatusPage } from './own-rsvp-views';

function loadProps({ context, query: { token = '' } }: PageInput): OwnRsvpProps {
  const ownRsvp = findOwnRsvp(context, token);
  if (!ownRsvp) {
    const message = 'This link no longer works. Use the one in your latest email about the event.';
    throw new ApiError(400, 'INVALID_LINK', message);
  }
  const { status, isFull } = createInvitation(context, ownRsvp.event);
  return {
    ...ownRsvp,
    token,
    now: context.clock.now(),
    hasProfile: hasProfile(context, ownRsvp.rsvp.userId),
    assignment: findCurrentAssignment(context, ownRsvp.event, ownRsvp.rsvp.userId),
    hostMessages: listHostMessages(context, ownRsvp.event.id, ownRsvp.rsvp.userId),
    isSeatAvailable: status === 'published' && !isFull,
  };
}

function isCancellable({ event, rsvp, now }: OwnRsvpProps): boolean {
  return CANCELLABLE_STAGES.includes(getRsvpStage(event, rsvp, now));
}

function redirectToStatus({ token }: OwnRsvpProps): PageResponse {
  return { redirectTo: getOwnRsvpPath('status', token) };
}

export const ownRsvpPages: PageRoute[] = [
  {
    method: 'get',
    path: OWN_RSVP_PATHS.status,
    handle: (input) => ({ page: <StatusPage {...loadProps(input)} /> }),
  },
  {
    method: 'get',
    path: OWN_RSVP_PATHS.calendarFile,
    handle(input) {
      const props = loadProps(input);
      const { event, rsvp, now } = props;
      if (getRsvpStage(event, rsvp, now) !== 'confirmed') return redirectToStatus(props);
      const entry = createEventCalendarEntry(input.context, event);
      return createCalendarDownload(input.context, entry);
    },
  },
  {
    method: 'get',
    path: OWN_RSVP_PATHS.cancellation,
    handle(input) {
      const props = loadProps(input);
      return isCancellable(props)
        ? { page: <CancellationPage {...props} /> }
        : redirectToStatus(props);
    },
  },
  {
    method: 'post',
    path: OWN_RSVP_PATHS.cancellation,
    handle(input) {
      const { context } = input;
      const props = loadProps(input);
      if (isCancellable(props)) {
        context.transactions.run(() => cancelRsvp(context, props.event, props.rsvp.userId));
      }
      return redirectToStatus(props);
    },
    renderError: (input, error) =>
      error.code === 'RSVP_CLOSED' ? <CancellationPage {...loadProps(input)} /> : undefined,
  },
];
