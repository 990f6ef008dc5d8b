import { colors, tones } from './colors';

export const mapColors = {
  position: tones.info.foreground,
  positionBorder: colors.card,
  accuracyCircle: 'rgba(29, 78, 216, 0.16)',
  dashedLine: tones.danger.foreground,
} as const;

export const DASHED_LINE = { width: 2.5, pattern: [6, 6] };

/** Above every pin: the user usually stands at an address, whose pin would hide the position. */
export const POSITION_Z_INDEX = 1000;
