import { StyleSheet } from 'react-native';

const WRAPPING_ROW = { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: 8 } as const;

export const styles = StyleSheet.create({
  wrappingRow: WRAPPING_ROW,
  spreadRow: { ...WRAPPING_ROW, justifyContent: 'space-between' },
  indicator: { gap: 2 },
  cardHeader: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  cardTitle: { flex: 1 },
  values: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 8 },
  value: { minWidth: '25%', paddingRight: 16 },
});
