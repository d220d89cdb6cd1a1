import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  fieldWithSuggestions: { gap: 4 },
  restoreButton: { alignSelf: 'flex-start', marginTop: 4 },
});
