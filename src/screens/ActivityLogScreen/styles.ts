import { StyleSheet } from 'react-native';
import { GUTTER } from '../../theme';

export const styles = StyleSheet.create({
  filterBar: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: GUTTER, paddingVertical: 4 },
  filterButton: { flexShrink: 1 },
  dateHeading: { paddingHorizontal: 4, paddingTop: 6, paddingBottom: 8 },
  card: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  cardText: { flex: 1, gap: 2 },
});
