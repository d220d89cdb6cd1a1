import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: 10 },
  title: { textAlign: 'center' },
  section: { gap: 8 },
});
