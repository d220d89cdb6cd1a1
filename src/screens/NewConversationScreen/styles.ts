import { StyleSheet } from 'react-native';
import { GUTTER, MIN_TARGET_SIZE } from '../../theme';

export const styles = StyleSheet.create({
  actions: { gap: 10, paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
  groupCard: { paddingVertical: 4 },
  spinner: { width: MIN_TARGET_SIZE },
});
