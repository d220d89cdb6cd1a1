import { StyleSheet } from 'react-native';
import { GUTTER } from '../../theme';

export const styles = StyleSheet.create({
  rootTitle: { paddingHorizontal: GUTTER, paddingVertical: 12 },
  profileCard: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  profileText: { flex: 1 },
  version: { textAlign: 'center' },
});
