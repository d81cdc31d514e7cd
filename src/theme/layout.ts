export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 48 } as const;

export const RADIUS = { small: 8, control: 12, card: 16, sheet: 24, round: 999 } as const;

export const MIN_TOUCH_SIZE = 44;

export const SHADOWS = {
  card: '0 4px 12px rgba(0, 0, 0, 0.05)',
  raised: '0 6px 16px rgba(0, 0, 0, 0.2)',
} as const;

export const TRANSITION_DURATION_MS = 180;
