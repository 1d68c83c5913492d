export const SPACE = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, screen: 18, xl: 24, xxl: 32 } as const;

export const RADII = { checkbox: 9, input: 12, card: 18, sheet: 24, full: 999 } as const;

export const METRICS = {
  touchTarget: 44,
  avatar: 44,
  chip: 38,
  input: 54,
  button: 56,
  row: 66,
  icon: 20,
} as const;

export const PRESSED_STYLE = { opacity: 0.65 } as const;

export const ELEVATION = {
  floating: { boxShadow: '0 6px 16px rgba(69, 96, 207, 0.3)' },
  soft: { boxShadow: '0 8px 20px rgba(69, 96, 207, 0.12)' },
} as const;
