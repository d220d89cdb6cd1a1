// Lengths are in PostScript points.

export const PAGE_WIDTH = 595.28;
export const PAGE_HEIGHT = 841.89;
export const MARGINS = { top: 72, right: 56, bottom: 72, left: 56 };
export const CONTENT_LEFT = MARGINS.left;
export const CONTENT_RIGHT = PAGE_WIDTH - MARGINS.right;
export const CONTENT_WIDTH = CONTENT_RIGHT - CONTENT_LEFT;
export const CONTENT_BOTTOM = PAGE_HEIGHT - MARGINS.bottom;

export const COLORS = {
  text: '#121212',
  textSecondary: '#555C57',
  primary: '#136B35',
  surface: '#F4F6F4',
  divider: '#D3DAD4',
};

export const TEXT_STYLES = {
  title: { font: 'semiBold', size: 22, color: COLORS.text },
  statistic: { font: 'semiBold', size: 17, color: COLORS.text },
  heading: { font: 'semiBold', size: 13, color: COLORS.primary },
  body: { font: 'regular', size: 10.5, color: COLORS.text },
  cell: { font: 'regular', size: 9.5, color: COLORS.text },
  label: { font: 'semiBold', size: 8.5, color: COLORS.text },
  caption: { font: 'regular', size: 8, color: COLORS.textSecondary },
} as const;
export type TextStyleName = keyof typeof TEXT_STYLES;
