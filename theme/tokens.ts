import type { TextStyle } from 'react-native';

export const colors = {
  background: '#0D0D0D',
  card: '#121212',
  raised: '#101214',
  /** Transcripts and inputs. */
  recessed: '#0F151D',
  border: '#1E2430',
  borderStrong: '#2A2F36',
  backdrop: '#000000',

  textPrimary: '#EAEAEA',
  textSecondary: '#B9C0C7',
  textMuted: '#9BA0A6',

  /** Receiving, the primary action and the active tab. */
  accent: '#00E5FF',
  accentDeep: '#0A84FF',
  /** Outgoing text, transmitting and progress. */
  gold: '#FFD700',
  success: '#39FF14',
  warning: '#FF9F1C',
  error: '#FF6B6B',
} as const;

export type ColorName = keyof typeof colors;

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
} as const;

export const radii = { sm: 8, md: 12, lg: 16, xl: 24, pill: 999 } as const;

export const fontSizes = {
  xs: 12,
  sm: 14,
  md: 16,
  lg: 18,
  xl: 24,
  xxl: 30,
} as const;

/** Each weight is a family of its own, so never combine one with fontWeight. */
export const fonts = { mono: 'SpaceMono', monoBold: 'SpaceMonoBold' } as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 32 } as const;

export const opacities = {
  tint: 0.12,
  outline: 0.4,
  disabled: 0.4,
  pressed: 0.6,
  backdrop: 0.7,
} as const;

export const TOUCH_TARGET_SIZE = 44;
export const HEADER_HEIGHT = TOUCH_TARGET_SIZE + spacing.md;

/** Limit on the system text scale in headers and tabs, which cannot scroll. */
export const MAX_CHROME_FONT_SCALE = 1.3;

export const typography = {
  display: { fontSize: fontSizes.xxl, fontWeight: '800' },
  title: { fontSize: fontSizes.xl, fontWeight: '800' },
  heading: { fontSize: fontSizes.lg, fontWeight: '800' },
  label: { fontSize: fontSizes.md, fontWeight: '700' },
  body: { fontSize: fontSizes.md },
  caption: { fontSize: fontSizes.sm },
  footnote: { fontSize: fontSizes.xs },
  overline: {
    fontSize: fontSizes.xs,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  mono: { fontSize: fontSizes.md, fontFamily: fonts.mono },
  monoBold: { fontSize: fontSizes.md, fontFamily: fonts.monoBold },
  monoCaption: { fontSize: fontSizes.sm, fontFamily: fonts.mono },
  callsign: { fontSize: fontSizes.lg, fontFamily: fonts.monoBold },
  readout: { fontSize: fontSizes.xl, fontFamily: fonts.monoBold },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Returns the named colour at `opacity`, as #RRGGBBAA. */
export function applyOpacity(colorName: ColorName, opacity: number): string {
  const alpha = Math.round(opacity * 255);
  return colors[colorName] + alpha.toString(16).padStart(2, '0');
}

/** Returns the `boxShadow` of a neon outline. */
export function createGlow(colorName: ColorName): string {
  return `0 0 16px ${applyOpacity(colorName, 0.28)}`;
}
