import type { ComponentChildren } from 'preact';

import type { Invitation } from '../../features/invitations/invitation-view';
import { createTimeFact } from '../../features/mail/time-fact';
import { getAssetPath } from '../assets';
import type { IconListItem } from '../components/icon-list';

export const INVITATION_STYLE_SHEET = 'invitation.css';

export type InvitationProps = { invitation: Invitation; now: number };

export function getCoverPath(coverIndex: number): string {
  return getAssetPath(`images/cover-${coverIndex}.svg`);
}

export function createTimeItem(
  event: Pick<Invitation, 'startsAt' | 'endsAt' | 'timeZone'>,
  now: number,
): IconListItem {
  const { title, detail = '' } = createTimeFact(event, now);
  return { icon: 'calendar', title, detail };
}

export function formatPublicVenue({ venueName, neighborhoodLabel }: Invitation): string {
  return `${venueName} · ${neighborhoodLabel}`;
}

type EventHeadingProps = { coverIndex: number; title: string; children: ComponentChildren };

export function EventHeading({ coverIndex, title, children }: EventHeadingProps) {
  return (
    <div class="heading">
      <img class="arch" src={getCoverPath(coverIndex)} alt="" />
      <div>
        <h1>{title}</h1>
        <p class="secondary">{children}</p>
      </div>
    </div>
  );
}
