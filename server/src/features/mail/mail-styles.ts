// Mail clients ignore style sheets and load no web fonts, so every style is inline.

export const COLORS = {
  background: '#FFF6EE',
  surface: '#FFFFFF',
  border: '#EFDDD2',
  borderStrong: '#94808C',
  textPrimary: '#2A1633',
  textSecondary: '#6A5668',
  primary: '#3D1A4B',
  onPrimary: '#FFF6EE',
  accent: '#FFC45E',
  accentContainer: '#FFEDC7',
  eventContainer: '#EFE9FF',
};

export const DARK_FILL = {
  backgroundColor: COLORS.primary,
  backgroundImage: 'linear-gradient(90deg,#552A3C,#33205C)',
};

export const BADGE_STYLES = {
  success: { color: '#176B4B', backgroundColor: '#DFF4E8' },
  accent: { color: '#7A4A00', backgroundColor: COLORS.accentContainer },
  event: { color: '#5B3FC9', backgroundColor: COLORS.eventContainer },
  danger: { color: '#B81D45', backgroundColor: '#FFE8EC' },
};

export const BUTTON_COLORS = {
  filled: { text: COLORS.onPrimary, fill: COLORS.primary, border: COLORS.primary },
  outlined: { text: COLORS.textPrimary, fill: COLORS.surface, border: COLORS.borderStrong },
  accent: { text: COLORS.textPrimary, fill: COLORS.accent, border: COLORS.accent },
};

const BASE_FONT = {
  margin: 0,
  fontFamily: 'Figtree,Arial,sans-serif',
  color: COLORS.textSecondary,
  wordBreak: 'break-word',
};
const BOLD_FONT = { ...BASE_FONT, fontWeight: 'bold', color: COLORS.textPrimary };
const TITLE_FONT = { ...BOLD_FONT, fontFamily: 'Fraunces,Georgia,serif' };

export const TEXT_STYLES = {
  title1: { ...TITLE_FONT, fontSize: '28px', lineHeight: '34px', letterSpacing: '-0.5px' },
  title3: { ...TITLE_FONT, fontSize: '18px', lineHeight: '23px' },
  code: { ...BOLD_FONT, fontSize: '34px', lineHeight: '42px', letterSpacing: '8px' },
  headline: { ...BOLD_FONT, fontSize: '16px', lineHeight: '21px' },
  badge: { ...BOLD_FONT, fontSize: '12px', lineHeight: '16px' },
  body: { ...BASE_FONT, fontSize: '16px', lineHeight: '23px' },
  footnote: { ...BASE_FONT, fontSize: '14px', lineHeight: '19px' },
};
