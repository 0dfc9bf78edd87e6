import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  background: '#FFF6EE',
  surface: '#FFFFFF',
  surfaceMuted: '#F7EAE1',
  gradientStart: '#FFE2B8',
  gradientEnd: '#FFD9DC',
  ringGradientStart: '#F59A2B',
  border: '#EFDDD2',
  borderStrong: '#94808C',
  textPrimary: '#2A1633',
  textSecondary: '#6A5668',
  primary: '#3D1A4B',
  onPrimary: '#FFF6EE',
  accent: '#FFC45E',
  onAccent: '#2A1633',
  accentContainer: '#FFEDC7',
  onAccentContainer: '#7A4A00',
  personAccent: '#B9400F',
  personContainer: '#FFE9DC',
  onPerson: '#FFFFFF',
  eventAccent: '#5B3FC9',
  eventContainer: '#EFE9FF',
  onEvent: '#FFFFFF',
  success: '#176B4B',
  successContainer: '#DFF4E8',
  onSuccess: '#FFFFFF',
  danger: '#B81D45',
  dangerContainer: '#FFE8EC',
  onDanger: '#FFFFFF',
  mapLand: '#F5E6D8',
  mapStreet: '#FFFBF6',
  mapWater: '#C5DCE8',
  mapPark: '#CFE3BC',
  pinBorder: '#FFFFFF',
  cardShadow: '#A0522D17',
  scrim: '#2A163373',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
  background: '#1A0F24',
  surface: '#281936',
  surfaceMuted: '#372547',
  gradientStart: '#552A3C',
  gradientEnd: '#33205C',
  ringGradientStart: '#FFC45E',
  border: '#412E52',
  borderStrong: '#8F7BA0',
  textPrimary: '#FFF3E8',
  textSecondary: '#C6B3CB',
  primary: '#FFC45E',
  onPrimary: '#2A1633',
  accent: '#FFC45E',
  onAccent: '#2A1633',
  accentContainer: '#43302C',
  onAccentContainer: '#FFD68C',
  personAccent: '#FF9C6E',
  personContainer: '#472634',
  onPerson: '#2A1633',
  eventAccent: '#BDA9FF',
  eventContainer: '#362860',
  onEvent: '#1A0F24',
  success: '#7BDCAE',
  successContainer: '#1D3B39',
  onSuccess: '#1A0F24',
  danger: '#FF93A9',
  dangerContainer: '#4B1C37',
  onDanger: '#1A0F24',
  mapLand: '#1A1025',
  mapStreet: '#332343',
  mapWater: '#141C38',
  mapPark: '#1F3535',
  pinBorder: '#FFFFFF',
  cardShadow: '#00000040',
  scrim: '#000000A6',
};

/** Pairs of a container color and the color of the text or icon on it. */
export const TONES = {
  neutral: { container: 'surfaceMuted', content: 'textSecondary' },
  accent: { container: 'accentContainer', content: 'onAccentContainer' },
  person: { container: 'personContainer', content: 'personAccent' },
  event: { container: 'eventContainer', content: 'eventAccent' },
  success: { container: 'successContainer', content: 'success' },
  danger: { container: 'dangerContainer', content: 'danger' },
  offline: { container: 'accent', content: 'onAccent' },
} as const satisfies Record<string, { container: ColorName; content: ColorName }>;

export type Tone = keyof typeof TONES;

/** fontFamily selects the weight, so fontWeight stays unset. */
export const FONTS = {
  title: 'Fraunces_700Bold',
  medium: 'Figtree_500Medium',
  bold: 'Figtree_700Bold',
  extraBold: 'Figtree_800ExtraBold',
} as const;

const NUMERALS: TextStyle = { fontFamily: FONTS.extraBold, fontVariant: ['tabular-nums'] };

export const TEXT_STYLES = {
  display: { fontFamily: FONTS.title, fontSize: 32, lineHeight: 38, letterSpacing: -0.6 },
  title1: { fontFamily: FONTS.title, fontSize: 30, lineHeight: 36, letterSpacing: -0.6 },
  title2: { fontFamily: FONTS.title, fontSize: 22, lineHeight: 27, letterSpacing: -0.3 },
  title3: { fontFamily: FONTS.title, fontSize: 18, lineHeight: 23, letterSpacing: -0.2 },
  headline: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 21 },
  label: { fontFamily: FONTS.bold, fontSize: 14, lineHeight: 18 },
  smallLabel: { fontFamily: FONTS.bold, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.bold, fontSize: 12, lineHeight: 16 },
  tabLabel: { fontFamily: FONTS.bold, fontSize: 11, lineHeight: 14 },
  input: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
  footnote: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.extraBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.7,
    textTransform: 'uppercase',
  },
  score: { ...NUMERALS, fontSize: 17, lineHeight: 21 },
  codeDigit: { ...NUMERALS, fontSize: 28, lineHeight: 34 },
  statistic: { ...NUMERALS, fontSize: 48, lineHeight: 54 },
  countdown: { ...NUMERALS, fontSize: 60, lineHeight: 68, letterSpacing: -1.5 },
  tableNumber: { ...NUMERALS, fontSize: 96, lineHeight: 104 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_STYLES;

export const SPACING = { xxs: 2, xs: 4, sm: 6, md: 8, lg: 12, xl: 16, xxl: 24 } as const;
export const SCREEN_INSET = SPACING.xl;
export const CARD_GAP = SPACING.lg;
export const MIN_TOUCH_SIZE = 44;

export const RADII = { input: 14, block: 20, card: 24, sheet: 28, pill: 999 } as const;

export const SHADOWS = {
  pin: '0 4px 10px #2A163340',
  sheet: '0 -8px 28px #2A163324',
  toast: '0 8px 28px #2A163340',
} as const;

export const DURATIONS_MS = {
  press: 100,
  reducedMotionFade: 150,
  selection: 180,
  sheet: 280,
  scoreRing: 600,
  skeletonPulse: 1200,
  toast: 3000,
} as const;
