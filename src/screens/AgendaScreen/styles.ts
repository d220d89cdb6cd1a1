import { createThemedStyles, getTint, GUTTER, MIN_TARGET_SIZE, RADIUS } from '../../theme';

/** Seven columns cannot wrap, so their text stops growing at this scale. */
export const MAX_CALENDAR_FONT_SCALE = 1.4;

const MAX_WEEKS_PER_MONTH = 6;
/** The horizontal padding that `Calendar` gives its grid. */
const CALENDAR_PADDING = 5;

export const useStyles = createThemedStyles((colors) => ({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 6,
    paddingRight: GUTTER,
  },
  weekNavigation: { flex: 1, maxWidth: 216, flexDirection: 'row', alignItems: 'center' },
  monthButton: { flex: 1, justifyContent: 'center', minHeight: MIN_TARGET_SIZE },
  monthButtonText: { textAlign: 'center' },

  dateStrip: { paddingHorizontal: GUTTER - CALENDAR_PADDING, paddingTop: 6, paddingBottom: 2 },
  stripDay: {
    alignSelf: 'stretch',
    alignItems: 'center',
    paddingTop: 8,
    paddingBottom: 10,
    borderRadius: RADIUS.sheet,
  },
  selectedStripDay: { backgroundColor: colors.surfaceSelected },
  weekdayName: { textTransform: 'capitalize' },
  dots: { flexDirection: 'row', gap: 1.5, height: 5 },
  dot: { width: 5, height: 5, borderRadius: RADIUS.pill },

  monthHeader: { flexDirection: 'row', alignItems: 'center' },
  monthTitle: { flex: 1, textAlign: 'center' },
  monthBody: { marginHorizontal: CALENDAR_PADDING - GUTTER },
  weekdayRow: { flexDirection: 'row', paddingHorizontal: CALENDAR_PADDING, paddingBottom: 6 },
  weekdayCell: { flex: 1, alignItems: 'center' },
  // A constant height keeps the month buttons in the same position from month to month.
  monthGrid: { minHeight: MAX_WEEKS_PER_MONTH * MIN_TARGET_SIZE },
  monthDay: {
    width: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedMonthDay: { borderWidth: 1, borderColor: colors.primary, backgroundColor: getTint(colors.primary) },

  listHeader: { gap: 6 },
  dayHeading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingTop: 4,
  },
  todayButton: {
    position: 'absolute',
    left: GUTTER,
    marginBottom: 22,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 4px 10px -3px ${colors.scrim}`,
  },
}));
