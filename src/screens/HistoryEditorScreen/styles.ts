import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({ input: { minHeight: 180 } });
