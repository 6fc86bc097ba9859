import type {TextStyle} from 'react-native';

const LIGHT_COLORS = {
  background: '#F4F6F9',
  card: '#FFFFFF',
  text: '#1A1F29',
  secondaryText: '#5C6675',
  border: '#E2E6EC',
  /** The outline of a control that has no fill, at 3:1 contrast. */
  outline: '#7D8796',
  primary: '#1565C0',
  onPrimary: '#FFFFFF',
  primaryContainer: '#E3EEFB',
  primaryMuted: '#B7D3F4',
  success: '#1B7A48',
  successContainer: '#E2F4EA',
  error: '#C62828',
  errorContainer: '#FCE9E9',
  inverseSurface: '#262C36',
  inverseText: '#F4F6F9',
  inversePrimary: '#A6CDFA',
  scrim: 'rgba(12, 16, 22, 0.48)',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  background: '#111418',
  card: '#1C2128',
  text: '#E8EBF0',
  secondaryText: '#A0A9B6',
  border: '#2E353F',
  outline: '#737D8B',
  primary: '#8ABCF7',
  onPrimary: '#0B2545',
  primaryContainer: '#1B3250',
  primaryMuted: '#3B5F8C',
  success: '#6FD49B',
  successContainer: '#173527',
  error: '#F59A95',
  errorContainer: '#43201F',
  inverseSurface: '#39424E',
  inverseText: '#F4F6F9',
  inversePrimary: '#A6CDFA',
  scrim: 'rgba(0, 0, 0, 0.64)',
};

export const COLORS: Record<ColorScheme, Colors> = {light: LIGHT_COLORS, dark: DARK_COLORS};

/** Question images and workbook pages are white in both schemes; marks on them use these colors. */
export const PAPER_COLORS = LIGHT_COLORS;

export const SPACING = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const RADIUS = {button: 12, card: 14, sheet: 22, pill: 999} as const;

export const TOUCH_TARGET_SIZE = 48;

export const MOTION_DURATION_MS = 200;

export const FLOATING_SHADOW = '0 4px 14px rgba(12, 32, 64, 0.28)';

export const PAPER_SHADOW = '0 1px 5px rgba(12, 32, 64, 0.2)';

function createTextStyle(
  fontSize: number,
  lineHeight: number,
  fontWeight: TextStyle['fontWeight'],
): TextStyle {
  return {fontFamily: 'Inter', fontSize, lineHeight, fontWeight};
}

export const TYPOGRAPHY = {
  title: createTextStyle(26, 32, '700'),
  headline: createTextStyle(22, 28, '700'),
  header: createTextStyle(18, 24, '600'),
  cardTitle: createTextStyle(16, 22, '600'),
  label: createTextStyle(15, 20, '600'),
  listTitle: createTextStyle(15, 20, '500'),
  body: createTextStyle(15, 21, '400'),
  section: createTextStyle(14, 20, '600'),
  chip: createTextStyle(13, 18, '500'),
  caption: createTextStyle(13, 18, '400'),
  badge: createTextStyle(12, 16, '600'),
};

export type TextVariant = keyof typeof TYPOGRAPHY;
