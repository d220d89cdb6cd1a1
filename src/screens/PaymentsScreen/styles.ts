import { createThemedStyles, GUTTER, RADIUS } from '../../theme';

export const useStyles = createThemedStyles((colors) => ({
  periodFilter: { paddingHorizontal: GUTTER },
  section: { gap: 10 },
  totalsPlaceholder: { justifyContent: 'center', minHeight: 96 },
  shares: { gap: 8 },
  sharesCard: { gap: 14 },
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  barSegment: { minWidth: 4 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 6 },
  legendItem: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, maxWidth: '100%' },
}));
