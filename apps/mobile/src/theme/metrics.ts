export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 20, xxl: 24 } as const;

export const RADII = {
  statusChip: 6,
  control: 8,
  cell: 10,
  card: 12,
  filterChip: 14,
  sheet: 20,
  round: 999,
} as const;

export const SIZES = {
  touchTarget: 48,
  primaryActionHeight: 52,
  fab: 56,
  smallIcon: 16,
  icon: 22,
  desktopHeaderHeight: 52,
  desktopMinWidth: 1024,
  cardMaxWidth: 400,
  dialogMaxWidth: 520,
  formMaxWidth: 720,
  wideMaxWidth: 1120,
  listPaneWidth: 420,
} as const;
