import { StyleSheet } from 'react-native';
import { GUTTER } from '../../theme';

export const styles = StyleSheet.create({
  file: { flex: 1 },
  hidden: { display: 'none' },
  identity: { flexDirection: 'row', alignItems: 'center', paddingLeft: GUTTER, paddingRight: 10, paddingVertical: 4 },
  identityText: { flex: 1, gap: 2, marginLeft: 12 },
  actionScrollView: { flexGrow: 0, flexShrink: 0 },
  actionRow: { flexGrow: 1, gap: 8, paddingHorizontal: GUTTER, paddingVertical: 6 },
  action: { flexGrow: 1 },
  segment: { flex: 1, paddingTop: 4 },
});
