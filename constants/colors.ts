export const colors = {
  background: '#ECEAE4',
  surface: '#F5F4F0',
  card: '#FFFFFF',
  track: '#E2E0DA',
  border: '#D8D6CF',
  divider: '#ECEAE4',
  primary: '#111111',
  text: '#0D0D0D',
  textSecondary: '#5F5D57',
  scrim: 'rgba(13, 13, 13, 0.55)',
  transparent: 'transparent',

  // For content on a `primary` background.
  onPrimary: '#FFFFFF',
  onPrimarySecondary: '#B8B5AD',
  onPrimaryControl: '#2E2D2A',
  onPrimarySuccess: '#4ADE80',
  onPrimaryDanger: '#F98C8C',
} as const;

/** Text colour and tinted background of each status tone. */
export const tones = {
  neutral: { foreground: '#45433E', background: '#ECEAE4' },
  success: { foreground: '#166534', background: '#DDF2E1' },
  warning: { foreground: '#92400E', background: '#FCEED3' },
  danger: { foreground: '#B91C1C', background: '#FBE4E1' },
  info: { foreground: '#1D4ED8', background: '#E0E9FC' },
  promise: { foreground: '#6D28D9', background: '#ECE4FC' },
  primary: { foreground: colors.onPrimary, background: colors.primary },
  onPrimary: { foreground: colors.onPrimary, background: colors.onPrimaryControl },
} as const;

export type Tone = keyof typeof tones;

export const shadows = {
  card: '0 1px 2px rgba(13, 13, 13, 0.06)',
  pin: '0 2px 4px rgba(13, 13, 13, 0.28)',
  floating: '0 4px 16px rgba(13, 13, 13, 0.16)',
} as const;
