import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  summary: { alignItems: 'center', paddingVertical: 24 },
  centeredText: { textAlign: 'center' },
});
