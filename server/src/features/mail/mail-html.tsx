import { renderToString } from 'preact-render-to-string';

import { getCoverIndex } from '../../shared/event-cover';
import { Box, Button, FactRow, Heading, Highlight, Row } from './mail-components';
import type { MailContent } from './mail-content';
import { COLORS, DARK_FILL, TEXT_STYLES } from './mail-styles';

const MAX_WIDTH = 480;

type MailProps = { content: MailContent; publicUrl: string; unsubscribeUrl?: string };

/** The path has no version, because a mail is read long after it was sent. */
function getImageUrl(publicUrl: string, name: string): string {
  return `${publicUrl}/assets/mail/${name}.png`;
}

function Header({ content: { coverEventId }, publicUrl }: MailProps) {
  const borderRadius = '23px 23px 0 0';
  if (coverEventId) {
    const coverUrl = getImageUrl(publicUrl, `cover-${getCoverIndex(coverEventId)}`);
    const style = { display: 'block', width: '100%', borderRadius };
    return <img src={coverUrl} alt="" width={MAX_WIDTH} style={style} />;
  }
  const logoStyle = { display: 'block', borderRadius: '10px' };
  return (
    <Box style={{ padding: '16px', borderRadius, ...DARK_FILL }}>
      <Row>
        <td style={{ width: '36px', paddingRight: '10px' }}>
          <img
            src={getImageUrl(publicUrl, 'logo')}
            alt=""
            width={36}
            height={36}
            style={logoStyle}
          />
        </td>
        <td style={{ ...TEXT_STYLES.title3, color: COLORS.onPrimary }}>Housewarm</td>
      </Row>
    </Box>
  );
}

function MainCard({ content, publicUrl }: MailProps) {
  const { heading, badge, paragraphs, code, quote, facts, button, note, callToAction } = content;
  const border = `1px solid ${COLORS.border}`;
  return (
    <Box style={{ border, borderRadius: '24px', backgroundColor: COLORS.surface }}>
      <Header content={content} publicUrl={publicUrl} />
      <Box style={{ padding: '16px' }}>
        <Heading heading={heading} badge={badge} />
        {paragraphs.map((paragraph) => (
          <p style={{ ...TEXT_STYLES.body, margin: '6px 0 0' }}>{paragraph}</p>
        ))}
        {code && <Highlight text={code} style={{ ...TEXT_STYLES.code, textAlign: 'center' }} />}
        {quote && (
          <Highlight text={quote} style={{ ...TEXT_STYLES.body, color: COLORS.textPrimary }} />
        )}
        {facts?.map((fact, index) => (
          <FactRow
            fact={fact}
            iconUrl={getImageUrl(publicUrl, `icon-${fact.icon}`)}
            hasDivider={index > 0}
          />
        ))}
        {button && <Button link={button} variant={callToAction ? 'outlined' : 'filled'} />}
        {note && <p style={{ ...TEXT_STYLES.footnote, margin: '16px 0 0' }}>{note}</p>}
      </Box>
    </Box>
  );
}

function CallToActionCard({ content: { callToAction }, publicUrl }: MailProps) {
  if (!callToAction) return null;
  const imageStyle = { display: 'block', borderRadius: '16px' };
  return (
    <Box style={{ paddingTop: '12px' }}>
      <Box style={{ padding: '16px', borderRadius: '24px', ...DARK_FILL }}>
        <Row>
          <td>
            <h2 style={{ ...TEXT_STYLES.title3, color: COLORS.onPrimary }}>
              {callToAction.heading}
            </h2>
          </td>
          <td style={{ width: '100px', paddingLeft: '12px' }}>
            <img
              src={getImageUrl(publicUrl, 'conversation')}
              alt=""
              width={100}
              height={69}
              style={imageStyle}
            />
          </td>
        </Row>
        <Button link={callToAction} variant="accent" />
      </Box>
    </Box>
  );
}

function Footer({ content: { footerLink }, unsubscribeUrl }: MailProps) {
  const linkStyle = { display: 'inline-block', padding: '12px' };
  return (
    <Box style={{ paddingTop: '6px', textAlign: 'center' }}>
      {footerLink && (
        <a href={footerLink.url} style={{ ...TEXT_STYLES.headline, ...linkStyle }}>
          {footerLink.label}
        </a>
      )}
      {footerLink?.detail && <p style={TEXT_STYLES.footnote}>{footerLink.detail}</p>}
      {unsubscribeUrl && (
        <>
          <p style={{ ...TEXT_STYLES.footnote, margin: '16px 0 0' }}>
            You get this because “Email me” is on in Housewarm.
          </p>
          <a href={unsubscribeUrl} style={{ ...TEXT_STYLES.footnote, ...linkStyle }}>
            Unsubscribe
          </a>
        </>
      )}
    </Box>
  );
}

export function renderMailHtml(props: MailProps): string {
  const { subject, paragraphs, preview = paragraphs[0] } = props.content;
  return `<!doctype html>${renderToString(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="color-scheme" content="light only" />
        <title>{subject}</title>
      </head>
      <body style={{ margin: 0, backgroundColor: COLORS.background }}>
        <div style={{ display: 'none' }}>{preview}</div>
        {/* Outlook ignores max-width, so two empty cells center a cell of a preferred width. */}
        <Row style={{ backgroundColor: COLORS.background }}>
          <td />
          <td style={{ width: `${MAX_WIDTH}px`, padding: '16px' }}>
            <MainCard {...props} />
            <CallToActionCard {...props} />
            <Footer {...props} />
          </td>
          <td />
        </Row>
      </body>
    </html>,
  )}`;
}
