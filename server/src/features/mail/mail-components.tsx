import type { ComponentChildren, CSSProperties } from 'preact';

import type { MailContent, MailFact, MailLink } from './mail-content';
import { BADGE_STYLES, BUTTON_COLORS, COLORS, TEXT_STYLES } from './mail-styles';

const ICON_SIZE = 40;

type ContainerProps = { style?: CSSProperties; children: ComponentChildren };

/** A full-width table whose children are the cells of its one row. */
export function Row({ style, children }: ContainerProps) {
  const attributes = { width: '100%', border: 0, cellpadding: 0, cellspacing: 0 };
  return (
    <table role="presentation" style={style} {...attributes}>
      <tr>{children}</tr>
    </table>
  );
}

/** Outlook applies padding and backgrounds to table cells only. */
export function Box({ style, children }: ContainerProps) {
  return (
    <Row>
      <td style={style}>{children}</td>
    </Row>
  );
}

export function Heading({ heading, badge }: Pick<MailContent, 'heading' | 'badge'>) {
  const pillStyle = { padding: '5px 10px', borderRadius: '13px', whiteSpace: 'nowrap' };
  return (
    <Row>
      <td>
        <h1 style={TEXT_STYLES.title1}>{heading}</h1>
      </td>
      {badge && (
        <td style={{ paddingLeft: '8px', textAlign: 'right' }}>
          <span style={{ ...TEXT_STYLES.badge, ...BADGE_STYLES[badge.tone], ...pillStyle }}>
            {badge.label}
          </span>
        </td>
      )}
    </Row>
  );
}

export function Highlight({ style, text }: { style: CSSProperties; text: string }) {
  const backgroundColor = COLORS.accentContainer;
  return (
    <Box style={{ paddingTop: '16px' }}>
      <Box style={{ ...style, padding: '16px', borderRadius: '20px', backgroundColor }}>
        {text.split('\n').map((line, index) => [index > 0 && <br />, line])}
      </Box>
    </Box>
  );
}

type FactRowProps = { fact: MailFact; iconUrl: string; hasDivider: boolean };

export function FactRow({ fact, iconUrl, hasDivider }: FactRowProps) {
  const dividerStyle = { paddingTop: '10px', borderTop: `1px solid ${COLORS.border}` };
  const iconStyle = {
    display: 'block',
    borderRadius: '12px',
    backgroundColor: COLORS.eventContainer,
  };
  return (
    <Box style={{ paddingTop: hasDivider ? '10px' : '16px' }}>
      <Box style={hasDivider ? dividerStyle : undefined}>
        <Row>
          <td style={{ width: `${ICON_SIZE}px`, paddingRight: '12px' }}>
            <img src={iconUrl} alt="" width={ICON_SIZE} height={ICON_SIZE} style={iconStyle} />
          </td>
          <td>
            <p style={TEXT_STYLES.headline}>{fact.title}</p>
            {fact.detail && <p style={TEXT_STYLES.footnote}>{fact.detail}</p>}
          </td>
        </Row>
      </Box>
    </Box>
  );
}

export function Button({ link, variant }: { link: MailLink; variant: keyof typeof BUTTON_COLORS }) {
  const { text, fill, border } = BUTTON_COLORS[variant];
  const pillStyle = { borderRadius: '26px', border: `1px solid ${border}`, backgroundColor: fill };
  const linkStyle = { display: 'block', padding: '14px 16px', color: text, textDecoration: 'none' };
  return (
    <Box style={{ paddingTop: '16px' }}>
      <Box style={{ ...pillStyle, height: '50px', textAlign: 'center' }}>
        <a href={link.url} style={{ ...TEXT_STYLES.headline, ...linkStyle }}>
          {link.label}
        </a>
      </Box>
    </Box>
  );
}
