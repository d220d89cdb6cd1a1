import { StyleSheet } from 'react-native';

export const CHART_CARD_PADDING = 14;

export const styles = StyleSheet.create({
  chartCard: { padding: CHART_CARD_PADDING, gap: 4 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
  },
  selectionDetail: { textAlign: 'right' },
  placeholder: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  placeholderText: { flex: 1 },
  // `locationX` is relative to the touched view, so the chart's children must not receive touches.
  plot: { pointerEvents: 'none' },
  valueLabel: { position: 'absolute', left: 0 },
  timeLabel: { position: 'absolute', bottom: 0, textAlign: 'center' },
  charts: { gap: 10 },
  hint: { textAlign: 'center' },
});
