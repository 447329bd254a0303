export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = {
  control: 12,
  panel: 16,
  card: 20,
  summary: 24,
  sheet: 28,
  full: 999,
} as const;

export const SIZES = {
  gutter: 16,
  maxContentWidth: 640,
  touchTarget: 44,
  header: 52,
  button: 52,
  field: 50,
  listRow: 62,
  detailRow: 48,
} as const;
