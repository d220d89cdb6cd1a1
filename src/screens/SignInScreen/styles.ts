import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  forgotPasswordButton: { alignSelf: 'flex-end', marginTop: -12, marginBottom: -6, paddingHorizontal: 0 },
});
