import type { StoreUrls } from '../../features/app-context';
import {
  acceptsRsvps,
  calculateDetailsHash,
  type Invitation,
} from '../../features/invitations/invitation-view';
import { formatStartTime } from '../../features/mail/time-fact';
import { MIN_AGE_YEARS } from '../../shared/limits';
import { Button } from '../components/button';
import { IconList } from '../components/icon-list';
import { Layout } from '../components/layout';
import { Notice, type NoticeProps } from '../components/notice';
import { StoreLinks } from '../components/store-links';
import { appendQuery, createAppUrl } from '../urls';
import { CapacityRow } from './capacity-row';
import {
  createTimeItem,
  formatPublicVenue,
  getCoverPath,
  INVITATION_STYLE_SHEET,
  type InvitationProps,
} from './event-parts';
import { FormatSteps } from './format-steps';
import { getRsvpFormPath } from './paths';
import { getRsvpTexts } from './rsvp-texts';

const STATUS_NOTICES: Partial<Record<Invitation['status'], NoticeProps>> = {
  live: {
    tone: 'success',
    icon: 'time',
    text: 'Happening now. If you’re at the venue, the host can still let you in.',
  },
  ended: {
    tone: 'event',
    icon: 'time',
    text: 'This event has ended. The people you met and the next events are in the app.',
  },
  cancelled: {
    tone: 'danger',
    icon: 'alert-circle',
    text: 'This event was cancelled. Find another one near you in the app.',
  },
};

function PreviewTags({ invitation, now }: InvitationProps) {
  const { url, title, status, hostFirstName, coverIndex } = invitation;
  const description = [
    status === 'cancelled' && 'Cancelled',
    formatStartTime(invitation, now),
    invitation.venueName,
    hostFirstName && `Hosted by ${hostFirstName}`,
  ]
    .filter(Boolean)
    .join(' · ');
  const properties = {
    type: 'website',
    site_name: 'Housewarm',
    url,
    title,
    description,
    image: new URL(`/assets/previews/cover-${coverIndex}.jpg`, url).href,
    'image:width': '1200',
    'image:height': '630',
    'image:alt': 'Housewarm: meet your next roommate in person.',
  };
  return (
    <>
      <meta name="description" content={description} />
      <meta name="twitter:card" content="summary_large_image" />
      {Object.entries(properties).map(([name, content]) => (
        <meta property={`og:${name}`} content={content} />
      ))}
    </>
  );
}

function Byline({ hostFirstName }: Pick<Invitation, 'hostFirstName'>) {
  return (
    <div class="byline">
      {hostFirstName && (
        <span class="initial" aria-hidden="true">
          {Array.from(hostFirstName)[0]}
        </span>
      )}
      <p class="secondary">
        {hostFirstName ? (
          <>
            Hosted by <strong>{hostFirstName}</strong>
          </>
        ) : (
          'Meet your next roommate in person'
        )}
      </p>
      <span class="badge tone-event">Ages {MIN_AGE_YEARS}+</span>
    </div>
  );
}

function Actions({ invitation }: { invitation: Invitation }) {
  const isOpen = acceptsRsvps(invitation);
  const detailsHash = calculateDetailsHash(invitation);
  return (
    <div class="action-bar">
      <Button
        label="Open in the app"
        variant={isOpen ? 'outlined' : 'filled'}
        href={createAppUrl(`events/${invitation.eventId}`)}
      />
      {isOpen && (
        <Button
          {...getRsvpTexts(invitation).button}
          href={appendQuery(getRsvpFormPath(invitation.publicCode), { detailsHash })}
        />
      )}
    </div>
  );
}

export function InvitationPage(
  props: InvitationProps & { storeUrls: StoreUrls; supportEmail: string },
) {
  const { invitation, now, storeUrls, supportEmail } = props;
  const reportSubject = encodeURIComponent(`Report: ${invitation.url}`);
  const notice = STATUS_NOTICES[invitation.status];
  const isOpen = acceptsRsvps(invitation);
  const venueTexts = isOpen
    ? { title: formatPublicVenue(invitation), detail: 'Address comes with your RSVP' }
    : { title: invitation.venueName, detail: invitation.neighborhoodLabel };
  return (
    <Layout
      title={invitation.title}
      styleSheet={INVITATION_STYLE_SHEET}
      coverPath={getCoverPath(invitation.coverIndex)}
      head={<PreviewTags invitation={invitation} now={now} />}
    >
      <div>
        <h1 dir="auto">{invitation.title}</h1>
        <Byline hostFirstName={invitation.hostFirstName} />
      </div>
      {notice && <Notice {...notice} />}
      <IconList
        tone="event"
        items={[createTimeItem(invitation, now), { icon: 'location', ...venueTexts }]}
      >
        {isOpen && <CapacityRow invitation={invitation} />}
      </IconList>
      {isOpen && <FormatSteps invitation={invitation} />}
      {isOpen && invitation.description && (
        <section>
          <h2>About this event</h2>
          <p class="description" dir="auto">
            {invitation.description}
          </p>
        </section>
      )}
      <StoreLinks storeUrls={storeUrls} />
      <p class="footnote">
        <a href={`mailto:${supportEmail}?subject=${reportSubject}`}>Report this event</a>
      </p>
      <Actions invitation={invitation} />
    </Layout>
  );
}
