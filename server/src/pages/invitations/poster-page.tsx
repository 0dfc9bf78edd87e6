import { renderSVG } from 'uqr';

import { formatStartTime } from '../../features/mail/time-fact';
import { QR_CODE_OPTIONS } from '../../shared/invitation-paths';
import { MIN_AGE_YEARS } from '../../shared/limits';
import { getAssetPath } from '../assets';
import { Heading, Layout } from '../components/layout';
import type { InvitationProps } from './event-parts';

const MAX_LARGE_TITLE_LENGTH = 26;

export function PosterPage({ invitation, now }: InvitationProps) {
  const { title, url, venueName, neighborhoodLabel } = invitation;
  const { host, pathname } = new URL(url);
  return (
    <Layout title={`Poster for ${title}`} styleSheet="poster.css">
      <Heading icon="document-text" title="Your poster">
        Choose Print in your browser’s share or main menu. It fits Letter and A4.
      </Heading>
      <article class="poster">
        <div class="poster-artwork">
          <img src={getAssetPath('images/poster.svg')} alt="" />
          <p class="poster-brand">
            <img src={getAssetPath('images/logo.png')} alt="" />
            Housewarm
          </p>
          <p class="poster-slogan">
            Meet your next <br />
            roommate <span>in person.</span>
          </p>
          <div
            class="poster-qr-code"
            role="img"
            aria-label={`QR code for ${url}`}
            dangerouslySetInnerHTML={{ __html: renderSVG(url, QR_CODE_OPTIONS) }}
          />
        </div>
        <div class="poster-details">
          <h2 class={title.length > MAX_LARGE_TITLE_LENGTH ? 'long' : undefined}>{title}</h2>
          <p class="poster-facts">
            <span>{formatStartTime(invitation, now)}</span> · {venueName}, {neighborhoodLabel}
          </p>
          <p class="poster-hint">Ages {MIN_AGE_YEARS}+ · Scan to save your seat, or visit</p>
          <p class="poster-url">{host + pathname}</p>
        </div>
      </article>
    </Layout>
  );
}
