import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../../theme';

export const styles = StyleSheet.create({
  summary: { gap: 10 },
  firstVisitHeader: { paddingVertical: 12 },
  rowGroup: { gap: 0, paddingVertical: 0 },
  // The card clips the first row's divider.
  row: { marginTop: -1 },
  rowContent: { flexDirection: 'row', alignItems: 'center', gap: 10, minHeight: MIN_TARGET_SIZE, paddingVertical: 11 },
  rowText: { flex: 1, gap: 1 },
});
