import { colors, tones } from './colors';

export const mapColors = {
  position: tones.info.foreground,
  positionBorder: colors.card,
  positionHalo: 'rgba(29, 78, 216, 0.28)',
  accuracyCircle: 'rgba(29, 78, 216, 0.12)',
  dashedLine: tones.danger.foreground,
} as const;

export const DASHED_LINE = { width: 2.5, pattern: [6, 6] };

/** Beneath every pin. The halo still shows around the pin of the address where the user stands. */
export const POSITION_Z_INDEX = 0;
