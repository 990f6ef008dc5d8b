export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = { chip: 8, tile: 10, control: 14, card: 16, summary: 20, sheet: 24 } as const;

export const SCREEN_GUTTER = spacing.lg;

export const MIN_TOUCH_TARGET = 48;
