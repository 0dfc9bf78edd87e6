import {
  createOwnRsvpPath,
  getInvitationPath,
  OWN_RSVP_PATHS,
  type OwnRsvpPage,
} from '../../features/events/event-links';
import { listHostMessages } from '../../features/events/host-message-records';
import { findCurrentAssignment } from '../../features/invitations/current-assignment';
import { createInvitation } from '../../features/invitations/invitation-view';
import { getRsvpStage, type OwnRsvp } from '../../features/invitations/rsvp-stage';
import { findOwnRsvp } from '../../features/invitations/web-rsvp';
import { createCalendarDownload } from '../../features/mail/calendar-file';
import { createEventCalendarEntry } from '../../features/notifications/event-mail';
import { hasProfile } from '../../features/profiles/profile-records';
import { cancelRsvp } from '../../features/rsvps/rsvp-changes';
import { ApiError } from '../../lib/api-error';
import type { PageInput, PageResponse, PageRoute } from '../page-route';
import { CANCELLABLE_STAGES, type OwnRsvpProps } from './own-rsvp-cards';
import { CancellationPage, StatusPage } from './own-rsvp-views';

function getOwnRsvp({ context, query }: PageInput, page: OwnRsvpPage): OwnRsvp {
  const ownRsvp = findOwnRsvp(context, page, query.token);
  if (!ownRsvp) {
    const message = 'This link no longer works. Use the one in your latest email about the event.';
    throw new ApiError(400, 'INVALID_LINK', message);
  }
  return ownRsvp;
}

function loadProps(input: PageInput): OwnRsvpProps {
  const { context } = input;
  const ownRsvp = getOwnRsvp(input, 'status');
  const { status, isFull } = createInvitation(context, ownRsvp.event);
  return {
    ...ownRsvp,
    createPath: (page) => createOwnRsvpPath(context, page, ownRsvp.rsvp),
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

function redirectToStatus({ createPath }: OwnRsvpProps): PageResponse {
  return { redirectTo: createPath('status') };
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
      const { context } = input;
      const { event, rsvp } = getOwnRsvp(input, 'calendarFile');
      return getRsvpStage(event, rsvp, context.clock.now()) === 'confirmed'
        ? createCalendarDownload(context, createEventCalendarEntry(context, event))
        : { redirectTo: getInvitationPath(event) };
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
