export const colors = {
  primary: '#1a237e',
  drawer: '#102a82',
  background: '#f4f6fa',
  surface: '#ffffff',
  surfaceMuted: '#f3f4f6',
  border: '#e5e7eb',
  inputBorder: '#d1d5db',
  text: '#111827',
  textSecondary: '#5b6472',
  onPrimary: '#ffffff',
  onPrimaryMuted: '#c7d2fe',
  onPrimaryDanger: '#fecaca',
  overlayFaint: 'rgba(255, 255, 255, 0.07)',
  overlay: 'rgba(255, 255, 255, 0.14)',
  overlayStrong: 'rgba(255, 255, 255, 0.3)',
  backdrop: 'rgba(15, 23, 42, 0.46)',
  banner: '#374151',
  badge: '#dc2626',
  highlight: '#fef3c7',
  gold: '#fbbf24',
  transparent: 'transparent',
} as const;

/** `text` on `tint` has a contrast of at least 4.5. `accent` is for edges, bars and borders. */
export const tones = {
  primary: { text: '#1a237e', tint: '#eef2ff', accent: '#1a237e' },
  success: { text: '#047857', tint: '#ecfdf5', accent: '#059669' },
  warning: { text: '#92400e', tint: '#fffbeb', accent: '#d97706' },
  danger: { text: '#b91c1c', tint: '#fef2f2', accent: '#dc2626' },
  info: { text: '#1d4ed8', tint: '#eff6ff', accent: '#2563eb' },
  violet: { text: '#6d28d9', tint: '#f5f3ff', accent: '#6d28d9' },
  neutral: { text: '#374151', tint: '#f3f4f6', accent: '#9ca3af' },
} as const;
export type Tone = keyof typeof tones;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { control: 12, card: 16, header: 18, sheet: 20, chip: 999 } as const;

export const MINIMUM_TARGET_SIZE = 44;
export const PRESSED_OPACITY = 0.65;

export const shadows = {
  card: '0 1px 3px rgba(26, 35, 126, 0.08)',
  header: '0 2px 6px rgba(26, 35, 126, 0.08)',
  floating: '0 6px 16px rgba(26, 35, 126, 0.3)',
} as const;

/** Line heights are at least 1.5 times the size, or stacked Lao marks are clipped. */
export const textVariants = {
  display: { fontSize: 24, lineHeight: 38, weight: 'bold' },
  title: { fontSize: 18, lineHeight: 29, weight: 'bold' },
  heading: { fontSize: 16, lineHeight: 26, weight: 'bold' },
  label: { fontSize: 15, lineHeight: 24, weight: 'medium' },
  body: { fontSize: 15, lineHeight: 24, weight: 'regular' },
  small: { fontSize: 13, lineHeight: 21, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 20, weight: 'regular' },
} as const;

/** Each family name is both the file name (Android) and the PostScript name (iOS). */
export const fonts = {
  regular: { fontFamily: 'NotoSansLao-Regular', fontWeight: '400' },
  medium: { fontFamily: 'NotoSansLao-SemiBold', fontWeight: '600' },
  bold: { fontFamily: 'NotoSansLao-ExtraBold', fontWeight: '800' },
} as const;
export type FontWeight = keyof typeof fonts;
